#include "offline-render.h"

#include <algorithm>

#include "planar-buffer.h"

namespace tonekiln {
namespace {

struct RenderRequest {
  MessageHeader header;
  uint32_t frame_count;
  uint32_t input_count;
  uint32_t output_count;
  uint32_t block_size;
};

RenderRequest read_request(const Packet& packet) {
  RenderRequest request{};
  if (packet.size() >= sizeof(request)) std::memcpy(&request, packet.data(), sizeof(request));
  return request;
}

bool is_valid(const RenderRequest& request, size_t sample_bytes) {
  return request.frame_count <= TONEKILN_MAX_RENDER_FRAMES && request.block_size > 0 &&
         std::max(request.input_count, request.output_count) <= PlanarBuffer::MAX_CHANNELS &&
         sample_bytes == request.input_count * request.frame_count * sizeof(float);
}

}  // namespace

bool is_render_command(const Packet& packet) {
  return read_request(packet).header.code == TONEKILN_SESSION_COMMAND_RENDER;
}

Packet render_offline(TonekilnEngine* engine, const Packet& command,
                      const std::function<bool()>& finish_block) {
  const RenderRequest request = read_request(command);
  const size_t sample_bytes = command.size() - sizeof(request);
  const Packet failure = encode_message(TONEKILN_SESSION_EVENT_RENDERED, nullptr, 0);
  if (!is_valid(request, sample_bytes)) return failure;

  PlanarBuffer inputs(request.input_count, request.frame_count);
  PlanarBuffer outputs(request.output_count, request.frame_count);
  std::copy_n(command.data() + sizeof(request), sample_bytes, inputs.get_bytes());
  for (uint32_t offset = 0; offset < request.frame_count; offset += request.block_size) {
    TonekilnBlock block{};
    block.frame_count = std::min(request.block_size, request.frame_count - offset);
    block.input_count = request.input_count;
    block.output_count = request.output_count;
    block.inputs = inputs.get_channels(offset);
    block.outputs = outputs.get_channels(offset);
    if (!tonekiln_process(engine, &block) || !finish_block()) return failure;
  }
  return encode_message(TONEKILN_SESSION_EVENT_RENDERED, outputs.get_bytes(),
                        outputs.get_byte_length());
}

}  // namespace tonekiln
