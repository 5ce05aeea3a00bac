// The state of a plug-in without CLAP's state extension is its parameter values, as JSON.

#pragma once

#include <clap/plugin.h>

#include "hosting/effect.h"

namespace tonekiln {

Bytes save_clap_state(const Effect& effect, const clap_plugin_t* plugin);

void restore_clap_state(Effect& effect, const clap_plugin_t* plugin, const Bytes& state);

}  // namespace tonekiln
