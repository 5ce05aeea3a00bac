#pragma once

#include <clap/entry.h>
#include <clap/plugin.h>

#include <string>
#include <vector>

namespace tonekiln {

union ClapEvent {
  clap_event_header_t header;
  clap_event_midi_t midi;
  clap_event_param_value_t parameter;
};

/** The part of a DAW that the tests need: state, MIDI, automation and tempo. */
class ClapInstance {
 public:
  explicit ClapInstance(const std::string& path);
  ClapInstance(const ClapInstance&) = delete;
  ~ClapInstance();

  void activate(double sample_rate);
  std::string save_state() const;
  void load_state(std::string_view state) const;
  uint32_t get_latency_frames() const;
  /** Works in place. `tempo` is 0 for a host that has none. */
  void process(float** channels, uint32_t frame_count, std::vector<ClapEvent>& events,
               double tempo) const;

 private:
  template <typename Extension>
  const Extension& get_extension(const char* id) const {
    return *static_cast<const Extension*>(plugin_->get_extension(plugin_, id));
  }

  const clap_plugin_t* plugin_;
  bool is_active_ = false;
};

}  // namespace tonekiln
