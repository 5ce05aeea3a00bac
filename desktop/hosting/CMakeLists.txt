pkg_check_modules(HOSTING REQUIRED IMPORTED_TARGET gtk+-x11-3.0 lilv-0 suil-0)

file(GLOB hosting_sources CONFIGURE_DEPENDS *.cpp clap/*.cpp lv2/*.cpp)
add_library(tonekiln_hosting STATIC ${hosting_sources})
tonekiln_use_core(tonekiln_hosting)
# Most of each file's compile time is GTK's headers.
set_target_properties(tonekiln_hosting PROPERTIES UNITY_BUILD ON)
target_compile_definitions(tonekiln_hosting PRIVATE TONEKILN_VERSION="${PROJECT_VERSION}")
target_include_directories(tonekiln_hosting SYSTEM PRIVATE ${DPF_DIRECTORY}/distrho/src)
target_link_libraries(tonekiln_hosting PUBLIC tonekiln_engine PkgConfig::HOSTING ${CMAKE_DL_LIBS})

add_executable(tonekiln-scanner scanner/main.cpp)
tonekiln_use_core(tonekiln-scanner)
target_link_libraries(tonekiln-scanner PRIVATE tonekiln_hosting)
set_target_properties(tonekiln-scanner PROPERTIES RUNTIME_OUTPUT_DIRECTORY ${DIST_DIRECTORY}/app)
