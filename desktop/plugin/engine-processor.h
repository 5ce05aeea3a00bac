#pragma once

#include <chrono>
#include <deque>
#include <mutex>
#include <span>
#include <vector>

#include "plugin/engine-handle.h"
#include "plugin/host-parameters.h"

namespace tonekiln {

constexpr uint32_t CHANNEL_COUNT = 2;

struct TimedMidi {
  uint32_t frame;
  std::span<const uint8_t> bytes;
};

struct HostBlock {
  const float* const* inputs;
  float* const* outputs;
  uint32_t frame_count;
  /** In order of `frame`. */
  std::span<const TimedMidi> midi;
  /** 0 if the host has none. */
  float beats_per_minute;
};

/**
 * Joins one engine to the host's audio thread and to the instance's control thread.
 *
 * A host may stop calling at any time, and commands must still be answered, so the control thread
 * then applies them itself. `engine_mutex_` makes a host that resumes at that moment wait instead
 * of losing a block. While blocks keep coming, no other thread takes it.
 */
class EngineProcessor {
 public:
  explicit EngineProcessor(const HostParameters& parameters) : parameters_(parameters) {}

  /** [control] */
  void create_engine(uint32_t sample_rate);
  /** [control] */
  void send_commands(std::vector<uint8_t> packet);
  /** [control] Also moves queued commands on. The result is valid until the next call. */
  std::span<const uint8_t> receive_events();
  /** [control] */
  bool has_trapped() const { return engine_ && tonekiln_get_trap(engine_.get()); }
  /** [control] A disabled instance passes audio through. */
  void set_status(bool is_enabled, uint32_t latency_frames);

  /** [any thread] The next block starts without tails or fades. */
  void restart_stream();
  /** [any thread] Says that no block is coming until the control thread has answered. */
  void mark_paused() { stall_time_ = Clock::time_point::min(); }
  /** [any thread] */
  uint32_t get_latency_frames() const { return latency_frames_; }

  /** [audio] */
  void process(const HostBlock& block);

 private:
  using Clock = std::chrono::steady_clock;

  void flush_commands();
  void apply_host_values(float beats_per_minute);
  void render_frames(const HostBlock& block, uint32_t start_frame, uint32_t end_frame);

  const HostParameters& parameters_;
  std::atomic<bool> is_enabled_{false};
  std::atomic<uint32_t> latency_frames_{0};
  std::atomic<bool> is_stream_start_{true};
  /** Without a block by this time, the host counts as stopped. */
  std::atomic<Clock::time_point> stall_time_{Clock::time_point::min()};

  /** The control thread's own. */
  std::deque<std::vector<uint8_t>> unsent_packets_;
  std::vector<uint8_t> event_buffer_ = std::vector<uint8_t>(TONEKILN_MAX_PACKET_BYTES);
  bool has_unflushed_commands_ = false;

  /** Guards the members below. Only the control thread replaces `engine_`. */
  std::mutex engine_mutex_;
  EngineHandle engine_;
  uint32_t sample_rate_ = 0;
  std::array<float, AUTOMATED_PARAMETER_COUNT> applied_values_{};
  float applied_tempo_ = 0;
};

}  // namespace tonekiln
