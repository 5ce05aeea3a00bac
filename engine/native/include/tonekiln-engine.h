// The DSP core as a native library. Packets are those of engine/protocol/.
//
// Functions marked [audio] never allocate, lock or wait. Functions marked [control] may be called
// from any number of other threads, and never block the audio thread.

#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <stdint.h>

#include "tonekiln-protocol.h"

#ifdef __cplusplus
extern "C" {
#endif

typedef struct TonekilnEngine TonekilnEngine;

/** Planar buffers of `frame_count` samples. An input may be the same buffer as an output. */
typedef struct {
  uint32_t frame_count;
  uint32_t input_count;
  uint32_t output_count;
  const float* const* inputs;
  float* const* outputs;
  /** Index 0 of `returns` and `sends` is channel `TONEKILN_FIRST_AUXILIARY_CHANNEL`. */
  uint32_t auxiliary_count;
  const float* const* returns;
  float* const* sends;
} TonekilnBlock;

/** MIDI 1.0 bytes from one source. They may start or end inside a message. */
typedef struct {
  uint32_t source_index;
  /** The low 32 bits of a monotonic clock. */
  uint32_t time_microseconds;
  const uint8_t* bytes;
  size_t byte_length;
} TonekilnMidi;

/** An instance's memory. Nothing above `used_bytes` is allocated. */
typedef struct {
  void* start;
  size_t used_bytes;
  size_t total_bytes;
} TonekilnMemory;

/**
 * A real-time instance touches its whole arena now, starts muted and refuses tasks. Returns NULL if
 * an argument is out of range, the memory is not available or the CPU is not supported.
 */
TonekilnEngine* tonekiln_create_engine(uint32_t sample_rate, uint32_t arena_bytes,
                                       bool is_real_time);

/** No other call on `engine` may be in progress. */
void tonekiln_destroy_engine(TonekilnEngine* engine);

/** [control] Queues a packet for the next block. Returns false if the queue has no room for it. */
bool tonekiln_send_commands(TonekilnEngine* engine, const uint8_t* packet, size_t byte_length);

/** [control] Queues MIDI ahead of all commands. Returns false if the queue has no room for it. */
bool tonekiln_send_midi(TonekilnEngine* engine, TonekilnMidi midi);

/**
 * [control] Moves pending events into `packet`, which holds `TONEKILN_MAX_PACKET_BYTES`, and
 * returns their byte length, or 0. While the event queue is full, queued commands wait, so that no
 * acknowledgement is lost. Audio and MIDI go on.
 */
size_t tonekiln_receive_events(TonekilnEngine* engine, uint8_t* packet);

/**
 * [control] Applies queued commands on the calling thread, for an instance that is offline or whose
 * device has stopped. A concurrent `tonekiln_process` outputs silence. Call it in turn with
 * `tonekiln_receive_events` until that returns 0.
 */
void tonekiln_flush_commands(TonekilnEngine* engine);

/** [audio] Applies a packet at once, such as a host's automation for the next block. */
void tonekiln_apply_commands(TonekilnEngine* engine, const uint8_t* packet, size_t byte_length);

/** [audio] Applies MIDI at once, for a host that delivers it with the audio. */
void tonekiln_apply_midi(TonekilnEngine* engine, TonekilnMidi midi);

/**
 * [audio] Applies queued MIDI and commands, then renders any number of frames. Returns false, with
 * silent outputs, after a trap or if a channel count is over its limit.
 */
bool tonekiln_process(TonekilnEngine* engine, const TonekilnBlock* block);

/**
 * [audio] Returns false if the hosted plug-in's control has not changed since the last call. The
 * indices are below `TONEKILN_PLUGIN_SLOT_COUNT` and `TONEKILN_PLUGIN_CONTROL_COUNT`.
 */
bool tonekiln_take_control(TonekilnEngine* engine, uint32_t slot_index, uint32_t control_index,
                           float* value);

/**
 * [audio] Whether, since the last call, the instance has trapped, queued an event other than
 * meters, or filled half of its event queue. A control thread can sleep until then.
 */
bool tonekiln_take_event_signal(TonekilnEngine* engine);

/** [any thread] As of the last command whose events have been queued. */
TonekilnMemory tonekiln_get_memory(const TonekilnEngine* engine);

/** [any thread] The reason for which the instance trapped, or NULL. A trap is final. */
const char* tonekiln_get_trap(const TonekilnEngine* engine);

#ifdef __cplusplus
}
#endif
