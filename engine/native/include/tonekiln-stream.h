// What an audio device needs of an engine: a live session behind an interleaved callback.

#pragma once

#include <stddef.h>
#include <stdint.h>

#include "tonekiln-insert.h"

#ifdef __cplusplus
extern "C" {
#endif

typedef struct TonekilnStream TonekilnStream;

/** The device's format. Channels beyond the engine's limit are ignored or silent. */
typedef struct {
  int32_t sample_rate;
  /** The usual callback size, which is also the latency of every insert. */
  uint32_t buffer_frames;
  uint32_t input_count;
  uint32_t output_count;
} TonekilnStreamFormat;

/** Returns NULL if the engine could not be created. */
TonekilnStream* tonekiln_create_stream(TonekilnStreamFormat format);

/** Also closes the session. The device must have stopped calling back. */
void tonekiln_destroy_stream(TonekilnStream* stream);

int32_t tonekiln_get_session_id(const TonekilnStream* stream);

/** [any thread] Takes a `TONEKILN_SESSION_STATE_*`. Only a running stream is audible. */
void tonekiln_set_stream_state(TonekilnStream* stream, int32_t state);

/**
 * [audio] Renders `frame_count` interleaved frames. If the device delivered fewer than that,
 * `input_frames`, the rest of the input is silent.
 */
void tonekiln_process_stream(TonekilnStream* stream, const float* input, uint32_t input_frames,
                             float* output, uint32_t frame_count);

/** [control] NULL empties the slot. Returns once the previous insert is no longer in use. */
void tonekiln_set_stream_insert(TonekilnStream* stream, uint32_t index,
                                const TonekilnInsert* insert);

/** [control] Sends MIDI 1.0 bytes to the newest stream, or drops them if none is open. */
void tonekiln_forward_midi_bytes(int32_t source_index, int64_t time_microseconds,
                                 const uint8_t* bytes, size_t byte_length);

/** [control] The same for whole Universal MIDI Packets of the MIDI 1.0 protocol. */
void tonekiln_forward_midi_words(int32_t source_index, int64_t time_microseconds,
                                 const uint32_t* words, size_t word_count);

#ifdef __cplusplus
}
#endif
