# Needs generated/, which scripts/translate-module.ts writes.
cmake_minimum_required(VERSION 3.22)
project(tonekiln_engine C CXX)

set(CMAKE_POSITION_INDEPENDENT_CODE ON)
# Two plug-ins in one host must not bind to each other's symbols.
set(CMAKE_C_VISIBILITY_PRESET hidden)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)

file(GLOB dsp_sources CONFIGURE_DEPENDS generated/*.c)
add_library(tonekiln_dsp OBJECT ${dsp_sources})
target_include_directories(tonekiln_dsp PUBLIC generated include src)
# Also in debug builds, since unoptimized DSP cannot run in real time.
target_compile_options(tonekiln_dsp PRIVATE -O2 -g0 -w -ffp-contract=fast -fno-math-errno)
if(CMAKE_SYSTEM_PROCESSOR MATCHES "x86_64|AMD64" AND NOT ANDROID)
  target_compile_options(tonekiln_dsp PRIVATE -mavx2 -mfma)
  target_compile_definitions(tonekiln_dsp INTERFACE TONEKILN_NEEDS_AVX2)
endif()

file(GLOB engine_sources CONFIGURE_DEPENDS src/*.cpp)
add_library(tonekiln_engine STATIC ${engine_sources})
target_compile_features(tonekiln_engine PUBLIC cxx_std_17)
target_compile_options(tonekiln_engine PRIVATE -Wall -Wextra)
target_include_directories(tonekiln_engine PUBLIC generated include)
target_link_libraries(tonekiln_engine PRIVATE tonekiln_dsp)

if(PROJECT_IS_TOP_LEVEL)
  add_subdirectory(test EXCLUDE_FROM_ALL)
endif()
