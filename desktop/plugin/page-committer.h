#pragma once

#include "tonekiln-engine.h"

namespace tonekiln {

/**
 * [control] Takes the page faults that the audio thread would take. An engine's whole arena is too
 * much to commit for each of a project's instances.
 */
class PageCommitter {
 public:
  /** Commits the memory that `engine` uses, and `spare_bytes` above it. */
  void commit_engine_memory(const TonekilnEngine* engine, size_t spare_bytes);

 private:
  size_t committed_bytes_ = 0;
};

/** Maps this library's code and constants, which an effect's first use would read from disk. */
void map_library_pages();

}  // namespace tonekiln
