#pragma once

#include <atomic>
#include <memory>
#include <optional>
#include <string>
#include <vector>

#include "core/handle.h"
#include "tonekiln-stream.h"

namespace tonekiln {

/** `id` starts with its backend's prefix. */
struct Device {
  std::string id;
  std::string name;
};

struct DeviceList {
  std::vector<Device> inputs;
  std::vector<Device> outputs;
  std::vector<Device> midi_inputs;
};

struct StreamRequest {
  std::optional<std::string> input_id;
  std::string output_id;
  std::optional<uint32_t> sample_rate;
  uint32_t buffer_frames;

  bool operator==(const StreamRequest&) const = default;
};

/** A running device with an engine in its callback. A subclass stops the device when destroyed. */
class DeviceStream {
 public:
  virtual ~DeviceStream() = default;

  /** From input jack to output jack, as the driver reports it. */
  virtual uint32_t get_round_trip_frames() = 0;

  TonekilnStream* get_engine_stream() const { return engine_stream_.get(); }
  TonekilnStreamFormat get_format() const { return format_; }
  uint32_t get_underrun_count() const { return underrun_count_; }
  bool is_disconnected() const { return is_disconnected_; }

 protected:
  /** Call it before the device starts. */
  void create_engine(TonekilnStreamFormat format);

  /** [any thread] */
  void count_underrun() { underrun_count_++; }
  /** [any thread] */
  void report_disconnection();

 private:
  Handle<TonekilnStream, tonekiln_destroy_stream> engine_stream_;
  TonekilnStreamFormat format_{};
  std::atomic<uint32_t> underrun_count_{0};
  std::atomic<bool> is_disconnected_{false};
};

/** Feeds the newest engine until it is destroyed. */
class MidiInput {
 public:
  virtual ~MidiInput() = default;

 protected:
  /** [any thread but audio] Stamps `bytes` with the current time. */
  static void forward_bytes(int32_t source_index, const uint8_t* bytes, size_t byte_length);
};

/** One sound system. Its methods run on the devices topic's thread, and throw on failure. */
class DeviceBackend {
 public:
  virtual ~DeviceBackend() = default;

  virtual std::string_view get_id_prefix() const = 0;
  /** Called every second, so it may open devices to probe them only if `is_idle`. */
  virtual void append_devices(DeviceList& devices, bool is_idle) = 0;
  virtual std::unique_ptr<DeviceStream> open_stream(const StreamRequest& request) = 0;
  virtual std::unique_ptr<MidiInput> open_midi_input(const std::string& id,
                                                     int32_t source_index) = 0;
};

std::unique_ptr<DeviceBackend> create_jack_backend();
/** The operating system's own audio and MIDI, through RtAudio and RtMidi. */
std::unique_ptr<DeviceBackend> create_system_backend();

}  // namespace tonekiln
