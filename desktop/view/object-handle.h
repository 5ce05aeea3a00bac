#pragma once

#include <glib-object.h>

#include "core/handle.h"

namespace tonekiln {

/** Owns one reference to a GObject. */
template <typename Object>
using ObjectHandle = Handle<Object, g_object_unref>;

}  // namespace tonekiln
