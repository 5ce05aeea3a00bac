// The checksum of zip entries, which JavaScript without a JIT computes too slowly.

#pragma once

#include <stddef.h>
#include <stdint.h>

#ifdef __cplusplus
extern "C" {
#endif

/** Continues from `previous_crc`, which is 0 for the first bytes. Any thread may call it. */
int32_t tonekiln_compute_crc32(const void* bytes, size_t byte_length, int32_t previous_crc);

#ifdef __cplusplus
}
#endif
