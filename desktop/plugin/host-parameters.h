#pragma once

#include <array>
#include <atomic>
#include <cstdint>

#include "tonekiln-protocol.h"

namespace tonekiln {

/** The parameters of engine/protocol/automation.ts. */
constexpr uint32_t AUTOMATED_PARAMETER_COUNT =
    TONEKILN_HOST_PARAMETER_FIRST_MACRO + TONEKILN_MACRO_COUNT;

/** One automatable value. All members are lock-free, for any thread. */
struct HostParameter {
  std::atomic<float> value{0};
  /** The editor has set `value`, and the host has not been told yet. */
  std::atomic<bool> is_unreported{false};
  /** While the editor moves the value, the host's late echoes of it are ignored. */
  std::atomic<bool> is_held{false};

  void set_from_host(float new_value) {
    if (!is_held) value = new_value;
  }

  void set_from_editor(float new_value) {
    is_held = true;
    value = new_value;
    is_unreported = true;
  }
};

struct HostParameters {
  std::array<HostParameter, AUTOMATED_PARAMETER_COUNT> automated;
  /** 0 if the host has none. */
  std::atomic<float> beats_per_minute{0};
  /** The player has edited the state, and the host has not been told yet. */
  std::atomic<bool> has_unreported_edit{false};
  std::atomic<float> edit_marker{0};
};

}  // namespace tonekiln
