#include <algorithm>
#include <stdexcept>

#include "app/jack/jack-midi-input.h"
#include "app/jack/jack-stream.h"

namespace tonekiln {
namespace {

const std::string ID_PREFIX = "jack:";
constexpr unsigned long CAPTURE_FLAGS = JackPortIsPhysical | JackPortIsOutput;
constexpr unsigned long PLAYBACK_FLAGS = JackPortIsPhysical | JackPortIsInput;

std::string get_client_name(const std::string& port) { return port.substr(0, port.find(':')); }

/** An audio device is a JACK client with physical ports, and a MIDI device is one port. */
class JackBackend : public DeviceBackend {
 public:
  JackBackend() {
    // Looking for a server that is not running prints five lines a time.
    jack_set_error_function([](const char*) {});
  }

  std::string_view get_id_prefix() const override { return ID_PREFIX; }

  void append_devices(DeviceList& devices, bool) override {
    if (!connect_monitor()) return;
    append_audio_devices(devices.inputs, CAPTURE_FLAGS);
    append_audio_devices(devices.outputs, PLAYBACK_FLAGS);
    // Hardware also arrives through ALSA, and a switch that is heard twice would undo itself.
    const auto hardware = monitor_->list_ports(JACK_DEFAULT_MIDI_TYPE, CAPTURE_FLAGS);
    for (const auto& port : monitor_->list_ports(JACK_DEFAULT_MIDI_TYPE, JackPortIsOutput)) {
      if (std::find(hardware.begin(), hardware.end(), port) != hardware.end()) continue;
      devices.midi_inputs.push_back({ID_PREFIX + port, port});
    }
  }

  std::unique_ptr<DeviceStream> open_stream(const StreamRequest& request) override {
    std::vector<std::string> sources;
    if (request.input_id) sources = list_device_ports(*request.input_id, CAPTURE_FLAGS);
    const auto destinations = list_device_ports(request.output_id, PLAYBACK_FLAGS);
    close_monitor();
    return std::make_unique<JackStream>(sources, destinations);
  }

  std::unique_ptr<MidiInput> open_midi_input(const std::string& id, int32_t source_index) override {
    close_monitor();
    return std::make_unique<JackMidiInput>(id.substr(ID_PREFIX.size()), source_index);
  }

 private:
  /** Returns whether a server is running. */
  bool connect_monitor() try {
    if (monitor_ && !monitor_->has_lost_server()) return true;
    monitor_.emplace("Tonekiln monitor").activate();
    return true;
  } catch (const std::runtime_error&) {
    monitor_.reset();
    return false;
  }

  /**
   * If another program's client exits while the monitor connects, JACK 2 keeps that client's
   * semaphore in this process. A later client of ours would wait on it and stall the server. The
   * library drops it when its last client closes.
   */
  void close_monitor() { monitor_.reset(); }

  void append_audio_devices(std::vector<Device>& devices, unsigned long flags) const {
    for (const auto& port : monitor_->list_ports(JACK_DEFAULT_AUDIO_TYPE, flags)) {
      const std::string name = get_client_name(port);
      const auto has_id = [&](const Device& device) { return device.id == ID_PREFIX + name; };
      if (std::any_of(devices.begin(), devices.end(), has_id)) continue;
      devices.push_back({ID_PREFIX + name, name == "system" ? "JACK" : name + " (JACK)"});
    }
  }

  std::vector<std::string> list_device_ports(const std::string& id, unsigned long flags) {
    std::vector<std::string> ports;
    if (connect_monitor()) ports = monitor_->list_ports(JACK_DEFAULT_AUDIO_TYPE, flags);
    std::erase_if(ports, [&](const auto& port) { return ID_PREFIX + get_client_name(port) != id; });
    if (ports.empty()) throw std::runtime_error("There is no device with id " + id);
    ports.resize(std::min<size_t>(ports.size(), TONEKILN_FIRST_AUXILIARY_CHANNEL));
    return ports;
  }

  std::optional<JackClient> monitor_;
};

}  // namespace

std::unique_ptr<DeviceBackend> create_jack_backend() { return std::make_unique<JackBackend>(); }

}  // namespace tonekiln
