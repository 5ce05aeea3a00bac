#pragma once

#include <lilv/lilv.h>
#include <lv2/worker/worker.h>

#include <mutex>
#include <semaphore>
#include <thread>

#include "packet-queue.h"

namespace tonekiln {

/** Does a plug-in's slow work, such as loading a file, away from the audio thread. */
class Lv2Worker {
 public:
  LV2_Feature get_feature() { return {LV2_WORKER__schedule, &schedule_}; }

  /** Does nothing for a plug-in without a worker. `stop_thread` must precede its destruction. */
  void start_thread(LilvInstance* instance);
  void stop_thread();

  /** No work runs while the result is held. */
  std::unique_lock<std::mutex> pause_work() { return std::unique_lock(work_mutex_); }

  /** [audio] Call it after each block. */
  void deliver_responses();

 private:
  static constexpr size_t QUEUE_BYTES = 64 * 1024;

  static LV2_Worker_Status queue_request(void* worker, uint32_t byte_length, const void* bytes);
  static LV2_Worker_Status queue_response(void* worker, uint32_t byte_length, const void* bytes);
  void run_requests();

  LV2_Worker_Schedule schedule_{this, queue_request};
  const LV2_Worker_Interface* callbacks_ = nullptr;
  LV2_Handle handle_ = nullptr;
  PacketQueue<QUEUE_BYTES> requests_;
  PacketQueue<QUEUE_BYTES> responses_;
  std::vector<uint8_t> response_ = std::vector<uint8_t>(QUEUE_BYTES);
  std::counting_semaphore<> signal_{0};
  std::atomic<bool> is_stopping_{false};
  std::mutex work_mutex_;
  std::thread thread_;
};

}  // namespace tonekiln
