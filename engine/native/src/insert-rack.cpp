#include "insert-rack.h"

#include <algorithm>
#include <chrono>
#include <thread>

namespace tonekiln {
namespace {

constexpr uint32_t MAX_MAIN_CHANNELS = TONEKILN_FIRST_AUXILIARY_CHANNEL;
constexpr uint32_t INSERT_CHANNEL_COUNT = 2 * TONEKILN_INSERT_COUNT;
constexpr auto EPOCH_POLL_INTERVAL = std::chrono::microseconds(200);

void apply_controls(TonekilnEngine* engine, uint32_t slot_index, const TonekilnInsert& insert) {
  float value = 0;
  for (uint32_t index = 0; index < TONEKILN_PLUGIN_CONTROL_COUNT; index++) {
    if (!tonekiln_take_control(engine, slot_index, index, &value)) continue;
    if (insert.set_control) insert.set_control(insert.context, index, value);
  }
}

}  // namespace

InsertRack::InsertRack(uint32_t latency_frames)
    : latency_frames_(std::max(latency_frames, 1u)),
      rings_(INSERT_CHANNEL_COUNT * latency_frames_) {}

void InsertRack::set_insert(uint32_t index, const TonekilnInsert* insert) {
  if (index >= inserts_.size()) return;
  inserts_[index] = insert;
  const uint32_t epoch = epoch_;
  while (epoch % 2 == 1 && epoch_ == epoch) std::this_thread::sleep_for(EPOCH_POLL_INTERVAL);
}

void InsertRack::process(TonekilnEngine* engine, const TonekilnBlock& block) {
  epoch_++;
  TonekilnBlock segment = block;
  segment.auxiliary_count = count_auxiliary_channels();
  for (uint32_t offset = 0; offset < block.frame_count; offset += segment.frame_count) {
    const uint32_t max_frames =
        segment.auxiliary_count ? latency_frames_ - ring_offset_ : UINT32_MAX;
    segment.frame_count = std::min(block.frame_count - offset, max_frames);
    process_segment(engine, segment, offset);
    ring_offset_ = (ring_offset_ + segment.frame_count) % latency_frames_;
  }
  epoch_++;
}

void InsertRack::process_segment(TonekilnEngine* engine, TonekilnBlock segment,
                                 uint32_t frame_offset) {
  const float* inputs[MAX_MAIN_CHANNELS];
  float* outputs[MAX_MAIN_CHANNELS];
  float* auxiliaries[INSERT_CHANNEL_COUNT];
  segment.input_count = std::min(segment.input_count, MAX_MAIN_CHANNELS);
  segment.output_count = std::min(segment.output_count, MAX_MAIN_CHANNELS);
  for (uint32_t index = 0; index < segment.input_count; index++) {
    inputs[index] = segment.inputs[index] + frame_offset;
  }
  for (uint32_t index = 0; index < segment.output_count; index++) {
    outputs[index] = segment.outputs[index] + frame_offset;
  }
  for (uint32_t index = 0; index < segment.auxiliary_count; index++) {
    auxiliaries[index] = &rings_[index * latency_frames_ + ring_offset_];
  }
  segment.inputs = inputs;
  segment.outputs = outputs;
  segment.returns = auxiliaries;
  segment.sends = auxiliaries;
  tonekiln_process(engine, &segment);
  for (uint32_t left = 0; left < segment.auxiliary_count; left += 2) {
    const TonekilnInsert* insert = inserts_[left / 2];
    if (!insert) continue;
    apply_controls(engine, left / 2, *insert);
    insert->process(insert->context, auxiliaries[left], auxiliaries[left + 1], segment.frame_count);
  }
}

uint32_t InsertRack::count_auxiliary_channels() const {
  uint32_t insert_count = TONEKILN_INSERT_COUNT;
  while (insert_count > 0 && !inserts_[insert_count - 1]) insert_count--;
  return 2 * insert_count;
}

}  // namespace tonekiln
