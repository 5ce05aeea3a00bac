#pragma once

#include "core/bridge.h"
#include "plugin/engine-processor.h"

namespace tonekiln {

/** What the script reads from the DAW and reports to it. It runs on the control thread. */
Topic create_host_topic(HostParameters& parameters, EngineProcessor& processor);

/** Engines that run tasks, such as resampling an IR, on the calling thread. */
Topic create_tasks_topic();

}  // namespace tonekiln
