#include "plugin/editor-process.h"

#include "core/message-socket.h"

namespace tonekiln {

EditorProcess::EditorProcess(Instance& instance, uintptr_t window_id)
    : process_({instance.resource_directory / "tonekiln-editor", std::to_string(window_id)}),
      relay_thread_([this, &instance] { relay_calls(instance); }) {}

void EditorProcess::relay_calls(Instance& instance) try {
  const FileDescriptor& socket = process_.get_socket();
  while (true) {
    send_message(socket, instance.control.call_method("callEditorMethod", receive_message(socket)));
  }
} catch (const std::exception&) {
  instance.control.call_method("detachEditor");
  has_exited_ = true;
}

}  // namespace tonekiln
