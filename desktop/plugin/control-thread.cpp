#include "plugin/control-thread.h"

#include <cstdio>
#include <cstring>

#include "core/library.h"
#include "plugin/topics.h"

namespace tonekiln {
namespace {

using namespace std::chrono_literals;
using Clock = std::chrono::steady_clock;

/** The audio thread cannot signal without a system call, so events are polled. */
constexpr auto IDLE_POLL_INTERVAL = 15ms;
/** For a while after each command, because the client waits for acknowledgements. */
constexpr auto BUSY_POLL_INTERVAL = 1ms;
constexpr auto BUSY_DURATION = 10ms;
constexpr auto REFRESH_INTERVAL = 1s;
constexpr auto CALL_TIMEOUT = 60s;
constexpr uint32_t UNANSWERED_CALL_ID = 0;

bool has_only_meters(std::span<const uint8_t> packet) {
  struct {
    uint32_t code;
    uint32_t payload_bytes;
  } header;
  for (size_t offset = 0; offset < packet.size(); offset += sizeof(header) + header.payload_bytes) {
    std::memcpy(&header, &packet[offset], sizeof(header));
    if (header.code != TONEKILN_OUTPUT_EVENT_METERS) return false;
  }
  return true;
}

}  // namespace

ControlThread::ControlThread(std::filesystem::path script_path, HostParameters& parameters,
                             EngineProcessor& processor)
    : script_path_(std::move(script_path)), parameters_(parameters), processor_(processor) {}

Message ControlThread::call_method(std::string name, Message request) try {
  std::unique_lock lock(mutex_);
  if (has_failed_) throw std::runtime_error("The script has failed");
  if (!thread_.joinable())
    thread_ = std::jthread(std::bind_front(&ControlThread::run_script, this));
  queued_calls_.push_back({std::move(name), std::move(request), {}});
  auto reply = queued_calls_.back().reply.get_future();
  lock.unlock();
  signal_.notify_one();
  if (reply.wait_for(CALL_TIMEOUT) == std::future_status::ready) return reply.get();
  throw std::runtime_error("The call timed out");
} catch (const std::exception& error) {
  return {{{"error", error.what()}}};
}

void ControlThread::run_script(std::stop_token stop_token) try {
  Bridge bridge;
  add_topics(bridge);
  ScriptRuntime script(script_path_, bridge);
  uint32_t last_call_id = UNANSWERED_CALL_ID;
  float last_program = 0;
  auto refresh_time = Clock::now() + REFRESH_INTERVAL;
  while (!stop_token.stop_requested()) {
    std::deque<Call> calls = wait_for_calls();
    // What happened before a call must reach the script before it.
    deliver_events(script);
    const float program = parameters_.automated[TONEKILN_HOST_PARAMETER_PROGRAM].value;
    if (std::exchange(last_program, program) != program) {
      script.call_script(UNANSWERED_CALL_ID, "followHostProgram", {});
    }
    for (Call& call : calls) {
      running_calls_[++last_call_id] = std::move(call.reply);
      script.call_script(last_call_id, call.name, call.request);
    }
    if (Clock::now() > refresh_time) {
      refresh_time = Clock::now() + REFRESH_INTERVAL;
      // A trapped engine never gives the answers that these calls wait for.
      if (processor_.has_trapped()) running_calls_.clear();
      script.call_script(UNANSWERED_CALL_ID, "refresh",
                         {{{"hasTrapped", processor_.has_trapped()}}});
    }
    deliver_events(script);
  }
} catch (const std::exception& error) {
  std::fprintf(stderr, "Tonekiln: %s\n", error.what());
  const std::lock_guard lock(mutex_);
  has_failed_ = true;
  queued_calls_.clear();
  running_calls_.clear();
}

void ControlThread::add_topics(Bridge& bridge) {
  const auto directory = get_library_directory();
  bridge.add_topic("sql", TopicThread::CALLER, create_sql_topic(directory, Access::READ_ONLY));
  bridge.add_topic("files", TopicThread::CALLER, create_files_topic(directory, Access::READ_ONLY));
  bridge.add_topic("host", TopicThread::CALLER, create_host_topic(parameters_, processor_));
  bridge.add_topic("tasks", TopicThread::CALLER, create_tasks_topic());
  const auto send_commands = [this](const Message& request) -> Message {
    processor_.send_commands(request.bytes);
    busy_until_ = Clock::now() + BUSY_DURATION;
    return {};
  };
  const auto request_meters = [this](const Message& request) -> Message {
    wants_meters_ = request.fields.at("isRequested");
    return {};
  };
  bridge.add_topic("control", TopicThread::CALLER,
                   {{"sendCommands", send_commands},
                    {"requestMeters", request_meters},
                    {"finishCall", std::bind_front(&ControlThread::finish_call, this)}});
}

std::deque<ControlThread::Call> ControlThread::wait_for_calls() {
  std::unique_lock lock(mutex_);
  const auto timeout = Clock::now() < busy_until_ ? BUSY_POLL_INTERVAL : IDLE_POLL_INTERVAL;
  signal_.wait_for(lock, timeout, [this] { return !queued_calls_.empty(); });
  return std::exchange(queued_calls_, {});
}

void ControlThread::deliver_events(ScriptRuntime& script) {
  for (auto packet = processor_.receive_events(); !packet.empty();
       packet = processor_.receive_events()) {
    if (!wants_meters_ && has_only_meters(packet)) continue;
    script.call_script(UNANSWERED_CALL_ID, "receiveEvents",
                       {.bytes = {packet.begin(), packet.end()}});
  }
}

Message ControlThread::finish_call(const Message& message) {
  auto call = running_calls_.extract(message.fields.at("callId").get<uint32_t>());
  if (call) call.mapped().set_value({message.fields.at("reply"), message.bytes});
  return {};
}

}  // namespace tonekiln
