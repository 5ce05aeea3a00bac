# Sanitizers instrument everything but the generated C, whose memory is one allocation.
function(add_test_program name flags)
  add_executable(${name} ${ARGN})
  # Parsing the standard library once a program, not once a file, halves the build.
  set_target_properties(${name} PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
  target_compile_features(${name} PRIVATE cxx_std_17)
  target_compile_options(${name} PRIVATE -Wall -Wextra -Werror ${flags})
  target_include_directories(${name} PRIVATE ../include)
  target_link_options(${name} PRIVATE ${flags})
  add_dependencies(test_programs ${name})
endfunction()

function(add_driver name flags)
  add_test_program(${name} "${flags}" driver.cpp fake-device.cpp ${ARGN})
  target_link_libraries(${name} PRIVATE tonekiln_dsp tonekiln_engine)
  target_link_options(${name} PRIVATE LINKER:--wrap=w2c_dsp_takeEvents)
endfunction()

add_custom_target(test_programs)
add_driver(driver "")

set(address_flags -O1 -g1 -fsanitize=address,undefined -fno-sanitize-recover=all)
set(thread_flags -O1 -g1 -fsanitize=thread)
foreach(sanitizer address thread)
  add_driver(driver-${sanitizer} "${${sanitizer}_flags}" ${engine_sources})
  add_test_program(queue-stress-${sanitizer} "${${sanitizer}_flags}" queue-stress.cpp)
endforeach()
