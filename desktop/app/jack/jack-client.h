#pragma once

#include <jack/jack.h>

#include <atomic>
#include <functional>
#include <string>
#include <vector>

#include "core/handle.h"

namespace tonekiln {

/** A connection to a running JACK server. No callback runs once its destructor has returned. */
class JackClient {
 public:
  /** Throws if there is no server. It never starts one. */
  explicit JackClient(const char* name);
  ~JackClient();

  jack_client_t* get() const { return client_.get(); }
  bool has_lost_server() const { return has_lost_server_; }

  std::vector<std::string> list_ports(const char* type, unsigned long flags) const;
  jack_port_t* register_port(const std::string& name, const char* type, unsigned long flags);
  void connect_ports(const std::string& source, const std::string& destination);

  /** `on_shutdown` runs on one of JACK's threads if the server stops. */
  void activate(std::function<void()> on_shutdown = nullptr);

 private:
  static void handle_shutdown(void* context);

  std::function<void()> on_shutdown_;
  std::atomic<bool> has_lost_server_{false};
  Handle<jack_client_t, jack_client_close> client_;
};

}  // namespace tonekiln
