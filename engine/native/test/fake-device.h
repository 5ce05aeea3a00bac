#pragma once

#include <atomic>
#include <functional>
#include <thread>
#include <vector>

#include "tonekiln-stream.h"

/** Does to a stream what a phone's audio and MIDI drivers do. */
class FakeDevice {
 public:
  explicit FakeDevice(TonekilnStreamFormat format);
  ~FakeDevice();

  TonekilnStream* get_stream() const { return stream_; }
  std::vector<float> run_callback(const std::vector<float>& input, uint32_t frame_count);
  /** The nanoseconds for all of `input`, counting each block at its fastest pass. */
  int32_t time_callbacks(const std::vector<float>& input, int32_t pass_count);
  void attach_inverter(uint32_t insert_index);

  /** Runs callbacks, MIDI input and insert changes on a thread each. */
  void start_threads(bool should_allocate);
  /** Returns how many allocations and frees the callback made. Only sanitizers count them. */
  int32_t stop_threads();

 private:
  void repeat_on_thread(std::function<void()> step);

  const TonekilnStreamFormat format_;
  TonekilnStream* const stream_;
  std::atomic<bool> is_running_{false};
  std::vector<std::thread> threads_;
};

/** The next block or command of any instance traps. */
void inject_trap();
