#include "app/jack/jack-client.h"

#include <cerrno>
#include <stdexcept>

namespace tonekiln {
namespace {

/** After a server has stopped, JACK 2 frees its remaining clients in the next `jack_client_open`.
 */
std::atomic<int> orphaned_client_count{0};

}  // namespace

JackClient::JackClient(const char* name) {
  if (orphaned_client_count == 0) client_.reset(jack_client_open(name, JackNoStartServer, nullptr));
  if (!client_) throw std::runtime_error("No JACK server is running");
}

JackClient::~JackClient() {
  client_.reset();
  if (has_lost_server_) orphaned_client_count--;
}

std::vector<std::string> JackClient::list_ports(const char* type, unsigned long flags) const {
  const Handle<const char*, jack_free> ports(jack_get_ports(get(), nullptr, type, flags));
  std::vector<std::string> names;
  for (const char** name = ports.get(); name && *name; name++) names.emplace_back(*name);
  return names;
}

jack_port_t* JackClient::register_port(const std::string& name, const char* type,
                                       unsigned long flags) {
  jack_port_t* port = jack_port_register(get(), name.c_str(), type, flags, 0);
  if (!port) throw std::runtime_error("JACK refused the port " + name);
  return port;
}

void JackClient::connect_ports(const std::string& source, const std::string& destination) {
  const int status = jack_connect(get(), source.c_str(), destination.c_str());
  if (status == 0 || status == EEXIST) return;
  throw std::runtime_error("JACK could not connect " + source + " to " + destination);
}

void JackClient::activate(std::function<void()> on_shutdown) {
  on_shutdown_ = std::move(on_shutdown);
  jack_on_shutdown(get(), handle_shutdown, this);
  if (jack_activate(get()) != 0) throw std::runtime_error("jack_activate failed");
}

void JackClient::handle_shutdown(void* context) {
  auto& client = *static_cast<JackClient*>(context);
  if (client.has_lost_server_.exchange(true)) return;
  orphaned_client_count++;
  if (client.on_shutdown_) client.on_shutdown_();
}

}  // namespace tonekiln
