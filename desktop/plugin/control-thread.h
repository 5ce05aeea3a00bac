#pragma once

#include <filesystem>
#include <future>

#include "core/bridge.h"
#include "plugin/engine-processor.h"
#include "plugin/script-runtime.h"

namespace tonekiln {

/**
 * Runs an instance's script, and feeds it calls, engine events and a timer. The first call starts
 * the thread, so a host's scan costs nothing.
 */
class ControlThread {
 public:
  ControlThread(std::filesystem::path script_path, HostParameters& parameters,
                EngineProcessor& processor);

  /**
   * [any other thread] Calls a method of runtime/main.ts and waits for it. A failure or a timeout
   * gives the reply `{"error": reason}`.
   */
  Message call_method(std::string name, Message request = {});

 private:
  struct Call {
    std::string name;
    Message request;
    std::promise<Message> reply;
  };

  void run_script(std::stop_token stop_token);
  void add_topics(Bridge& bridge);
  std::deque<Call> wait_for_calls();
  void deliver_events(ScriptRuntime& script);
  Message finish_call(const Message& message);

  const std::filesystem::path script_path_;
  HostParameters& parameters_;
  EngineProcessor& processor_;

  /** The control thread's own. */
  std::map<uint32_t, std::promise<Message>> running_calls_;
  std::chrono::steady_clock::time_point busy_until_;
  bool wants_meters_ = false;

  /** Guards the members from here to `thread_`. */
  std::mutex mutex_;
  std::condition_variable signal_;
  std::deque<Call> queued_calls_;
  bool has_failed_ = false;

  std::jthread thread_;
};

}  // namespace tonekiln
