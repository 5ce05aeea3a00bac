#pragma once

#include <sys/mman.h>

#include <array>

#include "core/file-descriptor.h"
#include "core/handle.h"
#include "core/semaphore.h"
#include "tonekiln-protocol.h"

namespace tonekiln {

/** The most frames of one request, and the latency that each hosted plug-in adds to its own. */
constexpr uint32_t RACK_BLOCK_FRAMES = 128;

/** The new value of each of a block's controls, or NaN. */
using ControlChanges = std::array<float, TONEKILN_PLUGIN_CONTROL_COUNT>;

/** The DAW's audio thread fills it and posts `request`. The rack posts `response` when it is done.
 */
struct SharedBlock {
  Semaphore request;
  Semaphore response;
  pid_t caller_thread_id;
  uint32_t slot_index;
  uint32_t frame_count;
  ControlChanges controls;
  float left[RACK_BLOCK_FRAMES];
  float right[RACK_BLOCK_FRAMES];
};

inline void unmap_shared_block(SharedBlock* block) { munmap(block, sizeof(SharedBlock)); }

using SharedBlockMapping = Handle<SharedBlock, unmap_shared_block>;

inline SharedBlockMapping map_shared_block(const FileDescriptor& memory) {
  void* address =
      mmap(nullptr, sizeof(SharedBlock), PROT_READ | PROT_WRITE, MAP_SHARED, memory.get(), 0);
  if (address == MAP_FAILED) throw std::system_error(errno, std::generic_category(), "mmap");
  return SharedBlockMapping(static_cast<SharedBlock*>(address));
}

}  // namespace tonekiln
