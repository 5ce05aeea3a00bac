#include "plugin/engine-processor.h"

#include <algorithm>
#include <bit>
#include <stdexcept>
#include <utility>

namespace tonekiln {
namespace {

constexpr auto MIN_STALL_DURATION = std::chrono::milliseconds(100);
constexpr int64_t STALL_BLOCK_COUNT = 4;
constexpr float UNAPPLIED_VALUE = -1;

template <typename... Fields>
void apply_command(TonekilnEngine* engine, uint32_t code, Fields... fields) {
  const uint32_t words[] = {code, sizeof...(fields) * sizeof(uint32_t),
                            std::bit_cast<uint32_t>(fields)...};
  tonekiln_apply_commands(engine, reinterpret_cast<const uint8_t*>(words), sizeof(words));
}

void render_stereo(TonekilnEngine* engine, std::array<const float*, CHANNEL_COUNT> inputs,
                   std::array<float*, CHANNEL_COUNT> outputs, uint32_t frame_count) {
  const TonekilnBlock block{.frame_count = frame_count,
                            .input_count = CHANNEL_COUNT,
                            .output_count = CHANNEL_COUNT,
                            .inputs = inputs.data(),
                            .outputs = outputs.data()};
  tonekiln_process(engine, &block);
}

void pass_through(const HostBlock& block) {
  for (uint32_t channel = 0; channel < CHANNEL_COUNT; channel++) {
    if (block.inputs[channel] == block.outputs[channel]) continue;
    std::copy_n(block.inputs[channel], block.frame_count, block.outputs[channel]);
  }
}

}  // namespace

void EngineProcessor::create_engine(uint32_t sample_rate) {
  // A real-time instance would commit its whole arena, and add loopers that a DAW has no use for.
  EngineHandle engine = create_offline_engine(sample_rate);
  unsent_packets_.clear();
  const std::lock_guard lock(engine_mutex_);
  engine_.swap(engine);
  sample_rate_ = sample_rate;
  applied_values_.fill(UNAPPLIED_VALUE);
  applied_tempo_ = UNAPPLIED_VALUE;
  set_status(false, 0);
  restart_stream();
}

void EngineProcessor::send_commands(std::vector<uint8_t> packet) {
  if (packet.size() > TONEKILN_MAX_PACKET_BYTES) throw std::length_error("packet is too long");
  unsent_packets_.push_back(std::move(packet));
}

std::span<const uint8_t> EngineProcessor::receive_events() {
  if (!engine_) return {};
  for (; !unsent_packets_.empty(); unsent_packets_.pop_front()) {
    const auto& packet = unsent_packets_.front();
    if (!tonekiln_send_commands(engine_.get(), packet.data(), packet.size())) break;
    has_unflushed_commands_ = true;
  }
  if (has_unflushed_commands_ && Clock::now() > stall_time_.load()) flush_commands();
  return {event_buffer_.data(), tonekiln_receive_events(engine_.get(), event_buffer_.data())};
}

void EngineProcessor::set_status(bool is_enabled, uint32_t latency_frames) {
  latency_frames_ = is_enabled ? latency_frames : 0;
  is_enabled_ = is_enabled;
}

void EngineProcessor::restart_stream() {
  is_stream_start_ = true;
  mark_paused();
}

void EngineProcessor::process(const HostBlock& block) {
  if (!is_enabled_) return pass_through(block);
  const std::lock_guard lock(engine_mutex_);
  const auto block_duration =
      Clock::duration(std::chrono::seconds(block.frame_count)) / sample_rate_;
  stall_time_ = Clock::now() + MIN_STALL_DURATION + STALL_BLOCK_COUNT * block_duration;

  apply_host_values(block.beats_per_minute);
  if (is_stream_start_.exchange(false)) {
    apply_command(engine_.get(), TONEKILN_RUNTIME_COMMAND_RESTART_STREAM);
  }
  uint32_t start_frame = 0;
  for (const auto& [frame, bytes] : block.midi) {
    const uint32_t end_frame = std::clamp(frame, start_frame, block.frame_count);
    render_frames(block, std::exchange(start_frame, end_frame), end_frame);
    tonekiln_apply_midi(engine_.get(), {.bytes = bytes.data(), .byte_length = bytes.size()});
  }
  render_frames(block, start_frame, block.frame_count);
}

void EngineProcessor::flush_commands() {
  const std::lock_guard lock(engine_mutex_);
  has_unflushed_commands_ = false;
  tonekiln_flush_commands(engine_.get());
  if (!is_stream_start_) return;
  // The engine adds up its latency while it processes, and hosts ask for it before the first block.
  float left = 0;
  float right = 0;
  render_stereo(engine_.get(), {&left, &right}, {&left, &right}, 1);
  apply_command(engine_.get(), TONEKILN_RUNTIME_COMMAND_RESTART_STREAM);
}

void EngineProcessor::apply_host_values(float beats_per_minute) {
  for (uint32_t index = 0; index < AUTOMATED_PARAMETER_COUNT; index++) {
    const float value = parameters_.automated[index].value;
    if (std::exchange(applied_values_[index], value) == value) continue;
    apply_command(engine_.get(), TONEKILN_AUTOMATION_COMMAND_SET_HOST_VALUE, index, value);
  }
  if (std::exchange(applied_tempo_, beats_per_minute) == beats_per_minute) return;
  apply_command(engine_.get(), TONEKILN_AUTOMATION_COMMAND_SET_HOST_TEMPO, beats_per_minute);
}

void EngineProcessor::render_frames(const HostBlock& block, uint32_t start_frame,
                                    uint32_t end_frame) {
  if (start_frame == end_frame) return;
  render_stereo(engine_.get(), {block.inputs[0] + start_frame, block.inputs[1] + start_frame},
                {block.outputs[0] + start_frame, block.outputs[1] + start_frame},
                end_frame - start_frame);
}

}  // namespace tonekiln
