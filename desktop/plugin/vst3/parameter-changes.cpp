#include "plugin/vst3/parameter-changes.h"

namespace tonekiln {
namespace {

using Queue = ParameterChanges::Queue;

/** After its latency, DPF has 128 controllers, pressure and pitch bend for each of 16 channels. */
constexpr v3_param_id FIRST_MIDI_ID = 1;
constexpr v3_param_id MIDI_ID_COUNT = 16 * 130;
constexpr v3_param_id CHANNEL_PRESSURE_ID = FIRST_MIDI_ID + 128;
/** DPF truncates `value * 127`, which gives one too few for about half of a host's 32-bit values.
 */
constexpr double MIDI_ROUNDING_OFFSET = 0.5 / 127;
/**
 * A host that sets more parameters in one block is restoring them all, as Ardour does when it opens
 * a project. Read as MIDI, that would put every pedal at its heel, and so silence a Volume block.
 */
constexpr int32_t MAX_LIVE_QUEUE_COUNT = 128;

bool is_midi(v3_param_id id) { return id >= FIRST_MIDI_ID && id < FIRST_MIDI_ID + MIDI_ID_COUNT; }

v3_param_id get_parameter_id(void* queue) { return static_cast<Queue*>(queue)->dpf_id; }

int32_t count_points(void* self) {
  const Queue& queue = *static_cast<Queue*>(self);
  if (queue.is_ignored) return 0;
  return v3_cpp_obj(queue.host_queue)->get_point_count(queue.host_queue);
}

v3_result get_point(void* self, int32_t index, int32_t* frame, double* value) {
  v3_param_value_queue** host_queue = static_cast<Queue*>(self)->host_queue;
  const v3_result result = v3_cpp_obj(host_queue)->get_point(host_queue, index, frame, value);
  if (result == V3_OK && is_midi(get_parameter_id(self))) *value += MIDI_ROUNDING_OFFSET;
  return result;
}

constexpr v3_param_value_queue_cpp QUEUE_METHODS{
    {}, {get_parameter_id, count_points, get_point, nullptr}};

}  // namespace

v3_param_id get_dpf_parameter_id(v3_param_id id) {
  return id == PROGRAM_PARAMETER_ID ? CHANNEL_PRESSURE_ID : id;
}

int32_t ParameterChanges::count_queues(void* self) {
  v3_param_changes** host_changes = static_cast<ParameterChanges*>(self)->host_changes_;
  return v3_cpp_obj(host_changes)->get_param_count(host_changes);
}

v3_param_value_queue** ParameterChanges::get_queue(void* self, int32_t index) {
  auto& changes = *static_cast<ParameterChanges*>(self);
  auto** queue = v3_cpp_obj(changes.host_changes_)->get_param_data(changes.host_changes_, index);
  if (!queue) return nullptr;
  const v3_param_id host_id = v3_cpp_obj(queue)->get_param_id(queue);
  const v3_param_id dpf_id = get_dpf_parameter_id(host_id);
  const bool is_restored = is_midi(dpf_id) && count_queues(self) > MAX_LIVE_QUEUE_COUNT;
  changes.queue_ = {&QUEUE_METHODS, queue, dpf_id, is_restored || host_id == CHANNEL_PRESSURE_ID};
  return reinterpret_cast<v3_param_value_queue**>(&changes.queue_);
}

}  // namespace tonekiln
