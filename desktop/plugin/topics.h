#pragma once

#include "plugin/instance.h"

namespace tonekiln {

/** What the script reads from the DAW and reports to it. It runs on the control thread. */
Topic create_host_topic(HostParameters& parameters, EngineProcessor& processor);

/** The process that runs the instance's hosted plug-ins. Its replies are calls to the script. */
Topic create_rack_topic(Instance& instance);

/** Engines that run tasks, such as resampling an IR, on the calling thread. */
Topic create_tasks_topic();

}  // namespace tonekiln
