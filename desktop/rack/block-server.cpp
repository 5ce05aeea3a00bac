#include "rack/block-server.h"

#include <sched.h>

#include <cmath>
#include <thread>

namespace tonekiln {
namespace {

/** The DAW's thread waits for this one. Without the permission, the priority stays as it is. */
void copy_priority(pid_t thread_id) {
  sched_param parameters{};
  if (sched_getparam(thread_id, &parameters) != 0) return;
  sched_setscheduler(0, sched_getscheduler(thread_id), &parameters);
}

}  // namespace

void BlockServer::set_insert(uint32_t slot_index, const TonekilnInsert* insert) {
  inserts_.at(slot_index) = insert;
  while (is_processing_) std::this_thread::yield();
}

void BlockServer::serve_blocks() {
  pid_t caller_thread_id = 0;
  while (true) {
    block_->request.wait_until(Clock::time_point::max());
    if (caller_thread_id != block_->caller_thread_id) copy_priority(block_->caller_thread_id);
    caller_thread_id = block_->caller_thread_id;
    is_processing_ = true;
    process_block();
    is_processing_ = false;
    block_->response.post();
  }
}

void BlockServer::process_block() {
  const TonekilnInsert* insert = inserts_.at(block_->slot_index);
  if (!insert) return;
  for (uint32_t index = 0; index < block_->controls.size(); index++) {
    const float value = block_->controls[index];
    if (!std::isnan(value)) insert->set_control(insert->context, index, value);
  }
  insert->process(insert->context, block_->left, block_->right, block_->frame_count);
}

}  // namespace tonekiln
