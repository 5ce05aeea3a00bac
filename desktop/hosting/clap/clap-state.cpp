#include "hosting/clap/clap-state.h"

#include <clap/ext/state.h>

#include "hosting/clap/clap-host.h"

namespace tonekiln {
namespace {

int64_t write_state_bytes(const clap_ostream_t* stream, const void* buffer, uint64_t byte_length) {
  Bytes& state = *static_cast<Bytes*>(stream->ctx);
  const auto* bytes = static_cast<const uint8_t*>(buffer);
  state.insert(state.end(), bytes, bytes + byte_length);
  return byte_length;
}

int64_t read_state_bytes(const clap_istream_t* stream, void* buffer, uint64_t max_bytes) {
  auto& unread = *static_cast<std::span<const uint8_t>*>(stream->ctx);
  const size_t byte_length = std::min<size_t>(max_bytes, unread.size());
  std::copy_n(unread.begin(), byte_length, static_cast<uint8_t*>(buffer));
  unread = unread.subspan(byte_length);
  return byte_length;
}

Bytes save_values(const Effect& effect) {
  const std::string text = effect.get_values().dump();
  return {text.begin(), text.end()};
}

void restore_values(Effect& effect, const Bytes& state) {
  const Json values = Json::parse(state);
  for (size_t index = 0; index < effect.get_parameters().size(); index++) {
    const Parameter& parameter = effect.get_parameters()[index];
    effect.set_value(index, values.value(parameter.id, parameter.default_value));
  }
}

}  // namespace

Bytes save_clap_state(const Effect& effect, const clap_plugin_t* plugin) {
  const auto* extension = find_extension<clap_plugin_state_t>(plugin, CLAP_EXT_STATE);
  if (!extension) return save_values(effect);
  Bytes state;
  const clap_ostream_t stream{&state, write_state_bytes};
  if (!extension->save(plugin, &stream)) {
    throw std::runtime_error(effect.get_name() + " could not save its state");
  }
  return state;
}

void restore_clap_state(Effect& effect, const clap_plugin_t* plugin, const Bytes& state) {
  const auto* extension = find_extension<clap_plugin_state_t>(plugin, CLAP_EXT_STATE);
  if (!extension) return restore_values(effect, state);
  std::span<const uint8_t> unread(state);
  const clap_istream_t stream{&unread, read_state_bytes};
  if (!extension->load(plugin, &stream)) {
    throw std::runtime_error(effect.get_name() + " refused the stored state");
  }
}

}  // namespace tonekiln
