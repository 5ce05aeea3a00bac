#pragma once

#include <atomic>
#include <condition_variable>
#include <deque>
#include <memory>
#include <mutex>
#include <thread>

#include "message.h"
#include "tonekiln-engine.h"

namespace tonekiln {

class Session {
 public:
  /** Takes ownership of `engine`. */
  Session(TonekilnEngine* engine, bool is_live);
  ~Session();

  TonekilnEngine* get_engine() const { return engine_; }
  /** Lock-free. A final state stays. */
  void set_state(int32_t state);
  int32_t get_state() const { return state_; }

  void send_packet(Packet packet);
  size_t wait_for_packet();
  size_t read_packet(uint8_t* packet, size_t byte_length);
  void close();

 private:
  void run_worker();
  bool wait_for_work(std::deque<Packet>& commands);
  void run_live_step(std::deque<Packet>& commands);
  void run_offline_step(std::deque<Packet>& commands);
  void flush_commands();
  bool collect_events();
  void report_state();
  void push_event(Packet packet);
  bool has_event_room();

  TonekilnEngine* const engine_;
  const bool is_live_;
  std::atomic<int32_t> state_{TONEKILN_SESSION_STATE_RUNNING};
  std::atomic<bool> is_closed_{false};

  int32_t reported_state_ = TONEKILN_SESSION_STATE_RUNNING;
  Packet event_buffer_ = Packet(TONEKILN_MAX_PACKET_BYTES);

  /** Guards the members from here to `worker_`. */
  std::mutex mutex_;
  std::condition_variable command_signal_;
  std::condition_variable event_signal_;
  std::deque<Packet> commands_;
  std::deque<Packet> events_;
  size_t event_bytes_ = 0;

  std::thread worker_;
};

/** Returns the new session's id, or 0. */
int32_t open_session(int32_t sample_rate, bool is_live);
/** Returns null for an id that is not open. */
std::shared_ptr<Session> find_session(int32_t session_id);

}  // namespace tonekiln
