#pragma once

#include <lilv/lilv.h>

#include <string>

#include "core/handle.h"

namespace tonekiln {

using Lv2Node = Handle<LilvNode, lilv_node_free>;

/** lilv's store of plug-in descriptions. It starts empty, and belongs to one thread. */
class Lv2World {
 public:
  Lv2World() {
    // A dynamic manifest is code, which would run before any scan has tried it.
    lilv_world_set_option(get(), LILV_OPTION_DYN_MANIFEST,
                          Lv2Node(lilv_new_bool(get(), false)).get());
  }

  LilvWorld* get() const { return world_.get(); }
  Lv2Node create_uri(const char* uri) const { return Lv2Node(lilv_new_uri(get(), uri)); }

 private:
  const Handle<LilvWorld, lilv_world_free> world_{lilv_world_new()};
};

inline std::string get_node_text(const Lv2Node& node) {
  return node ? lilv_node_as_string(node.get()) : "";
}

inline std::string get_node_path(const LilvNode* file_uri) {
  const Handle<char, lilv_free> path(lilv_file_uri_parse(lilv_node_as_uri(file_uri), nullptr));
  return path ? path.get() : "";
}

}  // namespace tonekiln
