#include "session.h"

#include <algorithm>
#include <chrono>
#include <iterator>

#include "offline-render.h"

namespace tonekiln {
namespace {

/** The audio thread cannot signal without a system call, so a live session polls. */
constexpr auto RUNNING_POLL_INTERVAL = std::chrono::milliseconds(3);
constexpr auto IDLE_POLL_INTERVAL = std::chrono::milliseconds(50);
/** Over a minute of loop recording at 96 kHz, for as long as JavaScript does not read. */
constexpr size_t MAX_BUFFERED_EVENT_BYTES = 64 * 1024 * 1024;

}  // namespace

Session::Session(TonekilnEngine* engine, bool is_live)
    : engine_(engine), is_live_(is_live), worker_([this] { run_worker(); }) {}

Session::~Session() {
  close();
  worker_.join();
  tonekiln_destroy_engine(engine_);
}

void Session::set_state(int32_t state) {
  int32_t current = state_;
  while (current < TONEKILN_SESSION_STATE_DISCONNECTED) {
    if (state_.compare_exchange_weak(current, state)) return;
  }
}

void Session::send_packet(Packet packet) {
  const std::lock_guard lock(mutex_);
  commands_.push_back(std::move(packet));
  command_signal_.notify_one();
}

size_t Session::wait_for_packet() {
  std::unique_lock lock(mutex_);
  event_signal_.wait(lock, [this] { return is_closed_ || !events_.empty(); });
  return is_closed_ ? 0 : events_.front().size();
}

size_t Session::read_packet(uint8_t* packet, size_t byte_length) {
  const std::lock_guard lock(mutex_);
  if (!events_.empty() && events_.front().size() == byte_length) {
    std::copy_n(events_.front().data(), byte_length, packet);
    events_.pop_front();
    event_bytes_ -= byte_length;
  }
  return events_.empty() ? 0 : events_.front().size();
}

void Session::close() {
  const std::lock_guard lock(mutex_);
  is_closed_ = true;
  command_signal_.notify_all();
  event_signal_.notify_all();
}

void Session::run_worker() {
  std::deque<Packet> commands;
  while (wait_for_work(commands)) {
    if (is_live_) {
      run_live_step(commands);
    } else {
      run_offline_step(commands);
    }
    report_state();
  }
}

/** Appends the packets that have been sent to `commands`. Returns false once closed. */
bool Session::wait_for_work(std::deque<Packet>& commands) {
  std::unique_lock lock(mutex_);
  const auto has_work = [this] { return is_closed_ || !commands_.empty(); };
  if (is_live_) {
    const bool is_running = state_ == TONEKILN_SESSION_STATE_RUNNING;
    const auto timeout = is_running ? RUNNING_POLL_INTERVAL : IDLE_POLL_INTERVAL;
    command_signal_.wait_for(lock, timeout, has_work);
  } else {
    command_signal_.wait(lock, has_work);
  }
  std::move(commands_.begin(), commands_.end(), std::back_inserter(commands));
  commands_.clear();
  return !is_closed_;
}

/** Packets for which the engine's queue has no room stay in `commands` for the next step. */
void Session::run_live_step(std::deque<Packet>& commands) {
  for (; !commands.empty(); commands.pop_front()) {
    const Packet& packet = commands.front();
    if (packet.size() > TONEKILN_MAX_PACKET_BYTES) continue;
    if (!tonekiln_send_commands(engine_, packet.data(), packet.size())) break;
  }
  if (state_ != TONEKILN_SESSION_STATE_RUNNING) flush_commands();
  collect_events();
}

void Session::run_offline_step(std::deque<Packet>& commands) {
  for (; !commands.empty() && !is_closed_; commands.pop_front()) {
    const Packet& packet = commands.front();
    if (is_render_command(packet)) {
      Packet rendered = render_offline(engine_, packet, [this] {
        collect_events();
        return !is_closed_;
      });
      push_event(std::move(rendered));
    } else {
      tonekiln_send_commands(engine_, packet.data(), packet.size());
      flush_commands();
    }
  }
}

void Session::flush_commands() {
  do {
    tonekiln_flush_commands(engine_);
  } while (collect_events());
}

/** Returns whether there were any. */
bool Session::collect_events() {
  bool has_collected = false;
  while (has_event_room()) {
    const size_t byte_length = tonekiln_receive_events(engine_, event_buffer_.data());
    if (byte_length == 0) break;
    push_event(Packet(event_buffer_.data(), event_buffer_.data() + byte_length));
    has_collected = true;
  }
  return has_collected;
}

void Session::report_state() {
  if (tonekiln_get_trap(engine_)) set_state(TONEKILN_SESSION_STATE_CRASHED);
  const int32_t state = state_;
  if (state == reported_state_) return;
  reported_state_ = state;
  push_event(encode_message(TONEKILN_SESSION_EVENT_STATE_CHANGED, &state, sizeof(state)));
}

void Session::push_event(Packet packet) {
  const std::lock_guard lock(mutex_);
  event_bytes_ += packet.size();
  events_.push_back(std::move(packet));
  event_signal_.notify_all();
}

/** An offline instance produces events only on request, so it needs no limit. */
bool Session::has_event_room() {
  const std::lock_guard lock(mutex_);
  return !is_live_ || event_bytes_ < MAX_BUFFERED_EVENT_BYTES;
}

}  // namespace tonekiln
