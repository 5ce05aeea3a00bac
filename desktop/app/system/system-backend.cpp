#include <algorithm>

#include "app/system/system-midi.h"
#include "app/system/system-stream.h"

namespace tonekiln {
namespace {

constexpr RtMidi::Api SYSTEM_MIDI_API = RtMidi::LINUX_ALSA;
constexpr unsigned int MAX_CHANNEL_COUNT = TONEKILN_FIRST_AUXILIARY_CHANNEL;
constexpr unsigned int STEREO_CHANNEL_COUNT = 2;

struct AudioDevice {
  unsigned int index;
  RtAudio::DeviceInfo info;
};

bool is_system_mixer(const RtAudio::DeviceInfo& info) { return info.name == "default"; }

Device describe_device(const RtAudio::DeviceInfo& info) {
  return {SYSTEM_ID_PREFIX + info.name, is_system_mixer(info) ? "System sound" : info.name};
}

/** The system's mixer accepts any number of channels, and would fold an FX send into the speakers.
 */
RtAudio::StreamParameters create_parameters(const AudioDevice& device, unsigned int channel_count) {
  RtAudio::StreamParameters parameters;
  parameters.deviceId = device.index;
  parameters.nChannels = std::min(
      channel_count, is_system_mixer(device.info) ? STEREO_CHANNEL_COUNT : MAX_CHANNEL_COUNT);
  return parameters;
}

class SystemBackend : public DeviceBackend {
 public:
  SystemBackend() { audio_.showWarnings(false); }

  std::string_view get_id_prefix() const override { return SYSTEM_ID_PREFIX; }

  void append_devices(DeviceList& devices, bool is_idle) override {
    const bool had_busy_devices = audio_devices_.size() < probed_count_;
    if ((is_idle && had_busy_devices) || audio_.getDeviceCount() != probed_count_) probe_devices();
    for (const auto& [index, info] : audio_devices_) {
      if (info.inputChannels > 0) devices.inputs.push_back(describe_device(info));
      if (info.outputChannels > 0) devices.outputs.push_back(describe_device(info));
    }
    for (const Device& input : midi_.list_inputs()) devices.midi_inputs.push_back(input);
  }

  std::unique_ptr<DeviceStream> open_stream(const StreamRequest& request) override {
    probe_devices();
    RtAudio::StreamParameters input;
    if (request.input_id) {
      const AudioDevice& device = get_device(*request.input_id);
      input = create_parameters(device, device.info.inputChannels);
    }
    const AudioDevice& device = get_device(request.output_id);
    const auto output = create_parameters(device, device.info.outputChannels);
    const uint32_t sample_rate = request.sample_rate.value_or(device.info.preferredSampleRate);
    last_request_ = request;
    return std::make_unique<SystemStream>(input, output, sample_rate, request.buffer_frames);
  }

  std::unique_ptr<MidiInput> open_midi_input(const std::string& id, int32_t source_index) override {
    return midi_.open_input(id, source_index);
  }

 private:
  void probe_devices() {
    // A device that is in use fails its probe, so those of our own stream keep their entries.
    std::erase_if(audio_devices_, [this](const AudioDevice& device) { return !is_in_use(device); });
    probed_count_ = audio_.getDeviceCount();
    for (unsigned int index = 0; index < probed_count_; index++) {
      const AudioDevice device{index, audio_.getDeviceInfo(index)};
      if (device.info.probed && !is_in_use(device)) audio_devices_.push_back(device);
    }
  }

  bool is_in_use(const AudioDevice& device) const {
    const std::string id = SYSTEM_ID_PREFIX + device.info.name;
    const bool is_requested = id == last_request_.input_id || id == last_request_.output_id;
    return is_requested && SystemStream::is_open();
  }

  const AudioDevice& get_device(const std::string& id) const {
    for (const AudioDevice& device : audio_devices_) {
      if (SYSTEM_ID_PREFIX + device.info.name == id) return device;
    }
    throw std::runtime_error("The device with id " + id + " is absent or busy");
  }

  RtAudio audio_{SYSTEM_AUDIO_API};
  SystemMidi midi_{SYSTEM_MIDI_API};
  std::vector<AudioDevice> audio_devices_;
  unsigned int probed_count_ = 0;
  StreamRequest last_request_{};
};

}  // namespace

std::unique_ptr<DeviceBackend> create_system_backend() { return std::make_unique<SystemBackend>(); }

}  // namespace tonekiln
