#pragma once

#include <clap/ext/params.h>

#include <atomic>
#include <deque>

#include "hosting/effect.h"

namespace tonekiln {

/** A plug-in's writable parameters. New values reach it as the events of the next block. */
class ClapParameters {
 public:
  /** Call it once. The result's order gives the indices that the other methods take. */
  std::vector<Parameter> read_parameters(const clap_plugin_t* plugin);

  float get_value(size_t index) const;
  /** [any thread] */
  void queue_value(size_t index, float value) { entries_[index].pending_value = value; }
  /** [audio] The result is valid until the next call. */
  clap_input_events_t take_events();

 private:
  struct Entry {
    clap_id id;
    void* cookie;
    std::atomic<float> pending_value{NAN};
  };

  const clap_plugin_t* plugin_ = nullptr;
  const clap_plugin_params_t* extension_ = nullptr;
  std::deque<Entry> entries_;
  std::vector<clap_event_param_value_t> events_;
};

}  // namespace tonekiln
