#include "plugin/rack-process.h"

#include <cmath>

#include "core/message-socket.h"

namespace tonekiln {
namespace {

/** A rack that takes longer for one block counts as hung. A crash ends the wait at once. */
constexpr auto BLOCK_TIMEOUT = std::chrono::seconds(2);

FileDescriptor create_shared_memory() {
  FileDescriptor memory(check_system_call(memfd_create("rack", MFD_CLOEXEC), "memfd_create"));
  check_system_call(ftruncate(memory.get(), sizeof(SharedBlock)), "ftruncate");
  new (map_shared_block(memory).get()) SharedBlock();
  return memory;
}

}  // namespace

RackProcess::RackProcess(Instance& instance)
    : instance_(instance),
      memory_(create_shared_memory()),
      block_(map_shared_block(memory_)),
      process_({instance.resource_directory / "tonekiln-rack"}, &memory_) {
  const auto process_slot = [](void* context, float* left, float* right, uint32_t frame_count) {
    auto& slot = *static_cast<RemoteSlot*>(context);
    slot.rack->process_block(slot, left, right, frame_count);
  };
  const auto set_control = [](void* slot, uint32_t control_index, float value) {
    static_cast<RemoteSlot*>(slot)->controls[control_index] = value;
  };
  for (uint32_t index = 0; index < slots_.size(); index++) {
    slots_[index] = {this, index, {}, {process_slot, &slots_[index], set_control}};
    slots_[index].controls.fill(NAN);
  }
  receiver_ = std::jthread(std::bind_front(&RackProcess::receive_messages, this));
}

RackProcess::~RackProcess() {
  receiver_.request_stop();
  process_.close_connection();
}

void RackProcess::send_call(const Message& call) const {
  send_message(process_.get_socket(), call);
}

void RackProcess::process_block(RemoteSlot& slot, float* left, float* right, uint32_t frame_count) {
  if (has_failed_) return;
  block_->caller_thread_id = gettid();
  block_->slot_index = slot.index;
  block_->frame_count = frame_count;
  block_->controls = slot.controls;
  slot.controls.fill(NAN);
  std::copy_n(left, frame_count, block_->left);
  std::copy_n(right, frame_count, block_->right);
  block_->request.post();
  if (!block_->response.wait_until(Clock::now() + BLOCK_TIMEOUT)) {
    has_failed_ = true;
    process_.close_connection();
  }
  if (has_failed_) return;
  std::copy_n(block_->left, frame_count, left);
  std::copy_n(block_->right, frame_count, right);
}

void RackProcess::receive_messages(std::stop_token stop_token) try {
  while (true) {
    Message message = receive_message(process_.get_socket());
    if (message.fields.contains("callId")) {
      instance_.control.queue_call("receiveRackReply", std::move(message));
    } else {
      const RemoteSlot& slot = slots_.at(message.fields.at("slotIndex"));
      const bool has_insert = message.fields.at("hasInsert");
      instance_.inserts.set_insert(slot.index, has_insert ? &slot.insert : nullptr);
    }
  }
} catch (const std::exception&) {
  has_failed_ = true;
  block_->response.post();
  for (const RemoteSlot& slot : slots_) instance_.inserts.set_insert(slot.index, nullptr);
  if (!stop_token.stop_requested()) instance_.control.queue_call("handleRackExit");
}

}  // namespace tonekiln
