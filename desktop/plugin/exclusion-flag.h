#pragma once

#include <atomic>
#include <chrono>
#include <thread>

namespace tonekiln {

/** For `std::unique_lock`. Unlike a mutex's, its `try_lock` and `unlock` never enter the kernel. */
class ExclusionFlag {
 public:
  bool try_lock() { return !is_set_.exchange(true, std::memory_order_acquire); }
  void unlock() { is_set_.store(false, std::memory_order_release); }

  void lock() {
    while (!try_lock()) std::this_thread::sleep_for(RETRY_INTERVAL);
  }

 private:
  static constexpr std::chrono::microseconds RETRY_INTERVAL{100};

  std::atomic<bool> is_set_{false};
};

}  // namespace tonekiln
