#include "hosting/lv2/lv2-worker.h"

namespace tonekiln {

void Lv2Worker::start_thread(LilvInstance* instance) {
  handle_ = lilv_instance_get_handle(instance);
  callbacks_ = static_cast<const LV2_Worker_Interface*>(
      lilv_instance_get_extension_data(instance, LV2_WORKER__interface));
  if (callbacks_) thread_ = std::thread(&Lv2Worker::run_requests, this);
}

void Lv2Worker::stop_thread() {
  is_stopping_ = true;
  signal_.release();
  if (thread_.joinable()) thread_.join();
}

void Lv2Worker::deliver_responses() {
  if (!callbacks_) return;
  while (const size_t byte_length = responses_.pop(response_.data(), response_.size())) {
    callbacks_->work_response(handle_, byte_length, response_.data());
  }
  if (callbacks_->end_run) callbacks_->end_run(handle_);
}

LV2_Worker_Status Lv2Worker::queue_request(void* context, uint32_t byte_length, const void* bytes) {
  Lv2Worker& worker = *static_cast<Lv2Worker*>(context);
  if (!worker.requests_.push(static_cast<const uint8_t*>(bytes), byte_length)) {
    return LV2_WORKER_ERR_NO_SPACE;
  }
  worker.signal_.release();
  return LV2_WORKER_SUCCESS;
}

LV2_Worker_Status Lv2Worker::queue_response(void* context, uint32_t byte_length,
                                            const void* bytes) {
  Lv2Worker& worker = *static_cast<Lv2Worker*>(context);
  const bool is_queued = worker.responses_.push(static_cast<const uint8_t*>(bytes), byte_length);
  return is_queued ? LV2_WORKER_SUCCESS : LV2_WORKER_ERR_NO_SPACE;
}

void Lv2Worker::run_requests() {
  std::vector<uint8_t> request(QUEUE_BYTES);
  for (signal_.acquire(); !is_stopping_; signal_.acquire()) {
    const size_t byte_length = requests_.pop(request.data(), request.size());
    const std::lock_guard lock(work_mutex_);
    callbacks_->work(handle_, queue_response, this, byte_length, request.data());
  }
}

}  // namespace tonekiln
