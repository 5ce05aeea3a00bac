#include "plugin/control-thread.h"

#include <cstdio>
#include <cstring>

#include "core/library.h"
#include "plugin/topics.h"

namespace tonekiln {
namespace {

constexpr auto CALL_TIMEOUT = std::chrono::seconds(60);
constexpr uint32_t UNANSWERED_CALL_ID = 0;

Bytes select_events(std::span<const uint8_t> packet, bool includes_meters) {
  struct {
    uint32_t code;
    uint32_t payload_bytes;
  } header;
  Bytes events;
  while (!packet.empty()) {
    std::memcpy(&header, packet.data(), sizeof(header));
    const auto event = packet.first(sizeof(header) + header.payload_bytes);
    packet = packet.subspan(event.size());
    if (header.code == TONEKILN_OUTPUT_EVENT_METERS && !includes_meters) continue;
    events.insert(events.end(), event.begin(), event.end());
  }
  return events;
}

}  // namespace

Message ControlThread::call_method(std::string name, Message request) try {
  auto reply = queue_call(std::move(name), std::move(request));
  if (reply.wait_for(CALL_TIMEOUT) == std::future_status::ready) return reply.get();
  return {{{"error", "The call timed out"}}};
} catch (const std::exception& error) {
  return {{{"error", std::string("The script has failed: ") + error.what()}}};
}

std::future<Message> ControlThread::queue_call(std::string name, Message request) {
  Call call{std::move(name), std::move(request), {}};
  auto reply = call.reply.get_future();
  const std::lock_guard lock(mutex_);
  if (!has_started_) thread_ = std::jthread(std::bind_front(&ControlThread::run_script, this));
  has_started_ = true;
  if (!has_failed_) queued_calls_.push_back(std::move(call));
  instance_.control_signal.post();
  return reply;
}

void ControlThread::run_script(std::stop_token stop_token) try {
  const std::stop_callback wake_on_stop(stop_token, [this] { instance_.control_signal.post(); });
  Bridge bridge;
  add_topics(bridge);
  ScriptRuntime script(instance_.resource_directory / "runtime.js", bridge);
  uint32_t last_call_id = UNANSWERED_CALL_ID;
  while (!stop_token.stop_requested()) {
    std::deque<Call> calls = wait_for_work();
    // What happened before a call must reach the script before it.
    deliver_changes(script);
    for (Call& call : calls) {
      running_calls_[++last_call_id] = std::move(call.reply);
      script.call_script(last_call_id, call.name, call.request);
    }
    run_timers(script);
    deliver_changes(script);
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
  bridge.add_topic("host", TopicThread::CALLER,
                   create_host_topic(instance_.parameters, instance_.processor));
  bridge.add_topic("rack", TopicThread::CALLER, create_rack_topic(instance_));
  bridge.add_topic("tasks", TopicThread::CALLER, create_tasks_topic());
  bridge.add_topic("control", TopicThread::CALLER, create_control_topic());
}

Topic ControlThread::create_control_topic() {
  Topic topic;
  topic["sendCommands"] = [this](const Message& request) -> Message {
    instance_.processor.send_commands(request.bytes);
    return {};
  };
  topic["requestMeters"] = [this](const Message& request) -> Message {
    wants_meters_ = request.fields.at("isRequested");
    return {};
  };
  topic["startTimer"] = [this](const Message& request) -> Message {
    const std::chrono::milliseconds delay(request.fields.at("delayMs").get<int>());
    timer_ids_.emplace(Clock::now() + delay, request.fields.at("timerId"));
    return {};
  };
  topic["finishCall"] = [this](const Message& request) -> Message {
    auto call = running_calls_.extract(request.fields.at("callId").get<uint32_t>());
    if (call) call.mapped().set_value({request.fields.at("reply"), request.bytes});
    return {};
  };
  return topic;
}

std::deque<ControlThread::Call> ControlThread::wait_for_work() {
  const auto timer_time = timer_ids_.empty() ? Clock::time_point::max() : timer_ids_.begin()->first;
  instance_.control_signal.wait_until(std::min(timer_time, instance_.processor.get_flush_time()));
  const std::lock_guard lock(mutex_);
  return std::exchange(queued_calls_, {});
}

/** Returns with all of the script's commands queued for the engine. */
void ControlThread::deliver_changes(ScriptRuntime& script) {
  EngineProcessor& processor = instance_.processor;
  const float program = instance_.parameters.automated[TONEKILN_HOST_PARAMETER_PROGRAM].value;
  if (std::exchange(last_program_, program) != program) {
    script.call_script(UNANSWERED_CALL_ID, "followHostProgram", {});
  }
  if (processor.take_trap()) {
    // A trapped engine never gives the answers that these calls wait for.
    running_calls_.clear();
    script.call_script(UNANSWERED_CALL_ID, "restartEngine", {});
  }
  for (auto packet = processor.receive_events(); !packet.empty();
       packet = processor.receive_events()) {
    const Message events{.bytes = select_events(packet, wants_meters_)};
    if (!events.bytes.empty()) script.call_script(UNANSWERED_CALL_ID, "receiveEvents", events);
  }
}

void ControlThread::run_timers(ScriptRuntime& script) {
  const auto now = Clock::now();
  while (!timer_ids_.empty() && timer_ids_.begin()->first <= now) {
    const uint32_t timer_id = timer_ids_.extract(timer_ids_.begin()).mapped();
    script.call_script(UNANSWERED_CALL_ID, "runTimer", {{{"timerId", timer_id}}});
  }
}

}  // namespace tonekiln
