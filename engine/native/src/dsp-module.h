#pragma once

#include <array>
#include <cstdlib>
#include <memory>

#include "dsp.h"
#include "tonekiln-engine.h"

namespace tonekiln {

/** One instance of the module of engine/dsp/exports.ts. Every method but `allocate` can trap. */
class DspModule {
 public:
  ~DspModule();

  /** The operating system commits a page when it is first written. */
  bool allocate(uint32_t arena_bytes);
  bool initialize(uint32_t sample_rate, uint32_t arena_bytes, bool is_real_time);

  /** Holds `TONEKILN_MAX_PACKET_BYTES`, for `apply_commands`. */
  uint8_t* get_command_buffer() const { return command_buffer_; }
  void apply_commands(size_t byte_length);

  const uint8_t* get_event_buffer() const { return event_buffer_; }
  /** Returns the byte length of the packet in the event buffer. */
  size_t take_events();

  /** Its address and size are constant after `initialize`. */
  const wasm_rt_memory_t& get_memory() const { return instance_->w2c_memory; }
  size_t get_used_bytes() const { return w2c_dsp_getArenaTop(instance_); }

  bool process(const TonekilnBlock& block);
  void record_process_time(float milliseconds);

 private:
  using Channels = std::array<float*, TONEKILN_MAX_CHANNELS>;

  std::unique_ptr<void, decltype(&std::free)> allocation_{nullptr, &std::free};
  w2c_dsp* instance_ = nullptr;
  uint8_t* command_buffer_ = nullptr;
  const uint8_t* event_buffer_ = nullptr;
  Channels inputs_{};
  Channels outputs_{};
};

}  // namespace tonekiln
