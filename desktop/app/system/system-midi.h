#pragma once

#include <RtMidi.h>

#include "app/device-backend.h"

namespace tonekiln {

inline const std::string SYSTEM_ID_PREFIX = "system:";

/** The MIDI inputs that one of RtMidi's back ends offers. */
class SystemMidi {
 public:
  explicit SystemMidi(RtMidi::Api api);

  std::vector<Device> list_inputs();
  std::unique_ptr<MidiInput> open_input(const std::string& id, int32_t source_index) const;

 private:
  const RtMidi::Api api_;
  std::optional<RtMidiIn> monitor_;
};

}  // namespace tonekiln
