#include "core/worker.h"

namespace tonekiln {

Worker::Worker() : thread_([this] { run_tasks(); }) {}

Worker::~Worker() {
  post_task(nullptr);
  thread_.join();
}

void Worker::post_task(std::function<void()> task) {
  const std::lock_guard lock(mutex_);
  tasks_.push_back(std::move(task));
  signal_.notify_one();
}

void Worker::run_tasks() {
  while (true) {
    std::unique_lock lock(mutex_);
    signal_.wait(lock, [this] { return !tasks_.empty(); });
    const auto task = std::move(tasks_.front());
    tasks_.pop_front();
    lock.unlock();
    if (!task) return;
    task();
  }
}

}  // namespace tonekiln
