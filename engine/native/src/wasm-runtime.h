#pragma once

#include "dsp.h"

namespace tonekiln {

/** Calls `function(context)`, and returns the trap that ended it, or `WASM_RT_TRAP_NONE`. */
wasm_rt_trap_t catch_trap(void (*function)(void*), void* context);

/** A trap unwinds with `siglongjmp`, so `function` must own nothing that has a destructor. */
template <typename Function>
wasm_rt_trap_t catch_trap(Function function) {
  return catch_trap([](void* context) { (*static_cast<Function*>(context))(); }, &function);
}

}  // namespace tonekiln
