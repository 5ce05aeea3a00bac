#include "plugin/engine-processor.h"

#include <algorithm>
#include <bit>
#include <mutex>
#include <stdexcept>
#include <utility>

namespace tonekiln {
namespace {

constexpr auto MIN_STALL_DURATION = std::chrono::milliseconds(100);
constexpr int64_t STALL_BLOCK_COUNT = 4;
constexpr int64_t SETTLING_SECONDS = 1;
constexpr float UNAPPLIED_VALUE = -1;
/** One effect's upper bound, as in engine/dsp/graph/instance-memory.ts. */
constexpr size_t EFFECT_BASE_BYTES = 1024 * 1024;
constexpr size_t MAX_EFFECT_SECONDS = 48;

template <typename... Fields>
void apply_command(TonekilnEngine* engine, uint32_t code, Fields... fields) {
  const uint32_t words[] = {code, sizeof...(fields) * sizeof(uint32_t),
                            std::bit_cast<uint32_t>(fields)...};
  tonekiln_apply_commands(engine, reinterpret_cast<const uint8_t*>(words), sizeof(words));
}

void apply_midi(TonekilnEngine* engine, const TimedMidi& message) {
  tonekiln_apply_midi(engine, {.bytes = message.bytes.data(), .byte_length = message.byte_length});
}

void pass_through(const HostBlock& block) {
  for (uint32_t channel = 0; channel < CHANNEL_COUNT; channel++) {
    if (block.inputs[channel] == block.outputs[channel]) continue;
    std::copy_n(block.inputs[channel], block.frame_count, block.outputs[channel]);
  }
}

}  // namespace

EngineProcessor::EngineProcessor(const HostParameters& parameters, InsertRack& inserts,
                                 Semaphore& control_signal)
    : parameters_(parameters), inserts_(inserts), control_signal_(control_signal) {}

void EngineProcessor::create_engine(uint32_t sample_rate) {
  // A real-time instance would commit its whole arena, and add loopers that a DAW has no use for.
  EngineHandle engine = create_offline_engine(sample_rate);
  map_library_pages();
  unsent_packets_.clear();
  page_committer_ = {};
  has_reported_trap_ = false;
  set_status(false, 0);
  const std::lock_guard lock(engine_flag_);
  engine_.swap(engine);
  sample_rate_ = sample_rate;
  applied_values_.fill(UNAPPLIED_VALUE);
  applied_tempo_ = UNAPPLIED_VALUE;
  restart_stream();
}

void EngineProcessor::send_commands(std::vector<uint8_t> packet) {
  if (packet.size() > TONEKILN_MAX_PACKET_BYTES) throw std::length_error("packet is too long");
  unsent_packets_.push_back(std::move(packet));
}

std::span<const uint8_t> EngineProcessor::receive_events() {
  if (!engine_) return {};
  if (!unsent_packets_.empty()) queue_commands();
  if (Clock::now() >= get_flush_time()) flush_commands();
  return {event_buffer_.data(), tonekiln_receive_events(engine_.get(), event_buffer_.data())};
}

Clock::time_point EngineProcessor::get_flush_time() const {
  const bool may_hold_commands = has_unflushed_commands_ && settling_frames_ > 0;
  return may_hold_commands ? stall_time_.load() : Clock::time_point::max();
}

bool EngineProcessor::take_trap() {
  return engine_ && tonekiln_get_trap(engine_.get()) && !std::exchange(has_reported_trap_, true);
}

void EngineProcessor::set_status(bool is_enabled, uint32_t latency_frames) {
  latency_frames_ = is_enabled ? latency_frames : 0;
  is_enabled_ = is_enabled;
}

void EngineProcessor::restart_stream() {
  is_stream_start_ = true;
  mark_paused();
}

void EngineProcessor::mark_paused() {
  stall_time_ = Clock::time_point();
  control_signal_.post();
}

void EngineProcessor::process(const HostBlock& block) {
  if (!is_enabled_) return pass_through(block);
  if (block.is_offline)
    engine_flag_.lock();
  else if (!engine_flag_.try_lock())
    return skip_block(block);
  const std::lock_guard lock(engine_flag_, std::adopt_lock);
  const auto block_duration =
      Clock::duration(std::chrono::seconds(block.frame_count)) / sample_rate_;
  stall_time_ = Clock::now() + MIN_STALL_DURATION + STALL_BLOCK_COUNT * block_duration;
  count_settling_frames(block.frame_count);
  render_block(block);
  if (tonekiln_take_event_signal(engine_.get())) control_signal_.post();
}

/** The client waits for an acknowledgement after each effect that it has the engine construct. */
void EngineProcessor::queue_commands() {
  const bool is_playing = Clock::now() < stall_time_.load();
  const size_t effect_bytes = EFFECT_BASE_BYTES + MAX_EFFECT_SECONDS * sample_rate_ * sizeof(float);
  if (is_playing) page_committer_.commit_engine_memory(engine_.get(), effect_bytes);
  for (; !unsent_packets_.empty(); unsent_packets_.pop_front()) {
    const auto& packet = unsent_packets_.front();
    if (!tonekiln_send_commands(engine_.get(), packet.data(), packet.size())) break;
  }
  has_unflushed_commands_ = true;
  settling_frames_ = SETTLING_SECONDS * sample_rate_;
}

void EngineProcessor::flush_commands() {
  const std::lock_guard lock(engine_flag_);
  if (Clock::now() < stall_time_.load()) return;
  has_unflushed_commands_ = false;
  tonekiln_flush_commands(engine_.get());
  page_committer_.commit_engine_memory(engine_.get(), 0);
  if (!is_stream_start_) return;
  // The engine adds up its latency while it processes, and hosts ask for it before the first block.
  float samples[CHANNEL_COUNT]{};
  float* const channels[]{&samples[0], &samples[1]};
  render_frames({.inputs = channels, .outputs = channels}, 0, 1);
  apply_command(engine_.get(), TONEKILN_RUNTIME_COMMAND_RESTART_STREAM);
}

void EngineProcessor::skip_block(const HostBlock& block) {
  stall_time_ = Clock::now() + MIN_STALL_DURATION;
  for (uint32_t channel = 0; channel < CHANNEL_COUNT; channel++) {
    std::fill_n(block.outputs[channel], block.frame_count, 0.0f);
  }
  const size_t count = std::min(block.midi.size(), deferred_midi_.size() - deferred_midi_count_);
  std::copy_n(block.midi.begin(), count, deferred_midi_.begin() + deferred_midi_count_);
  deferred_midi_count_ += count;
}

void EngineProcessor::render_block(const HostBlock& block) {
  apply_host_values();
  if (is_stream_start_.exchange(false)) {
    apply_command(engine_.get(), TONEKILN_RUNTIME_COMMAND_RESTART_STREAM);
  }
  const std::span deferred_midi(deferred_midi_.data(), std::exchange(deferred_midi_count_, 0));
  for (const TimedMidi& message : deferred_midi) apply_midi(engine_.get(), message);
  uint32_t start_frame = 0;
  for (const TimedMidi& message : block.midi) {
    const uint32_t end_frame = std::clamp(message.frame, start_frame, block.frame_count);
    render_frames(block, std::exchange(start_frame, end_frame), end_frame);
    apply_midi(engine_.get(), message);
  }
  render_frames(block, start_frame, block.frame_count);
}

void EngineProcessor::apply_host_values() {
  for (uint32_t index = 0; index < AUTOMATED_PARAMETER_COUNT; index++) {
    const float value = parameters_.automated[index].value;
    if (std::exchange(applied_values_[index], value) == value) continue;
    apply_command(engine_.get(), TONEKILN_AUTOMATION_COMMAND_SET_HOST_VALUE, index, value);
  }
  const float beats_per_minute = parameters_.beats_per_minute;
  if (std::exchange(applied_tempo_, beats_per_minute) == beats_per_minute) return;
  apply_command(engine_.get(), TONEKILN_AUTOMATION_COMMAND_SET_HOST_TEMPO, beats_per_minute);
}

void EngineProcessor::render_frames(const HostBlock& block, uint32_t start_frame,
                                    uint32_t end_frame) {
  const float* const inputs[]{block.inputs[0] + start_frame, block.inputs[1] + start_frame};
  float* const outputs[]{block.outputs[0] + start_frame, block.outputs[1] + start_frame};
  inserts_.process(engine_.get(), {.frame_count = end_frame - start_frame,
                                   .input_count = CHANNEL_COUNT,
                                   .output_count = CHANNEL_COUNT,
                                   .inputs = inputs,
                                   .outputs = outputs});
}

/** A block that fades out keeps its latency, so the script gets another status after the fades. */
void EngineProcessor::count_settling_frames(uint32_t frame_count) {
  if (settling_frames_ <= 0 || (settling_frames_ -= frame_count) > 0) return;
  apply_command(engine_.get(), TONEKILN_GRAPH_COMMAND_REPORT_STATUS);
}

}  // namespace tonekiln
