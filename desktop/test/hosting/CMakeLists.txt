add_executable(hosting-driver driver.cpp)
tonekiln_use_core(hosting-driver)
target_link_libraries(hosting-driver PRIVATE tonekiln_hosting)

add_library(crashing-plugin MODULE crashing-plugin.cpp)
set_target_properties(crashing-plugin PROPERTIES OUTPUT_NAME Crasher PREFIX "" SUFFIX .clap)
