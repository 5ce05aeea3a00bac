#pragma once

#include <DistrhoPlugin.hpp>

#include "plugin/bounce-detector.h"
#include "plugin/instance.h"

namespace tonekiln {

/** Flips on every edit, because only a parameter change makes every host offer to save. */
constexpr uint32_t EDIT_MARKER_PARAMETER = AUTOMATED_PARAMETER_COUNT;

class TonekilnPlugin : public DISTRHO::Plugin {
 public:
  TonekilnPlugin();

  std::shared_ptr<Instance> get_instance() const { return instance_; }

 private:
  const char* getLabel() const override { return DISTRHO_PLUGIN_NAME; }
  const char* getDescription() const override { return "Amp modeler and multi-effects rig"; }
  const char* getMaker() const override { return DISTRHO_PLUGIN_BRAND; }
  const char* getLicense() const override { return "Proprietary"; }
  uint32_t getVersion() const override { return d_version(TONEKILN_VERSION_NUMBERS); }
  int64_t getUniqueId() const override { return d_cconst('T', 'k', 'l', 'n'); }

  void initAudioPort(bool is_input, uint32_t index, DISTRHO::AudioPort& port) override;
  void initParameter(uint32_t index, DISTRHO::Parameter& parameter) override;
  void initState(uint32_t index, DISTRHO::State& state) override;

  /** [any thread] */
  float getParameterValue(uint32_t index) const override;
  /** [any thread] */
  void setParameterValue(uint32_t index, float value) override;

  /** [any thread but audio] */
  DISTRHO::String getState(const char* key) const override;
  /** [any thread but audio] Returns once the new state is ready to play. */
  void setState(const char* key, const char* value) override;

  /** Blocks only if the rate has changed, since VST3 hosts repeat the call on the audio thread. */
  void activate() override;

  /** [audio] */
  void run(const float** inputs, float** outputs, uint32_t frame_count,
           const DISTRHO::MidiEvent* events, uint32_t event_count) override;
  std::span<const TimedMidi> select_midi(std::span<const DISTRHO::MidiEvent> events);
  void wait_until_loaded();

  const std::shared_ptr<Instance> instance_;
  const bool is_vst3_;
  uint32_t active_sample_rate_ = 0;

  /** What the host gets if the script cannot answer, so that saving never loses a preset. */
  mutable std::string last_state_;
  mutable std::mutex state_mutex_;

  /** The audio thread's own. */
  std::array<TimedMidi, MAX_MIDI_EVENTS> midi_{};
  BounceDetector bounce_detector_;
  float last_program_ = 0;
  bool may_be_loading_ = false;
};

}  // namespace tonekiln
