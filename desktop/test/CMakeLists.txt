file(GLOB host_sources CONFIGURE_DEPENDS scripted-host/*.cpp)
add_executable(scripted-host ${host_sources})
tonekiln_use_core(scripted-host)
target_include_directories(scripted-host SYSTEM PRIVATE ${DPF_DIRECTORY}/distrho/src)
target_link_libraries(scripted-host PRIVATE tonekiln_engine ${CMAKE_DL_LIBS})

add_executable(foot-controller foot-controller.cpp)
target_link_libraries(foot-controller PRIVATE jack)

add_executable(midi-driver midi-driver.cpp ../app/system/system-midi.cpp)
tonekiln_use_core(midi-driver)
target_link_libraries(midi-driver PRIVATE tonekiln_engine PkgConfig::DEVICES)
