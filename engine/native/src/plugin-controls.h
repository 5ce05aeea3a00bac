#pragma once

#include <atomic>

#include "message.h"
#include "tonekiln-protocol.h"

namespace tonekiln {

/** The newest value of each hosted plug-in control, as the module's events report it. */
class PluginControls {
 public:
  void read_events(const uint8_t* packet, size_t byte_length) {
    MessageHeader header;
    for (size_t offset = 0; offset < byte_length; offset += sizeof(header) + header.payload_bytes) {
      std::memcpy(&header, packet + offset, sizeof(header));
      if (header.code != TONEKILN_HOSTING_EVENT_CONTROL_CHANGED) continue;
      Change change;
      std::memcpy(&change, packet + offset + sizeof(header), sizeof(change));
      Control& control = controls_[change.slot_index][change.control_index];
      control.value = change.value;
      control.has_changed = true;
    }
  }

  bool take_value(uint32_t slot_index, uint32_t control_index, float& value) {
    Control& control = controls_[slot_index][control_index];
    if (!control.has_changed) return false;
    control.has_changed = false;
    value = control.value;
    return true;
  }

 private:
  struct Change {
    uint32_t slot_index;
    uint32_t control_index;
    float value;
  };

  struct Control {
    std::atomic<float> value{0};
    std::atomic<bool> has_changed{false};
  };

  Control controls_[TONEKILN_PLUGIN_SLOT_COUNT][TONEKILN_PLUGIN_CONTROL_COUNT];
};

}  // namespace tonekiln
