#pragma once

#include "plugin/child-process.h"
#include "plugin/instance.h"

namespace tonekiln {

/** A running `tonekiln-rack`. Each of its filled slots is an insert of the instance. */
class RackProcess {
 public:
  /** `instance` must outlive it. Throws if the program cannot be started. */
  explicit RackProcess(Instance& instance);
  ~RackProcess();

  /** [control] The script gets `receiveRackReply` with the answer, or `handleRackExit`. */
  void send_call(const Message& call) const;

 private:
  struct RemoteSlot {
    RackProcess* rack;
    uint32_t index;
    ControlChanges controls;
    TonekilnInsert insert;
  };

  /** [audio] Waits for the rack, as for a plug-in in this process. */
  void process_block(RemoteSlot& slot, float* left, float* right, uint32_t frame_count);
  void receive_messages(std::stop_token stop_token);

  Instance& instance_;
  const FileDescriptor memory_;
  const SharedBlockMapping block_;
  const ChildProcess process_;
  std::array<RemoteSlot, TONEKILN_INSERT_COUNT> slots_;
  std::atomic<bool> has_failed_{false};
  std::jthread receiver_;
};

}  // namespace tonekiln
