#pragma once

#include "core/message.h"

namespace tonekiln {

struct RealTimeViolations {
  long allocationCount = 0;
  long lockCount = 0;
  long pageFaultCount = 0;
};

NLOHMANN_DEFINE_TYPE_NON_INTRUSIVE(RealTimeViolations, allocationCount, lockCount, pageFaultCount)

/** For its lifetime, counts what the calling thread does that an audio callback must not. */
class RealTimeProbe {
 public:
  explicit RealTimeProbe(RealTimeViolations& violations);
  ~RealTimeProbe();
};

}  // namespace tonekiln
