#pragma once

#include <glib.h>

#include <functional>

namespace tonekiln {

/** Repeats a callback on the main thread until it is destroyed, which the callback may do. */
class MainLoopTimer {
 public:
  using Callback = std::function<void()>;

  MainLoopTimer(unsigned interval_milliseconds, Callback callback)
      : source_id_(g_timeout_add_full(G_PRIORITY_DEFAULT, interval_milliseconds, run_callback,
                                      new Callback(std::move(callback)), delete_callback)) {}
  MainLoopTimer(const MainLoopTimer&) = delete;
  ~MainLoopTimer() { g_source_remove(source_id_); }

 private:
  static gboolean run_callback(gpointer callback) {
    (*static_cast<Callback*>(callback))();
    return G_SOURCE_CONTINUE;
  }

  static void delete_callback(gpointer callback) { delete static_cast<Callback*>(callback); }

  const guint source_id_;
};

}  // namespace tonekiln
