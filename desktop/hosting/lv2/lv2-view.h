#pragma once

#include "hosting/lv2/lv2-ports.h"

namespace tonekiln {

/** The running plug-in that a view shows. */
struct Lv2ViewSource {
  const Lv2World& world;
  const LilvPlugin* plugin;
  LilvInstance* instance;
  Lv2Ports& ports;
  AudioFormat format;
};

bool has_lv2_view(const Lv2World& world, const LilvPlugin* plugin);

std::unique_ptr<EffectView> create_lv2_view(Lv2ViewSource source, GtkWindow* window);

}  // namespace tonekiln
