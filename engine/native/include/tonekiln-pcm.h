// Stores what a platform's decoder produces, outside the JavaScript heap.

#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <stdint.h>

#ifdef __cplusplus
extern "C" {
#endif

/** Interleaved little-endian samples. Integers have 1 to 4 bytes, and are unsigned only with 1. */
typedef struct {
  int32_t channel_count;
  int32_t bytes_per_sample;
  bool is_float;
} TonekilnPcmFormat;

/**
 * Appends the first two channels, as f32, to the files `0` and `1` in `directory`. Returns the
 * frame count of those files, or -1 if the format is invalid or a write failed.
 */
int64_t tonekiln_append_pcm(const char* directory, const void* samples, size_t byte_length,
                            TonekilnPcmFormat format);

#ifdef __cplusplus
}
#endif
