#include "tonekiln-stream.h"

#include <algorithm>

#include "insert-rack.h"
#include "planar-buffer.h"
#include "session.h"
#include "tonekiln-session.h"
#include "universal-midi.h"

using tonekiln::PlanarBuffer;

struct TonekilnStream {
  TonekilnStreamFormat format;
  int32_t session_id;
  std::shared_ptr<tonekiln::Session> session;
  PlanarBuffer inputs;
  PlanarBuffer outputs;
  tonekiln::InsertRack rack;
};

namespace {

constexpr uint32_t MAX_BLOCK_FRAMES = TONEKILN_MAX_BLOCK_FRAMES;

std::atomic<int32_t> newest_session_id{0};

/** The built-in input sources need one channel even where the device has none. */
PlanarBuffer create_buffer(uint32_t channel_count) {
  return {std::clamp(channel_count, 1u, PlanarBuffer::MAX_CHANNELS), MAX_BLOCK_FRAMES};
}

void process_block(TonekilnStream& stream, const float* input, uint32_t input_frames, float* output,
                   uint32_t frame_count) {
  const TonekilnStreamFormat& format = stream.format;
  float* const* inputs = stream.inputs.get_channels(0);
  TonekilnBlock block{};
  block.frame_count = frame_count;
  block.input_count = stream.inputs.get_channel_count();
  block.output_count = stream.outputs.get_channel_count();
  block.inputs = inputs;
  block.outputs = stream.outputs.get_channels(0);
  for (uint32_t channel = 0; channel < std::min(format.input_count, block.input_count); channel++) {
    for (uint32_t frame = 0; frame < frame_count; frame++) {
      inputs[channel][frame] =
          frame < input_frames ? input[frame * format.input_count + channel] : 0;
    }
  }
  stream.rack.process(stream.session->get_engine(), block);
  for (uint32_t channel = 0; channel < block.output_count; channel++) {
    for (uint32_t frame = 0; frame < frame_count; frame++) {
      output[frame * format.output_count + channel] = block.outputs[channel][frame];
    }
  }
}

}  // namespace

TonekilnStream* tonekiln_create_stream(TonekilnStreamFormat format) {
  if (format.output_count == 0) return nullptr;
  const int32_t session_id = tonekiln::open_session(format.sample_rate, true);
  const auto session = tonekiln::find_session(session_id);
  if (!session) return nullptr;
  newest_session_id = session_id;
  return new TonekilnStream{format,
                            session_id,
                            session,
                            create_buffer(format.input_count),
                            create_buffer(format.output_count),
                            tonekiln::InsertRack(format.buffer_frames)};
}

void tonekiln_destroy_stream(TonekilnStream* stream) {
  if (stream) tonekiln_close_session(stream->session_id);
  delete stream;
}

int32_t tonekiln_get_session_id(const TonekilnStream* stream) { return stream->session_id; }

void tonekiln_set_stream_state(TonekilnStream* stream, int32_t state) {
  stream->session->set_state(state);
}

void tonekiln_process_stream(TonekilnStream* stream, const float* input, uint32_t input_frames,
                             float* output, uint32_t frame_count) {
  const TonekilnStreamFormat& format = stream->format;
  std::fill_n(output, frame_count * format.output_count, 0.0f);
  if (stream->session->get_state() != TONEKILN_SESSION_STATE_RUNNING) return;
  for (uint32_t offset = 0; offset < frame_count; offset += MAX_BLOCK_FRAMES) {
    const uint32_t input_offset = std::min(offset, input_frames);
    process_block(*stream, input + input_offset * format.input_count, input_frames - input_offset,
                  output + offset * format.output_count,
                  std::min(frame_count - offset, MAX_BLOCK_FRAMES));
  }
}

void tonekiln_set_stream_insert(TonekilnStream* stream, uint32_t index,
                                const TonekilnInsert* insert) {
  stream->rack.set_insert(index, insert);
}

void tonekiln_forward_midi_bytes(int32_t source_index, int64_t time_microseconds,
                                 const uint8_t* bytes, size_t byte_length) {
  const auto session = tonekiln::find_session(newest_session_id);
  if (!session) return;
  const TonekilnMidi midi{static_cast<uint32_t>(source_index),
                          static_cast<uint32_t>(time_microseconds), bytes, byte_length};
  tonekiln_send_midi(session->get_engine(), midi);
}

void tonekiln_forward_midi_words(int32_t source_index, int64_t time_microseconds,
                                 const uint32_t* words, size_t word_count) {
  const std::vector<uint8_t> bytes = tonekiln::convert_universal_midi(words, word_count);
  tonekiln_forward_midi_bytes(source_index, time_microseconds, bytes.data(), bytes.size());
}
