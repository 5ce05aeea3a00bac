find_package(X11 REQUIRED)
find_path(DPF_DIRECTORY distrho/DistrhoPlugin.hpp PATH_SUFFIXES share/dpf REQUIRED)
find_path(QUICKJS_DIRECTORY quickjs.h PATH_SUFFIXES quickjs REQUIRED)
find_library(QUICKJS_LIBRARY libquickjs.a PATH_SUFFIXES quickjs REQUIRED)

file(GLOB plugin_sources CONFIGURE_DEPENDS *.cpp dpf/*.cpp)
add_library(tonekiln_plugin STATIC ${plugin_sources})
tonekiln_use_core(tonekiln_plugin)
target_include_directories(tonekiln_plugin PUBLIC dpf)
target_include_directories(tonekiln_plugin SYSTEM PUBLIC ${DPF_DIRECTORY}/distrho)
target_include_directories(tonekiln_plugin SYSTEM PRIVATE ${QUICKJS_DIRECTORY})
string(REPLACE "." "," version_numbers ${PROJECT_VERSION})
target_compile_definitions(tonekiln_plugin PRIVATE TONEKILN_VERSION_NUMBERS=${version_numbers})
target_link_libraries(tonekiln_plugin PRIVATE tonekiln_engine ${QUICKJS_LIBRARY} X11::X11)

function(add_plugin_format format directory suffix)
  set(target tonekiln_${format})
  string(TOUPPER ${format} macro_name)
  add_library(${target} MODULE ${DPF_DIRECTORY}/distrho/DistrhoPluginMain.cpp
                               ${DPF_DIRECTORY}/distrho/DistrhoUIMain.cpp)
  target_compile_definitions(${target} PRIVATE DISTRHO_PLUGIN_TARGET_${macro_name} HAVE_X11)
  target_link_libraries(${target} PRIVATE tonekiln_plugin ${CMAKE_DL_LIBS})
  target_link_options(${target} PRIVATE LINKER:--no-undefined LINKER:--strip-debug
                      LINKER:--version-script=${DPF_DIRECTORY}/utils/symbols/${format}.version)
  set_target_properties(${target} PROPERTIES OUTPUT_NAME Tonekiln PREFIX "" SUFFIX ${suffix}
                        LIBRARY_OUTPUT_DIRECTORY ${DIST_DIRECTORY}/${format}/${directory})
endfunction()

add_plugin_format(clap Tonekiln .clap)
add_plugin_format(lv2 Tonekiln.lv2 .so)
add_plugin_format(vst3 Tonekiln.vst3/Contents/${CMAKE_SYSTEM_PROCESSOR}-linux .so)

# vst3/entry.cpp is the entry point, and calls DPF's under this name.
set_source_files_properties(${DPF_DIRECTORY}/distrho/DistrhoPluginMain.cpp PROPERTIES
                            COMPILE_DEFINITIONS GetPluginFactory=get_dpf_factory)
file(GLOB vst3_sources CONFIGURE_DEPENDS vst3/*.cpp)
target_sources(tonekiln_vst3 PRIVATE ${vst3_sources})

add_executable(lv2_ttl_generator ${DPF_DIRECTORY}/utils/lv2-ttl-generator/lv2_ttl_generator.c)
target_link_libraries(lv2_ttl_generator PRIVATE ${CMAKE_DL_LIBS})
add_custom_command(TARGET tonekiln_lv2 POST_BUILD COMMAND lv2_ttl_generator ./Tonekiln.so
                   WORKING_DIRECTORY $<TARGET_FILE_DIR:tonekiln_lv2>)
