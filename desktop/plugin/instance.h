#pragma once

#include "plugin/control-thread.h"
#include "plugin/engine-processor.h"
#include "rack/shared-block.h"

namespace tonekiln {

/** One plug-in instance. The editor shares it, since hosts destroy the two in either order. */
struct Instance {
  explicit Instance(std::filesystem::path directory) : resource_directory(std::move(directory)) {}

  const std::filesystem::path resource_directory;
  HostParameters parameters;
  InsertRack inserts{RACK_BLOCK_FRAMES};
  /** Wakes the control thread. */
  Semaphore control_signal;
  EngineProcessor processor{parameters, inserts, control_signal};
  ControlThread control{*this};
};

}  // namespace tonekiln
