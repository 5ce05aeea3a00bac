#pragma once

#include <array>
#include <atomic>
#include <vector>

#include "tonekiln-engine.h"
#include "tonekiln-insert.h"

namespace tonekiln {

/** Runs hosted effects between an engine's auxiliary sends and its returns. */
class InsertRack {
 public:
  /**
   * Every return lags its send by exactly `latency_frames`, at any block size, and no insert gets
   * more frames in one call. The device's buffer size is the value that splits no blocks.
   */
  explicit InsertRack(uint32_t latency_frames);

  /** [control] NULL empties the slot. Returns once the previous insert is no longer in use. */
  void set_insert(uint32_t index, const TonekilnInsert* insert);

  /** [audio] Like `tonekiln_process`, with the rack on the auxiliary channels of `block`. */
  void process(TonekilnEngine* engine, const TonekilnBlock& block);

 private:
  void process_segment(TonekilnEngine* engine, TonekilnBlock segment, uint32_t frame_offset);
  uint32_t count_auxiliary_channels() const;

  const uint32_t latency_frames_;
  /** A ring of `latency_frames_` for each channel. A send replaces the return that was just read.
   */
  std::vector<float> rings_;
  uint32_t ring_offset_ = 0;
  std::array<std::atomic<const TonekilnInsert*>, TONEKILN_INSERT_COUNT> inserts_{};
  /** Odd while `process` runs. */
  std::atomic<uint32_t> epoch_{0};
};

}  // namespace tonekiln
