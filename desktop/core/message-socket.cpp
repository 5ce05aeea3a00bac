#include "core/message-socket.h"

#include <sys/socket.h>

namespace tonekiln {
namespace {

/** Above the largest library file. */
constexpr uint32_t MAX_FRAME_BYTES = 128 * 1024 * 1024;

template <typename Transfer>
void transfer_bytes(Transfer transfer, const FileDescriptor& socket, void* data, size_t length) {
  for (size_t offset = 0; offset < length;) {
    void* remainder = static_cast<uint8_t*>(data) + offset;
    const ssize_t byte_count = transfer(socket.get(), remainder, length - offset, MSG_NOSIGNAL);
    if (byte_count < 0 && errno == EINTR) continue;
    if (byte_count <= 0) throw std::runtime_error("The socket is closed");
    offset += byte_count;
  }
}

}  // namespace

void send_message(const FileDescriptor& socket, const Message& message) {
  Bytes frame = encode_frame(message);
  auto frame_length = static_cast<uint32_t>(frame.size());
  transfer_bytes(send, socket, &frame_length, sizeof(frame_length));
  transfer_bytes(send, socket, frame.data(), frame.size());
}

Message receive_message(const FileDescriptor& socket) {
  uint32_t frame_length = 0;
  transfer_bytes(recv, socket, &frame_length, sizeof(frame_length));
  if (frame_length > MAX_FRAME_BYTES) throw std::length_error("frame_length is over the limit");
  Bytes frame(frame_length);
  transfer_bytes(recv, socket, frame.data(), frame.size());
  return decode_frame(frame);
}

}  // namespace tonekiln
