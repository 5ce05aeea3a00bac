#pragma once

#include <algorithm>
#include <atomic>
#include <cstdint>
#include <vector>

namespace tonekiln {

/** A wait-free queue of non-empty byte packets, for one producer and one consumer. */
template <size_t Capacity>
class PacketQueue {
  static_assert((Capacity & (Capacity - 1)) == 0, "Offsets wrap, so Capacity is a power of two");
  static_assert(std::atomic<size_t>::is_always_lock_free);

 public:
  /** Producer only. */
  bool has_room(size_t byte_length) const {
    const size_t used_bytes = write_offset_.load(std::memory_order_relaxed) -
                              read_offset_.load(std::memory_order_acquire);
    return byte_length < Capacity && used_bytes + sizeof(Header) + byte_length <= Capacity;
  }

  /** Producer only. Returns false, and queues nothing, if there is no room. */
  bool push(const uint8_t* packet, size_t byte_length) {
    if (byte_length == 0) return true;
    if (!has_room(byte_length)) return false;
    const size_t offset = write_offset_.load(std::memory_order_relaxed);
    const auto header = static_cast<Header>(byte_length);
    write_bytes(offset, reinterpret_cast<const uint8_t*>(&header), sizeof(Header));
    write_bytes(offset + sizeof(Header), packet, byte_length);
    write_offset_.store(offset + sizeof(Header) + byte_length, std::memory_order_release);
    return true;
  }

  /** Consumer only. Returns 0 if the queue is empty or its first packet exceeds `max_bytes`. */
  size_t pop(uint8_t* packet, size_t max_bytes) {
    const size_t offset = read_offset_.load(std::memory_order_relaxed);
    if (offset == write_offset_.load(std::memory_order_acquire)) return 0;
    Header byte_length = 0;
    read_bytes(offset, reinterpret_cast<uint8_t*>(&byte_length), sizeof(Header));
    if (byte_length > max_bytes) return 0;
    read_bytes(offset + sizeof(Header), packet, byte_length);
    read_offset_.store(offset + sizeof(Header) + byte_length, std::memory_order_release);
    return byte_length;
  }

 private:
  using Header = uint32_t;

  void write_bytes(size_t offset, const uint8_t* source, size_t byte_length) {
    const size_t head_bytes = std::min(byte_length, Capacity - offset % Capacity);
    std::copy_n(source, head_bytes, bytes_.data() + offset % Capacity);
    std::copy_n(source + head_bytes, byte_length - head_bytes, bytes_.data());
  }

  void read_bytes(size_t offset, uint8_t* target, size_t byte_length) const {
    const size_t head_bytes = std::min(byte_length, Capacity - offset % Capacity);
    std::copy_n(bytes_.data() + offset % Capacity, head_bytes, target);
    std::copy_n(bytes_.data(), byte_length - head_bytes, target + head_bytes);
  }

  std::vector<uint8_t> bytes_ = std::vector<uint8_t>(Capacity);
  alignas(64) std::atomic<size_t> write_offset_{0};
  alignas(64) std::atomic<size_t> read_offset_{0};
};

}  // namespace tonekiln
