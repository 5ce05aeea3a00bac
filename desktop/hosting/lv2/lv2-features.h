#pragma once

#include <lv2/atom/atom.h>
#include <lv2/buf-size/buf-size.h>
#include <lv2/options/options.h>
#include <lv2/parameters/parameters.h>
#include <lv2/state/state.h>

#include "hosting/effect.h"

namespace tonekiln {

/** GLib's quarks are exactly URIDs: stable, thread-safe and never 0. */
inline LV2_URID map_uri(const char* uri) { return g_quark_from_string(uri); }

inline LV2_URID_Map urid_map{nullptr, [](void*, const char* uri) { return map_uri(uri); }};
inline LV2_URID_Unmap urid_unmap{nullptr, [](void*, LV2_URID id) { return g_quark_to_string(id); }};

/** What the host offers to a plug-in or its interface. It must outlive them. */
class Lv2Features {
 public:
  Lv2Features(AudioFormat format, std::initializer_list<LV2_Feature> extra_features)
      : sample_rate_(format.sample_rate), max_frames_(format.max_frames) {
    features_.insert(features_.end(), extra_features);
    for (const LV2_Feature& feature : features_) pointers_.push_back(&feature);
    pointers_.push_back(nullptr);
  }
  Lv2Features(const Lv2Features&) = delete;

  const LV2_Feature* const* get_array() const { return pointers_.data(); }

  bool has_feature(std::string_view uri) const {
    return std::any_of(features_.begin(), features_.end(),
                       [uri](const LV2_Feature& feature) { return feature.URI == uri; });
  }

 private:
  template <typename Value>
  static LV2_Options_Option create_option(const char* key, const char* type, const Value& value) {
    return {LV2_OPTIONS_INSTANCE, 0, map_uri(key), sizeof(value), map_uri(type), &value};
  }

  const float sample_rate_;
  const int32_t min_frames_ = 1;
  const int32_t max_frames_;
  /** An option of zeros ends the list. */
  LV2_Options_Option options_[5]{
      create_option(LV2_PARAMETERS__sampleRate, LV2_ATOM__Float, sample_rate_),
      create_option(LV2_BUF_SIZE__minBlockLength, LV2_ATOM__Int, min_frames_),
      create_option(LV2_BUF_SIZE__maxBlockLength, LV2_ATOM__Int, max_frames_),
      create_option(LV2_BUF_SIZE__nominalBlockLength, LV2_ATOM__Int, max_frames_),
      {},
  };
  std::vector<LV2_Feature> features_{
      {LV2_URID__map, &urid_map},         {LV2_URID__unmap, &urid_unmap},
      {LV2_OPTIONS__options, options_},   {LV2_BUF_SIZE__boundedBlockLength, nullptr},
      {LV2_CORE__inPlaceBroken, nullptr}, {LV2_CORE__isLive, nullptr},
      {LV2_CORE__hardRTCapable, nullptr}, {LV2_STATE__loadDefaultState, nullptr},
  };
  std::vector<const LV2_Feature*> pointers_;
};

}  // namespace tonekiln
