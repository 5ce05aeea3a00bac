#include "tonekiln-session.h"

#include <map>

#include "session.h"

namespace {

using Sessions = std::map<int32_t, std::shared_ptr<tonekiln::Session>>;

std::mutex registry_mutex;
Sessions sessions;
int32_t last_session_id = 0;

}  // namespace

int32_t tonekiln::open_session(int32_t sample_rate, bool is_live) {
  TonekilnEngine* engine = tonekiln_create_engine(static_cast<uint32_t>(sample_rate),
                                                  TONEKILN_DEFAULT_ARENA_BYTES, is_live);
  if (!engine) return 0;
  const std::lock_guard lock(registry_mutex);
  sessions[++last_session_id] = std::make_shared<Session>(engine, is_live);
  return last_session_id;
}

std::shared_ptr<tonekiln::Session> tonekiln::find_session(int32_t session_id) {
  const std::lock_guard lock(registry_mutex);
  const auto entry = sessions.find(session_id);
  return entry == sessions.end() ? nullptr : entry->second;
}

int32_t tonekiln_open_offline_session(int32_t sample_rate) {
  return tonekiln::open_session(sample_rate, false);
}

void tonekiln_close_session(int32_t session_id) {
  // This reference outlives the lock, so that joining the worker delays no other session.
  const auto session = tonekiln::find_session(session_id);
  if (!session) return;
  session->close();
  const std::lock_guard lock(registry_mutex);
  sessions.erase(session_id);
}

void tonekiln_close_all_sessions() {
  Sessions closed_sessions;
  const std::lock_guard lock(registry_mutex);
  closed_sessions.swap(sessions);
  for (const auto& entry : closed_sessions) entry.second->close();
}

void tonekiln_send_packet(int32_t session_id, const void* packet, size_t byte_length) {
  const auto session = tonekiln::find_session(session_id);
  const auto* bytes = static_cast<const uint8_t*>(packet);
  if (session) session->send_packet(tonekiln::Packet(bytes, bytes + byte_length));
}

int32_t tonekiln_wait_for_packet(int32_t session_id) {
  const auto session = tonekiln::find_session(session_id);
  return session ? static_cast<int32_t>(session->wait_for_packet()) : 0;
}

int32_t tonekiln_read_packet(int32_t session_id, void* packet, size_t byte_length) {
  const auto session = tonekiln::find_session(session_id);
  if (!session) return 0;
  return static_cast<int32_t>(session->read_packet(static_cast<uint8_t*>(packet), byte_length));
}
