#pragma once

#include <src/travesty/audio_processor.h>

namespace tonekiln {

/** Projects may store it, so it never changes. DPF's own ids count from 0. */
constexpr v3_param_id PROGRAM_PARAMETER_ID = 1'000'000;

/** The id under which DPF knows the host's parameter. */
v3_param_id get_dpf_parameter_id(v3_param_id id);

/** [audio] A block's `IParameterChanges`, with the MIDI among them as DPF must see it. */
class ParameterChanges {
 public:
  /** `host_changes` may be null. */
  explicit ParameterChanges(v3_param_changes** host_changes) : host_changes_(host_changes) {}

  v3_param_changes** get_interface() {
    return host_changes_ ? reinterpret_cast<v3_param_changes**>(this) : nullptr;
  }

  /** Like every VST3 object, both of these start with a pointer to their methods. */
  struct Queue {
    const v3_param_value_queue_cpp* methods;
    v3_param_value_queue** host_queue;
    v3_param_id dpf_id;
    bool is_ignored;
  };

 private:
  static int32_t count_queues(void* self);
  /** DPF reads one queue at a time, so each call reuses `queue_`. */
  static v3_param_value_queue** get_queue(void* self, int32_t index);

  static constexpr v3_param_changes_cpp METHODS{{}, {count_queues, get_queue, nullptr}};

  [[maybe_unused]] const v3_param_changes_cpp* const methods_ = &METHODS;
  v3_param_changes** const host_changes_;
  Queue queue_{};
};

}  // namespace tonekiln
