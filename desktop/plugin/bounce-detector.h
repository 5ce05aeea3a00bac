#pragma once

#include <algorithm>
#include <chrono>
#include <utility>

namespace tonekiln {

/**
 * [audio] DPF does not pass on a host's offline flag. But a host that has run far ahead of the
 * clock is not playing live, and can wait for a preset to load.
 */
class BounceDetector {
 public:
  /** Call it before each block. Returns whether the host is that far ahead. */
  bool record_block(double block_seconds) {
    const auto now = std::chrono::steady_clock::now();
    const std::chrono::duration<double> elapsed = now - std::exchange(last_time_, now);
    const double gain = std::exchange(last_seconds_, block_seconds) - MIN_SPEED * elapsed.count();
    lead_seconds_ = std::clamp(lead_seconds_ + gain, 0.0, MAX_LEAD_SECONDS);
    return lead_seconds_ > MIN_LEAD_SECONDS;
  }

  /** Keeps a wait of our own from counting against the host. */
  void skip_wait() { last_time_ = std::chrono::steady_clock::now(); }

 private:
  /** Above 1, so that the drift of a device's clock never adds up. */
  static constexpr double MIN_SPEED = 1.5;
  /** More than a host renders ahead during playback. */
  static constexpr double MIN_LEAD_SECONDS = 0.3;
  static constexpr double MAX_LEAD_SECONDS = 1;

  std::chrono::steady_clock::time_point last_time_;
  double last_seconds_ = 0;
  double lead_seconds_ = 0;
};

}  // namespace tonekiln
