#pragma once

#include "hosting/clap/clap-host.h"
#include "hosting/effect.h"

namespace tonekiln {

bool has_clap_view(const clap_plugin_t* plugin);

std::unique_ptr<EffectView> create_clap_view(ClapHost& host, GtkWindow* window);

}  // namespace tonekiln
