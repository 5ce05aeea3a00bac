// Reads one JSON request a line, and prints one reply for each. support/scripted-host.ts drives it.

#include <ctime>
#include <fstream>
#include <iostream>
#include <list>

#include "clap-instance.h"
#include "core/message.h"
#include "plugin/engine-handle.h"
#include "real-time-probe.h"

namespace tonekiln {
namespace {

std::string read_file(const std::string& path) {
  std::ifstream file(path, std::ios::binary);
  return {std::istreambuf_iterator<char>(file), {}};
}

double read_seconds(clockid_t clock) {
  timespec time;
  clock_gettime(clock, &time);
  return time.tv_sec + time.tv_nsec * 1e-9;
}

ClapEvent create_event(const Json& event, uint32_t frame) {
  if (event.contains("midi")) {
    const Json& bytes = event["midi"];
    return {.midi = {.header = {sizeof(clap_event_midi_t), frame, 0, CLAP_EVENT_MIDI, 0},
                     .data = {bytes[0], bytes[1], bytes.back()}}};
  }
  return {.parameter = {
              .header = {sizeof(clap_event_param_value_t), frame, 0, CLAP_EVENT_PARAM_VALUE, 0},
              .param_id = event.at("parameter"),
              .value = event.at("value")}};
}

class ScriptedHost {
 public:
  Json handle_request(const Json& request) {
    const std::string action = request.at("action");
    if (action == "addInstance") instances_.emplace_back(request.at("path"));
    if (action == "activate") return activate_instance(request.at("sampleRate"));
    if (action == "loadState") instances_.back().load_state(read_file("state"));
    if (action == "saveState") std::ofstream("state") << instances_.back().save_state();
    if (action == "getLatency") return instances_.back().get_latency_frames();
    if (action == "startBareEngine") start_bare_engine(request);
    return action == "process" ? process_audio(request) : Json();
  }

 private:
  RealTimeViolations activate_instance(double sample_rate) {
    RealTimeViolations violations;
    sample_rate_ = sample_rate;
    {
      const RealTimeProbe probe(violations);
      instances_.back().activate(sample_rate);
    }
    return violations;
  }

  /** The baseline of the benchmark. It takes the place of the plug-in from then on. */
  void start_bare_engine(const Json& request) {
    engine_ = create_offline_engine(request.at("sampleRate"));
    for (const Bytes packet : request.at("packets")) {
      tonekiln_apply_commands(engine_.get(), packet.data(), packet.size());
    }
  }

  /** Replaces the mono file "audio" by the left output. */
  Json process_audio(const Json& request) {
    std::string left = read_file("audio");
    std::string right = left;
    const uint32_t frame_count = left.size() / sizeof(float);
    const uint32_t block_size = request.at("blockSize");
    const double tempo = request.at("tempo");
    const Json& timeline = request.at("events");
    auto next_event = timeline.begin();
    const bool is_real_time = request.at("isRealTime");
    const std::chrono::duration<double> block_duration(block_size / sample_rate_);
    RealTimeViolations violations;
    const double process_start = read_seconds(CLOCK_PROCESS_CPUTIME_ID);
    const double thread_start = read_seconds(CLOCK_THREAD_CPUTIME_ID);
    for (uint32_t start = 0; start < frame_count; start += block_size) {
      const uint32_t end = std::min(start + block_size, frame_count);
      std::vector<ClapEvent> events;
      for (; next_event != timeline.end() && next_event->at("frame") < end; next_event++) {
        events.push_back(
            create_event(*next_event, next_event->at("frame").get<uint32_t>() - start));
      }
      float* channels[] = {reinterpret_cast<float*>(left.data()) + start,
                           reinterpret_cast<float*>(right.data()) + start};
      std::optional<RealTimeProbe> probe;
      if (is_real_time) {
        std::this_thread::sleep_for(block_duration);
        probe.emplace(violations);
      }
      process_block(channels, end - start, events, tempo);
    }
    const double thread_seconds = read_seconds(CLOCK_THREAD_CPUTIME_ID) - thread_start;
    const double process_seconds = read_seconds(CLOCK_PROCESS_CPUTIME_ID) - process_start;
    std::ofstream("audio") << left;
    return {{"audioThreadSeconds", thread_seconds},
            {"otherThreadSeconds", process_seconds - thread_seconds},
            {"violations", violations}};
  }

  void process_block(float** channels, uint32_t frame_count, std::vector<ClapEvent>& events,
                     double tempo) {
    if (!engine_) return instances_.back().process(channels, frame_count, events, tempo);
    const TonekilnBlock block{frame_count, 2, 2, channels, channels, 0, nullptr, nullptr};
    tonekiln_process(engine_.get(), &block);
  }

  std::list<ClapInstance> instances_;
  EngineHandle engine_;
  double sample_rate_ = 48000;
};

}  // namespace
}  // namespace tonekiln

int main() {
  tonekiln::ScriptedHost host;
  for (std::string line; std::getline(std::cin, line);) {
    const tonekiln::Json reply = host.handle_request(tonekiln::Json::parse(line));
    // The prefix sets replies apart from what the plug-in prints.
    std::cout << "reply " << reply << std::endl;
  }
}
