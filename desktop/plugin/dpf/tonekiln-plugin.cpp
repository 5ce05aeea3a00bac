#include "plugin/dpf/tonekiln-plugin.h"

#include <DistrhoPluginUtils.hpp>

namespace tonekiln {
namespace {

using namespace DISTRHO;

constexpr float PROGRAM_COUNT = 128;

std::filesystem::path find_resource_directory() {
  return std::filesystem::path(getBinaryFilename()).parent_path() / "resources";
}

void describe_parameter(Parameter& parameter, const char* name, const char* symbol, uint32_t hints,
                        ParameterRanges ranges) {
  parameter.name = name;
  parameter.symbol = symbol;
  parameter.hints = hints;
  parameter.ranges = ranges;
}

}  // namespace

TonekilnPlugin::TonekilnPlugin()
    : Plugin(EDIT_MARKER_PARAMETER + 1, /*programCount=*/0, /*stateCount=*/1),
      instance_(std::make_shared<Instance>(find_resource_directory())) {}

void TonekilnPlugin::initAudioPort(bool is_input, uint32_t index, AudioPort& port) {
  port.groupId = kPortGroupStereo;
  Plugin::initAudioPort(is_input, index, port);
}

void TonekilnPlugin::initParameter(uint32_t index, Parameter& parameter) {
  constexpr uint32_t STEPPED = kParameterIsAutomatable | kParameterIsInteger;
  if (index == TONEKILN_HOST_PARAMETER_SCENE) {
    describe_parameter(parameter, "Scene", "scene", STEPPED, {0, 0, TONEKILN_SCENE_COUNT});
  } else if (index == TONEKILN_HOST_PARAMETER_PROGRAM) {
    describe_parameter(parameter, "Preset", "preset", STEPPED, {0, 0, PROGRAM_COUNT});
  } else if (index == EDIT_MARKER_PARAMETER) {
    describe_parameter(parameter, "Edited", "edited", kParameterIsBoolean, {0, 0, 1});
  } else {
    const String number(index - TONEKILN_HOST_PARAMETER_FIRST_MACRO + 1);
    describe_parameter(parameter, "Macro " + number, "macro" + number, kParameterIsAutomatable,
                       {0, 0, 1});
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
  if (std::isfinite(value)) instance_->parameters.automated[index].set_from_host(value);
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
  wait_during_bounce(frame_count);
  const auto midi = select_midi({events, event_count});
  const auto& position = getTimePosition().bbt;
  const float beats_per_minute = position.valid ? position.beatsPerMinute : 0;
  instance_->processor.process({inputs, outputs, frame_count, midi, beats_per_minute});
  setLatency(instance_->processor.get_latency_frames());
  if (!midi.empty()) may_be_loading_ = true;
}

/** The block is split at each message, so those that the engine ignores are left out. */
std::span<const TimedMidi> TonekilnPlugin::select_midi(std::span<const MidiEvent> events) {
  size_t count = 0;
  for (const MidiEvent& event : events) {
    if (event.size > MidiEvent::kDataSize || count == midi_.size()) continue;
    const uint8_t status = event.data[0] & 0xf0;
    // The lengths are fixed, because CLAP pads every message to three bytes.
    if (status == TONEKILN_MIDI_STATUS_CONTROL_CHANGE)
      midi_[count++] = {event.frame, {event.data, 3}};
    if (status == TONEKILN_MIDI_STATUS_PROGRAM_CHANGE)
      midi_[count++] = {event.frame, {event.data, 2}};
  }
  return {midi_.data(), count};
}

void TonekilnPlugin::wait_during_bounce(uint32_t frame_count) {
  const float program = getParameterValue(TONEKILN_HOST_PARAMETER_PROGRAM);
  if (std::exchange(last_program_, program) != program) may_be_loading_ = true;
  if (!bounce_detector_.record_block(frame_count / getSampleRate()) || !may_be_loading_) return;
  may_be_loading_ = false;
  instance_->processor.mark_paused();
  instance_->control.call_method("waitUntilLoaded");
  bounce_detector_.skip_wait();
}

}  // namespace tonekiln

DISTRHO::Plugin* DISTRHO::createPlugin() { return new tonekiln::TonekilnPlugin(); }
