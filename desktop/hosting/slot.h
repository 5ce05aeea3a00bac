#pragma once

#include <atomic>

#include "core/handle.h"
#include "hosting/effect.h"
#include "tonekiln-insert.h"

namespace tonekiln {

/** One effect in the audio stream, with its controls and its window. */
class Slot {
 public:
  /** Returns once the previous insert is no longer in use. */
  using SetInsert = std::function<void(const TonekilnInsert*)>;

  Slot(std::unique_ptr<Effect> effect, SetInsert set_insert);
  ~Slot();

  Effect& get_effect() const { return *effect_; }
  /** Ignores an unknown id, which a preset made with another version of the plug-in can hold. */
  void set_parameter(const std::string& parameter_id, float value);
  /** `parameter_ids` holds a string or null for each control that is in use. */
  void assign_controls(const Json& parameter_ids);

  bool has_window() const;
  bool is_window_open() const { return window_ != nullptr; }
  void show_window();
  void close_window();

 private:
  static constexpr int NO_PARAMETER = -1;

  static void process_audio(void* slot, float* left, float* right, uint32_t frame_count);
  static void set_control(void* slot, uint32_t control_index, float value);
  static gboolean handle_close_request(Slot* slot);
  int find_parameter_index(const Json& parameter_id) const;

  const std::unique_ptr<Effect> effect_;
  const SetInsert set_insert_;
  const TonekilnInsert insert_{process_audio, this, set_control};
  std::atomic<int> parameter_indices_[TONEKILN_PLUGIN_CONTROL_COUNT];
  Handle<GtkWidget, gtk_widget_destroy> window_;
  std::unique_ptr<EffectView> view_;
};

}  // namespace tonekiln
