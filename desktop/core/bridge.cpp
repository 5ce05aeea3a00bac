#include "core/bridge.h"

namespace tonekiln {
namespace {

Message create_failure(const std::string& reason) { return {{{"error", reason}}}; }

Message invoke_method(const Method& method, const Message& request) try {
  return method(request);
} catch (const std::exception& error) {
  return create_failure(error.what());
}

}  // namespace

void Bridge::add_topic(const std::string& name, TopicThread thread, Topic topic) {
  Worker* worker = nullptr;
  if (thread == TopicThread::WORKER) {
    worker = workers_.emplace_back(std::make_unique<Worker>()).get();
  }
  for (auto& [method_name, method] : topic) {
    routes_.emplace(name + "." + method_name, Route{std::move(method), worker});
  }
}

void Bridge::dispatch(const std::string& name, Message request, Reply reply) {
  const auto entry = routes_.find(name);
  if (entry == routes_.end()) return reply(create_failure("There is no method " + name));
  const Route& route = entry->second;
  if (!route.worker) return reply(invoke_method(route.method, request));
  route.worker->post_task([&route, request = std::move(request), reply = std::move(reply)] {
    reply(invoke_method(route.method, request));
  });
}

}  // namespace tonekiln
