#include "hosting/effect.h"

#include <cmath>

#include "hosting/clap/clap-effect.h"
#include "hosting/clap/clap-library.h"
#include "hosting/lv2/lv2-effect.h"

namespace tonekiln {

Json Effect::get_values() const {
  Json values = Json::object();
  for (size_t index = 0; index < parameters_.size(); index++) {
    values[parameters_[index].id] = get_value(index);
  }
  return values;
}

void Effect::set_value(size_t parameter_index, float value) {
  const Parameter& parameter = parameters_[parameter_index];
  if (parameter.scale == ParameterScale::INTEGER) value = std::round(value);
  write_value(parameter_index, std::fmin(std::fmax(value, parameter.min), parameter.max));
}

void Effect::process(float* left, float* right, uint32_t frame_count) {
  const std::unique_lock lock(run_mutex_, std::try_to_lock);
  if (!lock) return;
  for (uint32_t offset = 0; offset < frame_count; offset += format_.max_frames) {
    process_segment(left + offset, right + offset,
                    std::min(frame_count - offset, format_.max_frames));
  }
}

float* Effect::allocate_channel() { return channels_.emplace_back(format_.max_frames).data(); }

void Effect::process_segment(float* left, float* right, uint32_t frame_count) {
  if (inputs_.size() == 1) {
    for (uint32_t frame = 0; frame < frame_count; frame++) {
      inputs_[0][frame] = (left[frame] + right[frame]) / 2;
    }
  } else {
    std::copy_n(left, frame_count, inputs_[0]);
    std::copy_n(right, frame_count, inputs_[1]);
  }
  if (!run_block(frame_count)) return;
  std::copy_n(outputs_[0], frame_count, left);
  std::copy_n(outputs_[outputs_.size() == 1 ? 0 : 1], frame_count, right);
}

std::unique_ptr<Effect> create_effect(const PluginLocation& location, AudioFormat format) {
  if (location.format == LV2_FORMAT) return std::make_unique<Lv2Effect>(location, format);
  return std::make_unique<ClapEffect>(location, format);
}

std::vector<PluginLocation> expand_location(const PluginLocation& location) {
  return location.format == LV2_FORMAT ? std::vector{location} : list_clap_plugins(location.path);
}

}  // namespace tonekiln
