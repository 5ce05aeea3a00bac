#pragma once

#include "plugin/control-thread.h"

namespace tonekiln {

/** One plug-in instance. The editor shares it, since hosts destroy the two in either order. */
struct Instance {
  explicit Instance(std::filesystem::path directory) : resource_directory(std::move(directory)) {}

  const std::filesystem::path resource_directory;
  HostParameters parameters;
  EngineProcessor processor{parameters};
  ControlThread control{resource_directory / "runtime.js", parameters, processor};
};

}  // namespace tonekiln
