#pragma once

#include "hosting/lv2/lv2-ports.h"
#include "hosting/lv2/lv2-worker.h"

namespace tonekiln {

class Lv2Effect final : public Effect {
 public:
  Lv2Effect(const PluginLocation& location, AudioFormat format);
  ~Lv2Effect() override;

  float get_value(size_t parameter_index) const override {
    return ports_.control_inputs[parameter_index].shared_value;
  }
  Bytes save_state() override;
  void restore_state(const Bytes& state) override;
  uint32_t get_latency_frames() const override;
  bool has_view() const override;
  std::unique_ptr<EffectView> create_view(GtkWindow* window) override;

 private:
  static const void* save_port(const char* symbol, void* effect, uint32_t* size, uint32_t* type);
  static void restore_port(const char* symbol, void* effect, const void* value, uint32_t size,
                           uint32_t type);

  void write_value(size_t parameter_index, float value) override {
    ports_.control_inputs[parameter_index].shared_value = value;
  }
  bool run_block(uint32_t frame_count) override;
  void* create_port_buffer(uint32_t index);
  ControlPort* find_control_input(std::string_view symbol);
  void apply_state(const LilvState* state);

  const Lv2World world_;
  const LilvPlugin* const plugin_;
  Lv2Ports ports_;
  Lv2Worker worker_;
  const Lv2Features features_;
  Handle<LilvInstance, lilv_instance_free> instance_;
  /** Where `save_port` leaves its result. */
  float saved_value_ = 0;
};

}  // namespace tonekiln
