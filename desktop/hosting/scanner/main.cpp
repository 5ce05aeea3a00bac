// Usage: tonekiln-scanner FORMAT PATH IDENTIFIER
// Starts, runs and destroys each plug-in at that location, and prints the effects as a JSON array.

#include <fcntl.h>
#include <unistd.h>

#include <cstdio>

#include "hosting/effect.h"
#include "hosting/nested-hosting.h"

namespace tonekiln {
namespace {

constexpr unsigned TIMEOUT_SECONDS = 30;
constexpr AudioFormat SCAN_FORMAT{48000, 256};

Json describe_effects(const PluginLocation& file_location) {
  Json effects = Json::array();
  for (const PluginLocation& location : expand_location(file_location)) {
    const std::unique_ptr<Effect> effect = create_effect(location, SCAN_FORMAT);
    if (!effect->is_audio_effect()) continue;
    std::vector<float> left(SCAN_FORMAT.max_frames), right(SCAN_FORMAT.max_frames);
    effect->process(left.data(), right.data(), SCAN_FORMAT.max_frames);
    effects.push_back({{"identifier", location.identifier},
                       {"name", effect->get_name()},
                       {"vendor", effect->get_vendor()}});
  }
  return effects;
}

}  // namespace
}  // namespace tonekiln

int main(int argument_count, char** arguments) try {
  using namespace tonekiln;
  if (argument_count != 4) throw std::invalid_argument("Expected FORMAT, PATH and IDENTIFIER");
  alarm(TIMEOUT_SECONDS);
  forbid_nested_hosting();
  // Plug-ins print to standard output too.
  const int result_descriptor = fcntl(STDOUT_FILENO, F_DUPFD_CLOEXEC, 0);
  dup2(STDERR_FILENO, STDOUT_FILENO);
  const Json effects = describe_effects({arguments[1], arguments[2], arguments[3]});
  dprintf(result_descriptor, "%s\n",
          effects.dump(-1, ' ', false, Json::error_handler_t::replace).c_str());
  return EXIT_SUCCESS;
} catch (const std::exception& error) {
  std::fprintf(stderr, "%s\n", error.what());
  return EXIT_FAILURE;
}
