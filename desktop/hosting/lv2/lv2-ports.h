#pragma once

#include <lv2/atom/atom.h>

#include <deque>

#include "hosting/lv2/lv2-features.h"
#include "hosting/lv2/lv2-world.h"
#include "packet-queue.h"

namespace tonekiln {

struct ControlPort {
  ControlPort(uint32_t index, float value) : index(index), shared_value(value), value(value) {}

  const uint32_t index;
  std::atomic<float> shared_value;
  /** What the plug-in is connected to. Only the audio thread touches it. */
  float value;
};

/** Carries messages between a plug-in and its interface, in one direction. */
class AtomPort {
 public:
  static constexpr size_t QUEUE_BYTES = 256 * 1024;

  AtomPort(uint32_t index, bool is_input, size_t min_bytes);

  LV2_Atom_Sequence* get_sequence() {
    return reinterpret_cast<LV2_Atom_Sequence*>(sequence_.data());
  }
  /** [audio] */
  void begin_block();
  /** [audio] */
  void end_block();

  const uint32_t index;
  const bool is_input;
  /** Each packet is one atom. What does not fit is dropped. */
  PacketQueue<QUEUE_BYTES> queue;

 private:
  const LV2_URID empty_type_;
  Bytes sequence_;
};

/** Every port of a plug-in that is not audio. The lists keep their elements' addresses. */
struct Lv2Ports {
  /** [audio] */
  void begin_block();
  /** [audio] */
  void end_block();

  /** In the order of the effect's parameters. */
  std::deque<ControlPort> control_inputs;
  std::deque<ControlPort> control_outputs;
  std::deque<AtomPort> atoms;
};

/** Reads what a plug-in's description says of one port. */
class PortDescription {
 public:
  PortDescription(const Lv2World& world, const LilvPlugin* plugin, uint32_t index)
      : world_(world), plugin_(plugin), port_(lilv_plugin_get_port_by_index(plugin, index)) {}

  bool has_type(const char* uri) const;
  bool has_property(const char* uri) const;
  size_t get_min_bytes() const;
  Parameter get_parameter(double sample_rate) const;

 private:
  ParameterScale get_scale() const;

  const Lv2World& world_;
  const LilvPlugin* const plugin_;
  const LilvPort* const port_;
};

}  // namespace tonekiln
