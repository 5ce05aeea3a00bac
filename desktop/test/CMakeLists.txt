add_executable(scripted-host scripted-host/clap-instance.cpp scripted-host/main.cpp)
tonekiln_use_core(scripted-host)
target_include_directories(scripted-host SYSTEM PRIVATE ${DPF_DIRECTORY}/distrho/src)
target_link_libraries(scripted-host PRIVATE tonekiln_engine ${CMAKE_DL_LIBS})

add_executable(foot-controller foot-controller.cpp)
target_link_libraries(foot-controller PRIVATE jack)
