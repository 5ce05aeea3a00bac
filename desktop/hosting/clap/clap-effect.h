#pragma once

#include "core/handle.h"
#include "hosting/clap/clap-host.h"
#include "hosting/clap/clap-parameters.h"

namespace tonekiln {

class ClapEffect : public Effect {
 public:
  ClapEffect(const PluginLocation& location, AudioFormat format);
  ~ClapEffect() override { deactivate_plugin(); }

  float get_value(size_t parameter_index) const override {
    return values_.get_value(parameter_index);
  }
  Bytes save_state() override;
  void restore_state(const Bytes& state) override;
  uint32_t get_latency_frames() const override;
  bool has_view() const override;
  std::unique_ptr<EffectView> create_view(GtkWindow* window) override;

 private:
  struct AudioPorts {
    /** The first port is the main one. */
    std::vector<std::vector<float*>> channels;
    std::vector<clap_audio_buffer_t> buffers;
  };

  static void destroy_plugin(const clap_plugin_t* plugin) { plugin->destroy(plugin); }

  void write_value(size_t parameter_index, float value) override {
    values_.queue_value(parameter_index, value);
  }
  bool run_block(uint32_t frame_count) override;
  AudioPorts create_ports(bool is_input);
  void activate_plugin();
  void deactivate_plugin();
  void answer_requests();

  ClapHost host_;
  Handle<const clap_plugin_t, destroy_plugin> plugin_;
  ClapParameters values_;
  AudioPorts input_ports_;
  AudioPorts output_ports_;
  bool is_active_ = false;
  bool is_processing_ = false;
  int64_t processed_frames_ = 0;
  const MainLoopTimer request_timer_;
};

}  // namespace tonekiln
