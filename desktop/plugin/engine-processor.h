#pragma once

#include <deque>
#include <span>
#include <vector>

#include "core/semaphore.h"
#include "insert-rack.h"
#include "plugin/engine-handle.h"
#include "plugin/exclusion-flag.h"
#include "plugin/host-parameters.h"
#include "plugin/page-committer.h"

namespace tonekiln {

constexpr uint32_t CHANNEL_COUNT = 2;
constexpr size_t MAX_MIDI_EVENTS = 512;

struct TimedMidi {
  uint32_t frame;
  std::array<uint8_t, 3> bytes;
  uint8_t byte_length;
};

struct HostBlock {
  const float* const* inputs;
  float* const* outputs;
  uint32_t frame_count;
  /** In order of `frame`. */
  std::span<const TimedMidi> midi;
  bool is_offline;
};

/**
 * Joins one engine to the host's audio thread and to the instance's control thread.
 *
 * A host may stop calling at any time, and commands must still be answered, so the control thread
 * then applies them itself. A host that resumes at that moment gets a silent block, or waits if it
 * is offline. While blocks keep coming, no other thread uses the engine.
 */
class EngineProcessor {
 public:
  /** Posts `control_signal` whenever the control thread has work. */
  EngineProcessor(const HostParameters& parameters, InsertRack& inserts, Semaphore& control_signal);

  /** [control] */
  void create_engine(uint32_t sample_rate);
  /** [control] */
  void send_commands(std::vector<uint8_t> packet);
  /** [control] Also moves queued commands on. The result is valid until the next call. */
  std::span<const uint8_t> receive_events();
  /** [control] When `receive_events` is due without a signal, in case the host has stopped. */
  Clock::time_point get_flush_time() const;
  /** [control] True once for each engine that has trapped. */
  bool take_trap();
  /** [control] A disabled instance passes audio through. */
  void set_status(bool is_enabled, uint32_t latency_frames);

  /** [any thread] The next block starts without tails or fades. */
  void restart_stream();
  /** [any thread] Says that no block is coming until the control thread has answered. */
  void mark_paused();
  /** [any thread] */
  uint32_t get_latency_frames() const { return latency_frames_; }

  /** [audio] */
  void process(const HostBlock& block);

 private:
  void queue_commands();
  void flush_commands();
  void skip_block(const HostBlock& block);
  void render_block(const HostBlock& block);
  void apply_host_values();
  void render_frames(const HostBlock& block, uint32_t start_frame, uint32_t end_frame);
  void count_settling_frames(uint32_t frame_count);

  const HostParameters& parameters_;
  InsertRack& inserts_;
  Semaphore& control_signal_;
  std::atomic<bool> is_enabled_{false};
  std::atomic<uint32_t> latency_frames_{0};
  std::atomic<bool> is_stream_start_{true};
  /** Without a block by this time, the host counts as stopped. */
  std::atomic<Clock::time_point> stall_time_{};
  /** Until the last commands have been applied, and the fades that they started have ended. */
  std::atomic<int64_t> settling_frames_{0};

  /** The control thread's own. */
  std::deque<std::vector<uint8_t>> unsent_packets_;
  std::vector<uint8_t> event_buffer_ = std::vector<uint8_t>(TONEKILN_MAX_PACKET_BYTES);
  PageCommitter page_committer_;
  bool has_unflushed_commands_ = false;
  bool has_reported_trap_ = false;

  /** The audio thread's own: the messages of skipped blocks. */
  std::array<TimedMidi, MAX_MIDI_EVENTS> deferred_midi_{};
  size_t deferred_midi_count_ = 0;

  /** Guards the members below. Only the control thread replaces `engine_`. */
  ExclusionFlag engine_flag_;
  EngineHandle engine_;
  uint32_t sample_rate_ = 0;
  std::array<float, AUTOMATED_PARAMETER_COUNT> applied_values_{};
  float applied_tempo_ = 0;
};

}  // namespace tonekiln
