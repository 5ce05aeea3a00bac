#include "app/topics.h"

namespace tonekiln {

NLOHMANN_DEFINE_TYPE_NON_INTRUSIVE(Device, id, name)

namespace {

template <typename Value>
std::optional<Value> read_nullable(const Json& value) {
  return value.is_null() ? std::nullopt : std::optional(value.get<Value>());
}

class Devices {
 public:
  explicit Devices(LiveStream& live_stream) : live_stream_(live_stream) {}
  ~Devices() { live_stream_.set_stream(nullptr); }

  Message list_devices(const Message&) {
    const DeviceStream* stream = live_stream_.get_stream();
    const bool is_idle = !stream || stream->is_disconnected();
    // A lost device cannot be found again while its stream is open.
    if (is_idle) live_stream_.set_stream(nullptr);
    DeviceList devices;
    for (const auto& backend : backends_) backend->append_devices(devices, is_idle);
    return {{{"inputs", devices.inputs},
             {"outputs", devices.outputs},
             {"midiInputs", devices.midi_inputs}}};
  }

  /** A page that has been reloaded repeats its request, and gets the stream that is playing. */
  Message open_stream(const Message& message) {
    const Json& fields = message.fields;
    const StreamRequest request{.input_id = read_nullable<std::string>(fields.at("inputDeviceId")),
                                .output_id = fields.at("outputDeviceId"),
                                .sample_rate = read_nullable<uint32_t>(fields.at("sampleRate")),
                                .buffer_frames = fields.at("bufferFrames")};
    if (!live_stream_.get_stream() || request != open_request_) {
      live_stream_.set_stream(nullptr);
      live_stream_.set_stream(get_backend(request.output_id).open_stream(request));
      open_request_ = request;
    }
    const DeviceStream& stream = *live_stream_.get_stream();
    const TonekilnStreamFormat format = stream.get_format();
    return {{{"sessionId", tonekiln_get_session_id(stream.get_engine_stream())},
             {"sampleRate", format.sample_rate},
             {"bufferFrames", format.buffer_frames},
             {"inputChannelCount", format.input_count},
             {"outputChannelCount", format.output_count}}};
  }

  Message close_stream(const Message&) {
    live_stream_.set_stream(nullptr);
    return {};
  }

  Message get_statistics(const Message&) {
    DeviceStream* stream = live_stream_.get_stream();
    if (!stream) throw std::logic_error("No stream is open");
    const double sample_rate = stream->get_format().sample_rate;
    return {{{"underrunCount", stream->get_underrun_count()},
             {"roundTripSeconds", stream->get_round_trip_frames() / sample_rate}}};
  }

  /** Replaces the device's earlier input, which a page that crashed may have left open. */
  Message open_midi_input(const Message& request) {
    const std::string id = request.fields.at("deviceId");
    midi_inputs_.erase(id);
    midi_inputs_[id] = get_backend(id).open_midi_input(id, request.fields.at("sourceIndex"));
    return {};
  }

  Message close_midi_input(const Message& request) {
    midi_inputs_.erase(request.fields.at("deviceId").get<std::string>());
    return {};
  }

 private:
  DeviceBackend& get_backend(const std::string& id) const {
    for (const auto& backend : backends_) {
      if (id.starts_with(backend->get_id_prefix())) return *backend;
    }
    throw std::invalid_argument("There is no device with id " + id);
  }

  LiveStream& live_stream_;
  /** JACK comes first, because a running server holds the hardware. */
  const std::unique_ptr<DeviceBackend> backends_[2]{create_jack_backend(), create_system_backend()};
  StreamRequest open_request_{};
  std::map<std::string, std::unique_ptr<MidiInput>> midi_inputs_;
};

}  // namespace

Topic create_devices_topic(LiveStream& live_stream) {
  const auto devices = std::make_shared<Devices>(live_stream);
  return {
      {"list", bind_method(devices, &Devices::list_devices)},
      {"openStream", bind_method(devices, &Devices::open_stream)},
      {"closeStream", bind_method(devices, &Devices::close_stream)},
      {"getStatistics", bind_method(devices, &Devices::get_statistics)},
      {"openMidiInput", bind_method(devices, &Devices::open_midi_input)},
      {"closeMidiInput", bind_method(devices, &Devices::close_midi_input)},
  };
}

}  // namespace tonekiln
