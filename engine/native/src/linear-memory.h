// Shared by the generated C and by the runtime that allocates its memory.

#pragma once

/**
 * Linear memory starts this many bytes after its `wasm_rt_memory_t`. The generated code then needs
 * no `data` pointer, which it would otherwise reload after every store.
 */
#define TONEKILN_LINEAR_MEMORY_OFFSET 128
