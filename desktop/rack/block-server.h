#pragma once

#include <atomic>

#include "rack/shared-block.h"
#include "tonekiln-insert.h"

namespace tonekiln {

/** Runs a slot's insert on each block that the DAW's audio thread hands over. */
class BlockServer {
 public:
  explicit BlockServer(const FileDescriptor& memory) : block_(map_shared_block(memory)) {}

  /** [main] NULL empties the slot. Returns once the previous insert is no longer in use. */
  void set_insert(uint32_t slot_index, const TonekilnInsert* insert);

  /** [audio] */
  [[noreturn]] void serve_blocks();

 private:
  void process_block();

  const SharedBlockMapping block_;
  std::array<std::atomic<const TonekilnInsert*>, TONEKILN_INSERT_COUNT> inserts_{};
  std::atomic<bool> is_processing_{false};
};

}  // namespace tonekiln
