#pragma once

#include <stdexcept>
#include <string>

#include "core/handle.h"
#include "tonekiln-engine.h"

namespace tonekiln {

using EngineHandle = Handle<TonekilnEngine, tonekiln_destroy_engine>;

inline EngineHandle create_offline_engine(uint32_t sample_rate) {
  EngineHandle engine(
      tonekiln_create_engine(sample_rate, TONEKILN_DEFAULT_ARENA_BYTES, /*is_real_time=*/false));
  if (engine) return engine;
  throw std::runtime_error("tonekiln_create_engine failed at sample_rate " +
                           std::to_string(sample_rate));
}

}  // namespace tonekiln
