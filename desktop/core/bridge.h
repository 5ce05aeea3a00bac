#pragma once

#include <functional>
#include <map>
#include <memory>
#include <string>

#include "core/message.h"
#include "core/worker.h"

namespace tonekiln {

/** An exception becomes the reply `{"error": what()}`. */
using Method = std::function<Message(const Message& request)>;

/** The methods of one subject, by name. They never run concurrently. */
using Topic = std::map<std::string, Method>;

enum class TopicThread {
  /** The thread that calls `dispatch`: GTK's for a view. For work that is quick or needs it. */
  CALLER,
  /** A thread of the topic's own, which may block. */
  WORKER,
};

/** Everything that TypeScript can ask of native code. One thread makes all calls. */
class Bridge {
 public:
  using Reply = std::function<void(Message)>;

  void add_topic(const std::string& name, TopicThread thread, Topic topic);

  /** `name` is `topic.method`. Calls `reply` once, on the topic's thread. */
  void dispatch(const std::string& name, Message request, Reply reply);

 private:
  struct Route {
    Method method;
    Worker* worker;
  };

  std::map<std::string, Route> routes_;
  /** Declared last, so that the threads end before their methods are destroyed. */
  std::vector<std::unique_ptr<Worker>> workers_;
};

/** Makes a `Method` of a member function, and keeps `object` alive. */
template <typename Object, typename Member>
Method bind_method(std::shared_ptr<Object> object, Member member) {
  return [object, member](const Message& request) { return std::invoke(member, object, request); };
}

}  // namespace tonekiln
