#pragma once

#include <gtk/gtk.h>

#include <mutex>

#include "core/message.h"
#include "hosting/plugin-location.h"

namespace tonekiln {

struct AudioFormat {
  double sample_rate;
  uint32_t max_frames;
};

enum class ParameterScale { LINEAR, LOGARITHMIC, INTEGER };

struct Parameter {
  std::string id;
  std::string name;
  float min;
  float max;
  float default_value;
  ParameterScale scale;
};

/** A plug-in's own interface. It is destroyed before its window and its effect. */
class EffectView {
 public:
  virtual ~EffectView() = default;
};

/** An active plug-in of any format. Methods run on the main thread unless they are marked. */
class Effect {
 public:
  explicit Effect(AudioFormat format) : format_(format) {}
  virtual ~Effect() = default;

  const std::string& get_name() const { return name_; }
  const std::string& get_vendor() const { return vendor_; }
  const std::vector<Parameter>& get_parameters() const { return parameters_; }
  /** False for instruments and analyzers, which must not be processed. */
  bool is_audio_effect() const { return !inputs_.empty() && !outputs_.empty(); }

  virtual float get_value(size_t parameter_index) const = 0;
  /** By parameter id. */
  Json get_values() const;
  /** [any thread] Constrains `value`, which takes effect in the next block. */
  void set_value(size_t parameter_index, float value);

  virtual Bytes save_state() = 0;
  virtual void restore_state(const Bytes& state) = 0;
  virtual uint32_t get_latency_frames() const = 0;

  virtual bool has_view() const = 0;
  /** Fills the empty `window`. Throws if the plug-in refuses. */
  virtual std::unique_ptr<EffectView> create_view(GtkWindow* window) = 0;

  /** [audio] Works in place. A mono plug-in gets the mean of the two channels. */
  void process(float* left, float* right, uint32_t frame_count);

 protected:
  /** A silent buffer of `max_frames` that lives as long as the effect. */
  float* allocate_channel();

  virtual void write_value(size_t parameter_index, float value) = 0;
  /** Returns false if the outputs hold nothing usable. */
  virtual bool run_block(uint32_t frame_count) = 0;

  const AudioFormat format_;
  std::string name_;
  std::string vendor_;
  std::vector<Parameter> parameters_;
  /** The main channels. Side chains stay silent. */
  std::vector<float*> inputs_;
  std::vector<float*> outputs_;
  /** The audio thread only tries it, and passes audio through while the main thread holds it. */
  std::mutex run_mutex_;

 private:
  void process_segment(float* left, float* right, uint32_t frame_count);

  std::vector<std::vector<float>> channels_;
};

/** Runs the plug-in's code in this process. Throws if it does not start. */
std::unique_ptr<Effect> create_effect(const PluginLocation& location, AudioFormat format);

/** The plug-ins at a location that `find_plugin_locations` returned. It may run their code. */
std::vector<PluginLocation> expand_location(const PluginLocation& location);

}  // namespace tonekiln
