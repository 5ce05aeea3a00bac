#include "hosting/lv2/lv2-ports.h"

#include <lv2/atom/util.h>
#include <lv2/port-props/port-props.h>
#include <lv2/resize-port/resize-port.h>

namespace tonekiln {
namespace {

constexpr size_t DEFAULT_SEQUENCE_BYTES = 32 * 1024;

float get_node_number(const Lv2Node& node, float fallback) {
  return node ? lilv_node_as_float(node.get()) : fallback;
}

}  // namespace

AtomPort::AtomPort(uint32_t index, bool is_input, size_t min_bytes)
    : index(index),
      is_input(is_input),
      empty_type_(map_uri(is_input ? LV2_ATOM__Sequence : LV2_ATOM__Chunk)),
      sequence_(lv2_atom_pad_size(std::max(min_bytes, DEFAULT_SEQUENCE_BYTES))) {}

void AtomPort::begin_block() {
  LV2_Atom_Sequence* sequence = get_sequence();
  // An output's size tells the plug-in how much room it has.
  const uint32_t capacity = sequence_.size() - sizeof(LV2_Atom);
  *sequence = {{is_input ? uint32_t{sizeof(LV2_Atom_Sequence_Body)} : capacity, empty_type_}, {}};
  while (is_input && sequence->atom.size + sizeof(LV2_Atom_Event) <= capacity) {
    LV2_Atom_Event* event = lv2_atom_sequence_end(&sequence->body, sequence->atom.size);
    const size_t free_bytes = capacity - sequence->atom.size - sizeof(event->time);
    const size_t byte_length = queue.pop(reinterpret_cast<uint8_t*>(&event->body), free_bytes);
    if (byte_length == 0) return;
    event->time.frames = 0;
    sequence->atom.size += lv2_atom_pad_size(sizeof(event->time) + byte_length);
  }
}

void AtomPort::end_block() {
  LV2_Atom_Sequence* sequence = get_sequence();
  if (is_input || sequence->atom.type == empty_type_) return;
  LV2_ATOM_SEQUENCE_FOREACH(sequence, event) {
    queue.push(reinterpret_cast<const uint8_t*>(&event->body), lv2_atom_total_size(&event->body));
  }
}

void Lv2Ports::begin_block() {
  for (ControlPort& port : control_inputs) port.value = port.shared_value;
  for (AtomPort& port : atoms) port.begin_block();
}

void Lv2Ports::end_block() {
  for (ControlPort& port : control_outputs) port.shared_value = port.value;
  for (AtomPort& port : atoms) port.end_block();
}

bool PortDescription::has_type(const char* uri) const {
  return lilv_port_is_a(plugin_, port_, world_.create_uri(uri).get());
}

bool PortDescription::has_property(const char* uri) const {
  return lilv_port_has_property(plugin_, port_, world_.create_uri(uri).get());
}

size_t PortDescription::get_min_bytes() const {
  const Lv2Node property = world_.create_uri(LV2_RESIZE_PORT__minimumSize);
  return get_node_number(Lv2Node(lilv_port_get(plugin_, port_, property.get())), 0);
}

Parameter PortDescription::get_parameter(double sample_rate) const {
  LilvNode *default_value, *min, *max;
  lilv_port_get_range(plugin_, port_, &default_value, &min, &max);
  const float bound_factor = has_property(LV2_CORE__sampleRate) ? sample_rate : 1;
  const float min_value = get_node_number(Lv2Node(min), 0) * bound_factor;
  return {.id = lilv_node_as_string(lilv_port_get_symbol(plugin_, port_)),
          .name = get_node_text(Lv2Node(lilv_port_get_name(plugin_, port_))),
          .min = min_value,
          .max = get_node_number(Lv2Node(max), 1) * bound_factor,
          .default_value = get_node_number(Lv2Node(default_value), min_value),
          .scale = get_scale()};
}

ParameterScale PortDescription::get_scale() const {
  if (has_property(LV2_CORE__integer) || has_property(LV2_CORE__toggled)) {
    return ParameterScale::INTEGER;
  }
  return has_property(LV2_PORT_PROPS__logarithmic) ? ParameterScale::LOGARITHMIC
                                                   : ParameterScale::LINEAR;
}

}  // namespace tonekiln
