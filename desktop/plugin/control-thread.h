#pragma once

#include <future>

#include "core/bridge.h"
#include "core/semaphore.h"
#include "plugin/script-runtime.h"

namespace tonekiln {

struct Instance;

/**
 * Runs an instance's script, and sleeps until there is a call, an engine event or a timer for it.
 * The first call starts the thread, so a host's scan costs nothing.
 */
class ControlThread {
 public:
  explicit ControlThread(Instance& instance) : instance_(instance) {}

  /**
   * [any other thread] Calls a method of runtime/main.ts and waits for it. A failure or a timeout
   * gives the reply `{"error": reason}`.
   */
  Message call_method(std::string name, Message request = {});
  /** [any other thread] Like `call_method`, but returns at once. */
  std::future<Message> queue_call(std::string name, Message request = {});

 private:
  struct Call {
    std::string name;
    Message request;
    std::promise<Message> reply;
  };

  void run_script(std::stop_token stop_token);
  void add_topics(Bridge& bridge);
  Topic create_control_topic();
  std::deque<Call> wait_for_work();
  void deliver_changes(ScriptRuntime& script);
  void run_timers(ScriptRuntime& script);

  Instance& instance_;

  /** The control thread's own. */
  std::map<uint32_t, std::promise<Message>> running_calls_;
  std::multimap<Clock::time_point, uint32_t> timer_ids_;
  float last_program_ = 0;
  bool wants_meters_ = false;

  /** Guards the members from here to `thread_`. */
  std::mutex mutex_;
  std::deque<Call> queued_calls_;
  bool has_started_ = false;
  bool has_failed_ = false;

  std::jthread thread_;
};

}  // namespace tonekiln
