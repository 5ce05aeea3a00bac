#include "dsp-module.h"

#include <algorithm>
#include <cstddef>

#include "linear-memory.h"

namespace tonekiln {
namespace {

/** An upper bound for what the module allocates outside its arena. */
constexpr size_t STATIC_BYTES = 64 * 1024 * 1024;
constexpr size_t CACHE_LINE_BYTES = 64;
constexpr size_t INSTANCE_BYTES = offsetof(w2c_dsp, w2c_memory) + TONEKILN_LINEAR_MEMORY_OFFSET;
constexpr uint32_t MAX_DEVICE_CHANNELS = TONEKILN_FIRST_AUXILIARY_CHANNEL;
constexpr uint32_t MAX_AUXILIARY_CHANNELS = TONEKILN_MAX_CHANNELS - MAX_DEVICE_CHANNELS;

static_assert(sizeof(w2c_dsp) <= INSTANCE_BYTES, "The instance overlaps its linear memory");

}  // namespace

DspModule::~DspModule() {
  if (instance_) wasm2c_dsp_free(instance_);
}

bool DspModule::allocate(uint32_t arena_bytes) {
  if (arena_bytes > TONEKILN_MAX_ARENA_BYTES) return false;
  const size_t memory_bytes = STATIC_BYTES + arena_bytes;
  size_t available_bytes = memory_bytes + CACHE_LINE_BYTES;
  allocation_.reset(std::calloc(1, INSTANCE_BYTES + available_bytes));
  if (!allocation_) return false;
  void* memory = static_cast<uint8_t*>(allocation_.get()) + INSTANCE_BYTES;
  std::align(CACHE_LINE_BYTES, memory_bytes, memory, available_bytes);
  instance_ = reinterpret_cast<w2c_dsp*>(static_cast<uint8_t*>(memory) - INSTANCE_BYTES);
  instance_->w2c_memory.max_pages = memory_bytes / WASM_DEFAULT_PAGE_SIZE;
  return true;
}

bool DspModule::initialize(uint32_t sample_rate, uint32_t arena_bytes, bool is_real_time) {
  wasm2c_dsp_instantiate(instance_);
  if (!w2c_dsp_initialize(instance_, sample_rate, arena_bytes, is_real_time)) return false;
  uint8_t* memory = instance_->w2c_memory.data;
  command_buffer_ = memory + w2c_dsp_getCommandPointer(instance_);
  event_buffer_ = memory + w2c_dsp_getEventPointer(instance_);
  const auto get_samples = [=](u32 address) { return reinterpret_cast<float*>(memory + address); };
  for (uint32_t channel = 0; channel < TONEKILN_MAX_CHANNELS; channel++) {
    inputs_[channel] = get_samples(w2c_dsp_getInputPointer(instance_, channel));
    outputs_[channel] = get_samples(w2c_dsp_getOutputPointer(instance_, channel));
  }
  return true;
}

void DspModule::apply_commands(size_t byte_length) {
  w2c_dsp_applyCommands(instance_, static_cast<u32>(byte_length));
}

size_t DspModule::take_events() { return w2c_dsp_takeEvents(instance_); }

bool DspModule::process(const TonekilnBlock& block) {
  if (std::max(block.input_count, block.output_count) > MAX_DEVICE_CHANNELS) return false;
  if (block.auxiliary_count > MAX_AUXILIARY_CHANNELS) return false;
  for (uint32_t offset = 0; offset < block.frame_count; offset += TONEKILN_MAX_BLOCK_FRAMES) {
    const auto frames = std::min<uint32_t>(TONEKILN_MAX_BLOCK_FRAMES, block.frame_count - offset);
    for (uint32_t index = 0; index < block.input_count; index++) {
      std::copy_n(block.inputs[index] + offset, frames, inputs_[index]);
    }
    for (uint32_t index = 0; index < block.auxiliary_count; index++) {
      std::copy_n(block.returns[index] + offset, frames, inputs_[MAX_DEVICE_CHANNELS + index]);
    }
    w2c_dsp_process(instance_, frames, block.input_count, block.output_count,
                    block.auxiliary_count);
    for (uint32_t index = 0; index < block.output_count; index++) {
      std::copy_n(outputs_[index], frames, block.outputs[index] + offset);
    }
    for (uint32_t index = 0; index < block.auxiliary_count; index++) {
      std::copy_n(outputs_[MAX_DEVICE_CHANNELS + index], frames, block.sends[index] + offset);
    }
  }
  return true;
}

void DspModule::record_process_time(float milliseconds) {
  w2c_dsp_recordProcessTime(instance_, milliseconds);
}

}  // namespace tonekiln
