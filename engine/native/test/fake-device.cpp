#include "fake-device.h"

#include <algorithm>
#include <chrono>
#include <cstdlib>
#include <numeric>

#include "dsp.h"

namespace {

constexpr auto STEP_INTERVAL = std::chrono::microseconds(200);
constexpr uint8_t VOLUME_CONTROLLER = 11;

thread_local volatile bool is_in_callback = false;
std::atomic<int32_t> allocation_count{0};
std::atomic<bool> should_trap{false};
std::atomic<float> inverter_offset{0};

void invert_samples(void*, float* left, float* right, uint32_t frame_count) {
  const auto invert = [](float sample) { return inverter_offset - sample; };
  std::transform(left, left + frame_count, left, invert);
  std::transform(right, right + frame_count, right, invert);
}

void set_inverter_control(void*, uint32_t control_index, float value) {
  if (control_index == 0) inverter_offset = value;
}

constexpr TonekilnInsert INVERTER{invert_samples, nullptr, set_inverter_control};

void allocate_and_free() {
  void* volatile allocation = std::malloc(1);
  std::free(allocation);
}

}  // namespace

extern "C" {

// A sanitizer's allocator calls these two hooks.
void __sanitizer_malloc_hook(const volatile void*, size_t) {
  if (is_in_callback) allocation_count++;
}
void __sanitizer_free_hook(const volatile void*) {
  if (is_in_callback) allocation_count++;
}

// The linker's --wrap option puts the second function in place of the first.
u32 __real_w2c_dsp_takeEvents(w2c_dsp*);
u32 __wrap_w2c_dsp_takeEvents(w2c_dsp* instance) {
  if (should_trap.exchange(false, std::memory_order_relaxed))
    wasm_rt_trap(WASM_RT_TRAP_UNREACHABLE);
  return __real_w2c_dsp_takeEvents(instance);
}

}  // extern "C"

void inject_trap() { should_trap = true; }

FakeDevice::FakeDevice(TonekilnStreamFormat format)
    : format_(format), stream_(tonekiln_create_stream(format)) {}

FakeDevice::~FakeDevice() {
  stop_threads();
  tonekiln_destroy_stream(stream_);
}

std::vector<float> FakeDevice::run_callback(const std::vector<float>& input, uint32_t frame_count) {
  // A driver's buffer holds stale samples.
  std::vector<float> output(frame_count * format_.output_count, 1.0f);
  const uint32_t input_frames = input.size() / std::max(format_.input_count, 1u);
  tonekiln_process_stream(stream_, input.data(), input_frames, output.data(), frame_count);
  return output;
}

int32_t FakeDevice::time_callbacks(const std::vector<float>& input, int32_t pass_count) {
  using Clock = std::chrono::steady_clock;
  const uint32_t frames = format_.buffer_frames;
  std::vector<float> output(frames * format_.output_count);
  std::vector fastest_times(input.size() / frames, std::chrono::nanoseconds::max());
  for (int32_t pass = 0; pass < pass_count; pass++) {
    for (size_t index = 0; index < fastest_times.size(); index++) {
      const auto start_time = Clock::now();
      tonekiln_process_stream(stream_, &input[index * frames], frames, output.data(), frames);
      fastest_times[index] = std::min(fastest_times[index], Clock::now() - start_time);
    }
  }
  return std::reduce(fastest_times.begin(), fastest_times.end()).count();
}

void FakeDevice::attach_inverter(uint32_t insert_index) {
  tonekiln_set_stream_insert(stream_, insert_index, &INVERTER);
}

void FakeDevice::start_threads(bool should_allocate) {
  const uint32_t frames = format_.buffer_frames;
  std::vector<float> input(frames * format_.input_count, 0.1f);
  std::vector<float> output(frames * format_.output_count);
  is_running_ = true;
  repeat_on_thread([=]() mutable {
    is_in_callback = true;
    tonekiln_process_stream(stream_, input.data(), frames, output.data(), frames);
    if (should_allocate) allocate_and_free();
    is_in_callback = false;
  });
  for (int32_t source_index : {0, 1}) {
    repeat_on_thread([source_index, count = 0]() mutable {
      const uint8_t message[] = {TONEKILN_MIDI_STATUS_CONTROL_CHANGE, VOLUME_CONTROLLER,
                                 static_cast<uint8_t>(count++ % 128)};
      tonekiln_forward_midi_bytes(source_index, count, message, sizeof(message));
    });
  }
  repeat_on_thread([this] {
    const auto insert = std::make_unique<TonekilnInsert>(INVERTER);
    tonekiln_set_stream_insert(stream_, 0, insert.get());
    std::this_thread::sleep_for(STEP_INTERVAL);
    tonekiln_set_stream_insert(stream_, 0, nullptr);
  });
}

int32_t FakeDevice::stop_threads() {
  is_running_ = false;
  for (std::thread& thread : threads_) thread.join();
  threads_.clear();
  return allocation_count.exchange(0);
}

void FakeDevice::repeat_on_thread(std::function<void()> step) {
  threads_.emplace_back([this, step] {
    while (is_running_) {
      step();
      std::this_thread::sleep_for(STEP_INTERVAL);
    }
  });
}
