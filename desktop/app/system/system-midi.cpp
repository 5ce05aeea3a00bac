#include "app/system/system-midi.h"

namespace tonekiln {
namespace {

/** RtMidi appends ALSA's client and port numbers, which change when a device reconnects. */
std::string remove_port_numbers(const std::string& name) { return name.substr(0, name.rfind(' ')); }

class SystemMidiInput : public MidiInput {
 public:
  SystemMidiInput(RtMidi::Api api, const std::string& id, int32_t source_index)
      : source_index_(source_index), midi_(api, "Tonekiln") {
    const auto handle_message = [](double, std::vector<unsigned char>* bytes, void* context) {
      const auto& input = *static_cast<SystemMidiInput*>(context);
      forward_bytes(input.source_index_, bytes->data(), bytes->size());
    };
    midi_.setCallback(handle_message, this);
    midi_.ignoreTypes(/*midiSysex=*/true, /*midiTime=*/false, /*midiSense=*/true);
    for (unsigned int index = 0; index < midi_.getPortCount(); index++) {
      if (SYSTEM_ID_PREFIX + midi_.getPortName(index) == id) midi_.openPort(index, "in");
    }
    if (!midi_.isPortOpen()) throw std::runtime_error("There is no device with id " + id);
  }

 private:
  const int32_t source_index_;
  RtMidiIn midi_;
};

}  // namespace

SystemMidi::SystemMidi(RtMidi::Api api) : api_(api) {
  try {
    monitor_.emplace(api, "Tonekiln monitor");
  } catch (const RtMidiError&) {
    // Without the kernel's sequencer there are no MIDI devices, and audio still works.
  }
}

std::vector<Device> SystemMidi::list_inputs() {
  std::vector<Device> inputs;
  for (unsigned int index = 0; monitor_ && index < monitor_->getPortCount(); index++) {
    const std::string name = monitor_->getPortName(index);
    const bool has_port_numbers = api_ == RtMidi::LINUX_ALSA;
    inputs.push_back(
        {SYSTEM_ID_PREFIX + name, has_port_numbers ? remove_port_numbers(name) : name});
  }
  return inputs;
}

std::unique_ptr<MidiInput> SystemMidi::open_input(const std::string& id,
                                                  int32_t source_index) const {
  return std::make_unique<SystemMidiInput>(api_, id, source_index);
}

}  // namespace tonekiln
