// Serves the C interface to driver.ts. Requests arrive on standard input and are answered on
// descriptor 3. A blocking wait runs on its own thread and prints its result.

#include <cstdio>
#include <cstring>
#include <future>
#include <map>
#include <memory>
#include <string>

#include "fake-device.h"
#include "tonekiln-crc32.h"
#include "tonekiln-pcm.h"
#include "tonekiln-session.h"

namespace {

constexpr int RESPONSE_DESCRIPTOR = 3;

struct RequestHeader {
  char name[24];
  int32_t arguments[4];
  uint32_t payload_bytes;
};

/** A handler reads the request's payload and may replace it with the response's. */
using Payload = std::vector<uint8_t>;
using Arguments = const int32_t*;

std::unique_ptr<FakeDevice> device;
std::map<int32_t, std::future<void>> waits;

std::vector<float> read_samples(const Payload& payload) {
  const auto* samples = reinterpret_cast<const float*>(payload.data());
  return {samples, samples + payload.size() / sizeof(float)};
}

void start_wait(int32_t session_id) {
  waits[session_id] = std::async(std::launch::async, [session_id] {
    std::printf("%d %d\n", session_id, tonekiln_wait_for_packet(session_id));
    std::fflush(stdout);
  });
}

int32_t open_stream(Arguments arguments) {
  TonekilnStreamFormat format;
  std::memcpy(&format, arguments, sizeof(format));
  device = std::make_unique<FakeDevice>(format);
  return device->get_stream() ? tonekiln_get_session_id(device->get_stream()) : 0;
}

void run_callback(int32_t frame_count, Payload& payload) {
  const auto output = device->run_callback(read_samples(payload), frame_count);
  const auto* bytes = reinterpret_cast<const uint8_t*>(output.data());
  payload.assign(bytes, bytes + output.size() * sizeof(float));
}

// clang-format off
int32_t handle_request(const std::string& name, Arguments arguments, Payload& payload) {
  const int32_t first = arguments[0];
  uint8_t* bytes = payload.data();
  const size_t length = payload.size();
  const auto* words = reinterpret_cast<const uint32_t*>(bytes);
  const TonekilnPcmFormat pcm_format{first, arguments[1], arguments[2] != 0};

  if (name == "openOfflineSession") return tonekiln_open_offline_session(first);
  if (name == "readPacket") return tonekiln_read_packet(first, bytes, length);
  if (name == "openStream") return open_stream(arguments);
  if (name == "timeCallbacks") return device->time_callbacks(read_samples(payload), first);
  if (name == "stopThreads") return device->stop_threads();
  if (name == "appendPcm") return tonekiln_append_pcm("pcm", bytes, length, pcm_format);
  if (name == "computeCrc32") return tonekiln_compute_crc32(bytes, length, first);

  if (name == "closeSession") tonekiln_close_session(first);
  else if (name == "sendPacket") tonekiln_send_packet(first, bytes, length);
  else if (name == "waitForPacket") start_wait(first);
  else if (name == "closeStream") device.reset();
  else if (name == "setState") tonekiln_set_stream_state(device->get_stream(), first);
  else if (name == "runCallback") run_callback(first, payload);
  else if (name == "attachInverter") device->attach_inverter(first);
  else if (name == "startThreads") device->start_threads(first != 0);
  else if (name == "forwardMidiBytes") tonekiln_forward_midi_bytes(first, 0, bytes, length);
  else if (name == "forwardMidiWords") tonekiln_forward_midi_words(first, 0, words, length / 4);
  else if (name == "injectTrap") inject_trap();
  else std::abort();
  return 0;
}
// clang-format on

}  // namespace

int main() {
  std::FILE* responses = fdopen(RESPONSE_DESCRIPTOR, "wb");
  RequestHeader request;
  while (std::fread(&request, sizeof(request), 1, stdin) == 1) {
    Payload payload(request.payload_bytes);
    if (!payload.empty() && std::fread(payload.data(), payload.size(), 1, stdin) != 1) break;
    const int32_t result = handle_request(request.name, request.arguments, payload);
    const int32_t response[] = {result, static_cast<int32_t>(payload.size())};
    std::fwrite(response, sizeof(response), 1, responses);
    if (!payload.empty()) std::fwrite(payload.data(), payload.size(), 1, responses);
    std::fflush(responses);
  }
  device.reset();
  tonekiln_close_all_sessions();
  waits.clear();
}
