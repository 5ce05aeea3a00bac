#include "tonekiln-engine.h"

#include <algorithm>
#include <atomic>
#include <chrono>
#include <memory>
#include <mutex>

#include "dsp-module.h"
#include "midi-command.h"
#include "packet-queue.h"
#include "plugin-controls.h"
#include "wasm-runtime.h"

struct TonekilnEngine {
  tonekiln::DspModule module;
  tonekiln::PacketQueue<8 * TONEKILN_MAX_PACKET_BYTES> commands;
  tonekiln::PacketQueue<TONEKILN_MAX_PACKET_BYTES / 4> midi;
  tonekiln::PacketQueue<4 * TONEKILN_MAX_PACKET_BYTES> events;
  tonekiln::PluginControls plugin_controls;
  /** Each mutex makes the control threads one end of a queue. The audio thread takes none. */
  std::mutex command_mutex;
  std::mutex midi_mutex;
  std::mutex event_mutex;
  std::atomic<bool> is_module_in_use{false};
  std::atomic<bool> has_event_signal{false};
  std::atomic<size_t> used_bytes{0};
  std::atomic<wasm_rt_trap_t> trap{WASM_RT_TRAP_NONE};
};

namespace {

/** These spread a backlog over several blocks. */
constexpr int MAX_MIDI_PACKETS_PER_BLOCK = 256;
constexpr size_t MAX_COMMAND_BYTES_PER_BLOCK = TONEKILN_MAX_PIECE_BYTES;

bool is_cpu_supported() {
#ifdef TONEKILN_NEEDS_AVX2
  return __builtin_cpu_supports("avx2") && __builtin_cpu_supports("fma");
#else
  return true;
#endif
}

/** Returns false if the module traps, has trapped, or is in use on another thread. */
template <typename Function>
bool try_use_module(TonekilnEngine& engine, Function function) {
  if (engine.is_module_in_use.exchange(true, std::memory_order_acquire)) return false;
  if (engine.trap == WASM_RT_TRAP_NONE) {
    engine.trap = tonekiln::catch_trap(function);
    if (engine.trap != WASM_RT_TRAP_NONE) engine.has_event_signal = true;
  }
  engine.is_module_in_use.store(false, std::memory_order_release);
  return engine.trap == WASM_RT_TRAP_NONE;
}

bool has_only_meters(const uint8_t* packet, size_t byte_length) {
  tonekiln::MessageHeader header;
  for (size_t offset = 0; offset < byte_length; offset += sizeof(header) + header.payload_bytes) {
    std::memcpy(&header, packet + offset, sizeof(header));
    if (header.code != TONEKILN_OUTPUT_EVENT_METERS) return false;
  }
  return true;
}

/** Returns false if the queue filled up before the module ran out of events. */
bool queue_events(TonekilnEngine& engine) {
  while (engine.events.has_room(TONEKILN_MAX_PACKET_BYTES)) {
    const size_t byte_length = engine.module.take_events();
    if (byte_length == 0) return true;
    const uint8_t* packet = engine.module.get_event_buffer();
    engine.used_bytes = engine.module.get_used_bytes();
    engine.plugin_controls.read_events(packet, byte_length);
    engine.events.push(packet, byte_length);
    const bool is_half_full = !engine.events.has_room(2 * TONEKILN_MAX_PACKET_BYTES);
    if (is_half_full || !has_only_meters(packet, byte_length)) engine.has_event_signal = true;
  }
  return false;
}

/** Returns the byte length of the packet that it applied, or 0. */
template <typename Queue>
size_t apply_next_packet(Queue& queue, tonekiln::DspModule& module) {
  const size_t byte_length = queue.pop(module.get_command_buffer(), TONEKILN_MAX_PACKET_BYTES);
  if (byte_length > 0) module.apply_commands(byte_length);
  return byte_length;
}

void apply_queued_commands(TonekilnEngine& engine, size_t max_bytes) {
  for (int count = 0; count < MAX_MIDI_PACKETS_PER_BLOCK; count++) {
    if (apply_next_packet(engine.midi, engine.module) == 0) break;
  }
  size_t applied_bytes = 0;
  while (queue_events(engine) && applied_bytes < max_bytes) {
    const size_t byte_length = apply_next_packet(engine.commands, engine.module);
    if (byte_length == 0) return;
    applied_bytes += byte_length;
  }
}

void clear_channels(float* const* channels, uint32_t channel_count, uint32_t frame_count) {
  for (uint32_t index = 0; index < channel_count; index++) {
    std::fill_n(channels[index], frame_count, 0.0f);
  }
}

}  // namespace

TonekilnEngine* tonekiln_create_engine(uint32_t sample_rate, uint32_t arena_bytes,
                                       bool is_real_time) try {
  if (!is_cpu_supported()) return nullptr;
  auto engine = std::make_unique<TonekilnEngine>();
  if (!engine->module.allocate(arena_bytes)) return nullptr;
  bool is_initialized = false;
  try_use_module(*engine, [&] {
    is_initialized = engine->module.initialize(sample_rate, arena_bytes, is_real_time);
  });
  return is_initialized ? engine.release() : nullptr;
} catch (const std::bad_alloc&) {
  return nullptr;
}

void tonekiln_destroy_engine(TonekilnEngine* engine) { delete engine; }

bool tonekiln_send_commands(TonekilnEngine* engine, const uint8_t* packet, size_t byte_length) {
  if (byte_length > TONEKILN_MAX_PACKET_BYTES) return false;
  const std::lock_guard lock(engine->command_mutex);
  return engine->commands.push(packet, byte_length);
}

bool tonekiln_send_midi(TonekilnEngine* engine, TonekilnMidi midi) {
  const std::lock_guard lock(engine->midi_mutex);
  bool is_queued = true;
  tonekiln::encode_midi(midi, [&](const uint8_t* packet, size_t byte_length) {
    is_queued = is_queued && engine->midi.push(packet, byte_length);
  });
  return is_queued;
}

size_t tonekiln_receive_events(TonekilnEngine* engine, uint8_t* packet) {
  const std::lock_guard lock(engine->event_mutex);
  size_t offset = 0;
  while (size_t length = engine->events.pop(packet + offset, TONEKILN_MAX_PACKET_BYTES - offset)) {
    offset += length;
  }
  return offset;
}

void tonekiln_flush_commands(TonekilnEngine* engine) {
  try_use_module(*engine, [&] { apply_queued_commands(*engine, SIZE_MAX); });
}

void tonekiln_apply_commands(TonekilnEngine* engine, const uint8_t* packet, size_t byte_length) {
  if (byte_length > TONEKILN_MAX_PACKET_BYTES) return;
  try_use_module(*engine, [&] {
    std::copy_n(packet, byte_length, engine->module.get_command_buffer());
    engine->module.apply_commands(byte_length);
  });
}

void tonekiln_apply_midi(TonekilnEngine* engine, TonekilnMidi midi) {
  tonekiln::encode_midi(midi, [&](const uint8_t* packet, size_t byte_length) {
    tonekiln_apply_commands(engine, packet, byte_length);
  });
}

bool tonekiln_process(TonekilnEngine* engine, const TonekilnBlock* block) {
  using Clock = std::chrono::steady_clock;
  bool is_rendered = false;
  const bool has_completed = try_use_module(*engine, [&] {
    apply_queued_commands(*engine, MAX_COMMAND_BYTES_PER_BLOCK);
    const auto start_time = Clock::now();
    is_rendered = engine->module.process(*block);
    const std::chrono::duration<float, std::milli> elapsed = Clock::now() - start_time;
    engine->module.record_process_time(elapsed.count());
    queue_events(*engine);
  });
  if (has_completed && is_rendered) return true;
  clear_channels(block->outputs, block->output_count, block->frame_count);
  clear_channels(block->sends, block->auxiliary_count, block->frame_count);
  return false;
}

bool tonekiln_take_control(TonekilnEngine* engine, uint32_t slot_index, uint32_t control_index,
                           float* value) {
  return engine->plugin_controls.take_value(slot_index, control_index, *value);
}

bool tonekiln_take_event_signal(TonekilnEngine* engine) {
  return engine->has_event_signal.exchange(false);
}

TonekilnMemory tonekiln_get_memory(const TonekilnEngine* engine) {
  const wasm_rt_memory_t& memory = engine->module.get_memory();
  return {memory.data, engine->used_bytes, static_cast<size_t>(memory.size)};
}

const char* tonekiln_get_trap(const TonekilnEngine* engine) {
  const wasm_rt_trap_t trap = engine->trap;
  return trap == WASM_RT_TRAP_NONE ? nullptr : wasm_rt_strerror(trap);
}
