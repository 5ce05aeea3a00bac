#include "plugin/frame-window.h"

#include <X11/Xlib.h>
#include <X11/Xutil.h>

#include <stdexcept>

namespace tonekiln {

FrameWindow::FrameWindow(uintptr_t parent_id, FrameSize size, FrameSize minimum_size)
    : display_(XOpenDisplay(nullptr), XCloseDisplay) {
  Display* display = display_.get();
  if (!display) throw std::runtime_error("XOpenDisplay failed");
  if (parent_id == 0) throw std::invalid_argument("parent_id is 0: the host must embed the editor");
  const unsigned long black = BlackPixel(display, DefaultScreen(display));
  window_id_ = XCreateSimpleWindow(display, parent_id, 0, 0, size.width, size.height, 0, 0, black);

  // LV2 hosts read the sizes from these hints.
  XSizeHints hints{};
  hints.flags = PBaseSize | PMinSize;
  hints.base_width = size.width;
  hints.base_height = size.height;
  hints.min_width = minimum_size.width;
  hints.min_height = minimum_size.height;
  XSetWMNormalHints(display, window_id_, &hints);
  XMapWindow(display, window_id_);
  XSync(display, False);
}

void FrameWindow::resize(FrameSize size) {
  XResizeWindow(display_.get(), window_id_, size.width, size.height);
  XFlush(display_.get());
}

}  // namespace tonekiln
