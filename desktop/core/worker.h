#pragma once

#include <condition_variable>
#include <deque>
#include <functional>
#include <mutex>
#include <thread>

namespace tonekiln {

/** A thread that runs tasks in order. Its destructor waits for those already posted. */
class Worker {
 public:
  Worker();
  ~Worker();

  /** [any thread but audio] `task` must not throw. */
  void post_task(std::function<void()> task);

 private:
  void run_tasks();

  std::mutex mutex_;
  std::condition_variable signal_;
  /** An empty function ends the thread. */
  std::deque<std::function<void()>> tasks_;
  std::thread thread_;
};

}  // namespace tonekiln
