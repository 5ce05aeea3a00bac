#pragma once

#include "app/live-stream.h"
#include "core/bridge.h"

namespace tonekiln {

/** Lists and opens audio and MIDI devices. `live_stream` must outlive the topic. */
Topic create_devices_topic(LiveStream& live_stream);

/** Passes packets to an engine session. It never blocks. */
Topic create_commands_topic();

/** Waits for a session's packets, so it needs its own thread. */
Topic create_events_topic();

}  // namespace tonekiln
