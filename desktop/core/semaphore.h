#pragma once

#include <semaphore.h>

#include <cerrno>
#include <chrono>

namespace tonekiln {

using Clock = std::chrono::steady_clock;

/** Unlike `std::counting_semaphore`, it also works in memory that two processes share. */
class Semaphore {
 public:
  Semaphore() { sem_init(&semaphore_, /*pshared=*/1, 0); }
  Semaphore(const Semaphore&) = delete;
  ~Semaphore() { sem_destroy(&semaphore_); }

  /** [any thread] Neither locks nor waits. */
  void post() { sem_post(&semaphore_); }

  /** Returns false at `deadline`. */
  bool wait_until(Clock::time_point deadline) {
    const std::chrono::nanoseconds time = deadline.time_since_epoch();
    const timespec timeout{time.count() / std::nano::den, time.count() % std::nano::den};
    while (sem_clockwait(&semaphore_, CLOCK_MONOTONIC, &timeout) != 0) {
      if (errno != EINTR) return false;
    }
    return true;
  }

 private:
  sem_t semaphore_;
};

}  // namespace tonekiln
