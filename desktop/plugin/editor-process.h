#pragma once

#include "plugin/child-process.h"
#include "plugin/instance.h"

namespace tonekiln {

/** A running `tonekiln-editor`, whose calls a thread relays to the instance's script. */
class EditorProcess {
 public:
  /** `instance` must outlive it. Throws if the program cannot be started. */
  EditorProcess(Instance& instance, uintptr_t window_id);
  ~EditorProcess() { process_.close_connection(); }

  bool has_exited() const { return has_exited_; }

 private:
  void relay_calls(Instance& instance);

  const ChildProcess process_;
  std::atomic<bool> has_exited_{false};
  std::jthread relay_thread_;
};

}  // namespace tonekiln
