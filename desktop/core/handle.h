#pragma once

#include <memory>

namespace tonekiln {

template <auto release>
struct HandleDeleter {
  void operator()(auto* pointer) const { release(pointer); }
};

/** Owns an object of a C library, which `release` frees. */
template <typename Object, auto release>
using Handle = std::unique_ptr<Object, HandleDeleter<release>>;

}  // namespace tonekiln
