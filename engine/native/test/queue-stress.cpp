// Sends packets of every size through a small queue, and prints how many arrived intact.

#include <cstdio>
#include <numeric>
#include <thread>

#include "packet-queue.h"

namespace {

constexpr uint32_t PACKET_COUNT = 20000;
constexpr size_t MAX_PACKET_BYTES = 509;

std::vector<uint8_t> create_packet(uint32_t index) {
  std::vector<uint8_t> packet(1 + index % MAX_PACKET_BYTES);
  std::iota(packet.begin(), packet.end(), static_cast<uint8_t>(index));
  return packet;
}

}  // namespace

int main() {
  tonekiln::PacketQueue<16384> queue;
  std::thread producer([&] {
    for (uint32_t index = 0; index < PACKET_COUNT; index++) {
      const auto packet = create_packet(index);
      while (!queue.push(packet.data(), packet.size())) std::this_thread::yield();
    }
  });
  uint32_t intact_count = 0;
  for (uint32_t index = 0; index < PACKET_COUNT; index++) {
    uint8_t packet[MAX_PACKET_BYTES];
    size_t byte_length;
    while ((byte_length = queue.pop(packet, sizeof(packet))) == 0) std::this_thread::yield();
    if (std::vector(packet, packet + byte_length) == create_packet(index)) intact_count++;
  }
  producer.join();
  std::printf("%u of %u", intact_count, PACKET_COUNT);
}
