#pragma once

#include <cstdint>
#include <memory>

struct _XDisplay;

namespace tonekiln {

struct FrameSize {
  uint32_t width;
  uint32_t height;
};

/**
 * [UI] The X11 window that the host embeds, and that the editor process fills. It belongs to the
 * host's process, so it exists at once and outlives a crash of the editor.
 */
class FrameWindow {
 public:
  /** Throws if there is no display. */
  FrameWindow(uintptr_t parent_id, FrameSize size, FrameSize minimum_size);

  uintptr_t get_id() const { return window_id_; }
  void resize(FrameSize size);

 private:
  /** Closing it destroys the window, and is no error if the host has destroyed the parent first. */
  std::unique_ptr<_XDisplay, int (*)(_XDisplay*)> display_;
  uintptr_t window_id_ = 0;
};

}  // namespace tonekiln
