# Run by scripts/build.ts, which adds the web build and the plug-in's script to dist/.
cmake_minimum_required(VERSION 3.22)
file(READ ../package.json package_json)
string(JSON version GET "${package_json}" version)
project(tonekiln_desktop VERSION ${version} LANGUAGES C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
# The signal processing is in the engine. This code only moves bytes, and -O3 doubles its build time.
set(CMAKE_CXX_FLAGS_RELEASE "-O1 -DNDEBUG")
# Also for programs, so that they share the libraries' precompiled header.
add_compile_options(-fPIC -pthread)
add_link_options(-pthread)

set(TONEKILN_SERVER_URL "" CACHE STRING "The cloud server, unless the environment names another")
set(DIST_DIRECTORY ${PROJECT_SOURCE_DIR}/dist)
cmake_path(SET ENGINE_DIRECTORY NORMALIZE ${PROJECT_SOURCE_DIR}/../engine/native)

find_package(nlohmann_json REQUIRED)
find_package(PkgConfig REQUIRED)
find_package(SQLite3 REQUIRED)
pkg_check_modules(VIEW REQUIRED IMPORTED_TARGET webkit2gtk-4.1>=2.40 libsecret-1 x11)
pkg_check_modules(DEVICES REQUIRED IMPORTED_TARGET jack rtaudio<6 rtmidi)

add_library(tonekiln_engine STATIC IMPORTED GLOBAL)
set_target_properties(tonekiln_engine PROPERTIES
                      IMPORTED_LOCATION ${ENGINE_DIRECTORY}/build/host/libtonekiln_engine.a)
target_include_directories(tonekiln_engine INTERFACE ${ENGINE_DIRECTORY}/include
                                                     ${ENGINE_DIRECTORY}/generated)

file(GLOB core_sources CONFIGURE_DEPENDS core/*.cpp)
add_library(tonekiln_core STATIC ${core_sources})
target_compile_options(tonekiln_core PRIVATE -Wall -Wextra)
target_include_directories(tonekiln_core PUBLIC ${PROJECT_SOURCE_DIR})
target_link_libraries(tonekiln_core PUBLIC nlohmann_json::nlohmann_json PRIVATE SQLite::SQLite3)
target_precompile_headers(tonekiln_core PRIVATE <filesystem> <future> <nlohmann/json.hpp>)

function(tonekiln_use_core target)
  target_compile_options(${target} PRIVATE -Wall -Wextra)
  target_link_libraries(${target} PUBLIC tonekiln_core)
  target_precompile_headers(${target} REUSE_FROM tonekiln_core)
endfunction()

file(GLOB view_sources CONFIGURE_DEPENDS view/*.cpp)
add_library(tonekiln_view STATIC ${view_sources})
tonekiln_use_core(tonekiln_view)
target_link_libraries(tonekiln_view PUBLIC PkgConfig::VIEW)
set_source_files_properties(view/web-view.cpp PROPERTIES COMPILE_DEFINITIONS
                            TONEKILN_DEFAULT_SERVER_URL="${TONEKILN_SERVER_URL}")

file(GLOB_RECURSE app_sources CONFIGURE_DEPENDS app/*.cpp)
add_executable(tonekiln ${app_sources})
tonekiln_use_core(tonekiln)
target_link_libraries(tonekiln PRIVATE tonekiln_hosting tonekiln_view PkgConfig::DEVICES)
set_target_properties(tonekiln PROPERTIES RUNTIME_OUTPUT_DIRECTORY ${DIST_DIRECTORY}/app)

file(GLOB editor_sources CONFIGURE_DEPENDS editor/*.cpp)
add_executable(tonekiln-editor ${editor_sources})
tonekiln_use_core(tonekiln-editor)
target_link_libraries(tonekiln-editor PRIVATE tonekiln_view)

file(GLOB rack_sources CONFIGURE_DEPENDS rack/*.cpp)
add_executable(tonekiln-rack ${rack_sources})
tonekiln_use_core(tonekiln-rack)
target_link_libraries(tonekiln-rack PRIVATE tonekiln_hosting)

add_subdirectory(plugin)
add_subdirectory(hosting)
add_subdirectory(test)
add_subdirectory(test/hosting)
include(notices.cmake)
