#include "plugin/dpf/tonekiln-plugin.h"

#include <DistrhoPluginUtils.hpp>

#include "plugin/vst3/programs.h"

namespace tonekiln {
namespace {

using namespace DISTRHO;

std::filesystem::path find_resource_directory() {
  return std::filesystem::path(getBinaryFilename()).parent_path() / "resources";
}

float get_maximum(uint32_t index) {
  if (index == TONEKILN_HOST_PARAMETER_SCENE) return TONEKILN_SCENE_COUNT;
  return index == TONEKILN_HOST_PARAMETER_PROGRAM ? PROGRAM_COUNT : 1;
}

void describe_parameter(Parameter& parameter, const char* name, const char* symbol,
                        uint32_t hints) {
  parameter.name = name;
  parameter.symbol = symbol;
  parameter.hints = hints;
}

}  // namespace

TonekilnPlugin::TonekilnPlugin()
    : Plugin(EDIT_MARKER_PARAMETER + 1, /*programCount=*/0, /*stateCount=*/1),
      instance_(std::make_shared<Instance>(find_resource_directory())),
      is_vst3_(std::string_view(getPluginFormatName()) == "VST3") {}

void TonekilnPlugin::initAudioPort(bool is_input, uint32_t index, AudioPort& port) {
  port.groupId = kPortGroupStereo;
  Plugin::initAudioPort(is_input, index, port);
}

void TonekilnPlugin::initParameter(uint32_t index, Parameter& parameter) {
  constexpr uint32_t STEPPED = kParameterIsAutomatable | kParameterIsInteger;
  parameter.ranges = {0, 0, get_maximum(index)};
  if (index == TONEKILN_HOST_PARAMETER_SCENE) {
    describe_parameter(parameter, "Scene", "scene", STEPPED);
  } else if (index == TONEKILN_HOST_PARAMETER_PROGRAM) {
    describe_parameter(parameter, "Preset", "preset", STEPPED);
  } else if (index == EDIT_MARKER_PARAMETER) {
    describe_parameter(parameter, "Edited", "edited", kParameterIsBoolean);
  } else {
    const String number(index - TONEKILN_HOST_PARAMETER_FIRST_MACRO + 1);
    describe_parameter(parameter, "Macro " + number, "macro" + number, kParameterIsAutomatable);
  }
}

void TonekilnPlugin::initState(uint32_t, State& state) {
  state.key = "state";
  state.label = "State";
  state.hints = kStateIsOnlyForDSP;
}

float TonekilnPlugin::getParameterValue(uint32_t index) const {
  if (index == EDIT_MARKER_PARAMETER) return instance_->parameters.edit_marker;
  return instance_->parameters.automated[index].value;
}

void TonekilnPlugin::setParameterValue(uint32_t index, float value) {
  if (index == EDIT_MARKER_PARAMETER) return instance_->parameters.edit_marker.store(value);
  if (!std::isfinite(value)) return;
  // DPF passes on the values of a stored state unchecked.
  instance_->parameters.automated[index].set_from_host(std::clamp(value, 0.0f, get_maximum(index)));
  if (index == TONEKILN_HOST_PARAMETER_PROGRAM) instance_->control_signal.post();
}

String TonekilnPlugin::getState(const char*) const {
  const std::lock_guard lock(state_mutex_);
  last_state_ = instance_->control.call_method("getState").fields.value("text", last_state_);
  return String(last_state_.c_str());
}

void TonekilnPlugin::setState(const char*, const char* value) {
  const std::lock_guard lock(state_mutex_);
  last_state_ = value;
  instance_->control.call_method("setState", {{{"text", last_state_}}});
}

void TonekilnPlugin::activate() {
  const auto sample_rate = static_cast<uint32_t>(std::lround(getSampleRate()));
  if (std::exchange(active_sample_rate_, sample_rate) != sample_rate) {
    instance_->control.call_method("startEngine", {{{"sampleRate", sample_rate}}});
  }
  instance_->processor.restart_stream();
  setLatency(instance_->processor.get_latency_frames());
}

void TonekilnPlugin::run(const float** inputs, float** outputs, uint32_t frame_count,
                         const MidiEvent* events, uint32_t event_count) {
  const float program = getParameterValue(TONEKILN_HOST_PARAMETER_PROGRAM);
  if (std::exchange(last_program_, program) != program) may_be_loading_ = true;
  const bool is_offline = bounce_detector_.record_block(frame_count / getSampleRate());
  if (is_offline && may_be_loading_) wait_until_loaded();
  const auto midi = select_midi({events, event_count});
  const auto& position = getTimePosition().bbt;
  instance_->parameters.beats_per_minute = position.valid ? position.beatsPerMinute : 0;
  instance_->processor.process({inputs, outputs, frame_count, midi, is_offline});
  setLatency(instance_->processor.get_latency_frames());
  if (!midi.empty()) may_be_loading_ = true;
}

/** The block is split at each message, so those that the engine ignores are left out. */
std::span<const TimedMidi> TonekilnPlugin::select_midi(std::span<const MidiEvent> events) {
  size_t count = 0;
  for (const MidiEvent& event : events) {
    if (event.size > MidiEvent::kDataSize || count == midi_.size()) continue;
    const bool is_vst3_program = is_vst3_ && event.data[0] == VST3_PROGRAM_STATUS;
    const uint8_t status = is_vst3_program ? TONEKILN_MIDI_STATUS_PROGRAM_CHANGE : event.data[0];
    const std::array bytes{status, event.data[1], event.data[2]};
    const uint8_t kind = status & 0xf0;
    // The lengths are fixed, because CLAP pads every message to three bytes.
    if (kind == TONEKILN_MIDI_STATUS_CONTROL_CHANGE) midi_[count++] = {event.frame, bytes, 3};
    if (kind == TONEKILN_MIDI_STATUS_PROGRAM_CHANGE) midi_[count++] = {event.frame, bytes, 2};
  }
  return {midi_.data(), count};
}

void TonekilnPlugin::wait_until_loaded() {
  may_be_loading_ = false;
  instance_->processor.mark_paused();
  instance_->control.call_method("waitUntilLoaded");
  bounce_detector_.skip_wait();
}

}  // namespace tonekiln

DISTRHO::Plugin* DISTRHO::createPlugin() { return new tonekiln::TonekilnPlugin(); }
