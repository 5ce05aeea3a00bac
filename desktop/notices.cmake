# The licence texts of the libraries that are compiled in, for scripts/third-party-notices.ts.
# Libraries that are loaded from the system are not distributed.

function(find_licence variable debian_package project_name)
  find_file(${variable} NAMES copyright LICENSE LICENSE.md LICENSE.MIT COPYING REQUIRED
            PATH_SUFFIXES share/doc/${debian_package} share/licenses/${project_name})
endfunction()

find_licence(JSON_LICENCE nlohmann-json3-dev nlohmann-json)
find_licence(QUEUE_LICENCE libreaderwriterqueue-dev readerwriterqueue)
find_licence(SIMDE_LICENCE libsimde-dev simde)

file(CONFIGURE OUTPUT licence-paths.json CONTENT [[{
  "DISTRHO Plugin Framework": ["${DPF_DIRECTORY}/LICENSE", "${DPF_DIRECTORY}/LICENSING.md"],
  "LV2": ["${DPF_DIRECTORY}/distrho/src/lv2/lv2.h"],
  "nlohmann/json": ["${JSON_LICENCE}"],
  "QuickJS": ["${QUICKJS_DIRECTORY}/quickjs.h"],
  "readerwriterqueue": ["${QUEUE_LICENCE}"],
  "SIMDe": ["${SIMDE_LICENCE}"]
}]])
