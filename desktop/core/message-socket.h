#pragma once

#include "core/file-descriptor.h"
#include "core/message.h"

namespace tonekiln {

/** What a child process of the plug-in inherits. */
constexpr int PARENT_SOCKET_DESCRIPTOR = 3;
constexpr int SHARED_MEMORY_DESCRIPTOR = PARENT_SOCKET_DESCRIPTOR + 1;

/** Both block, and throw once the peer has gone. Neither raises `SIGPIPE`. */
void send_message(const FileDescriptor& socket, const Message& message);
Message receive_message(const FileDescriptor& socket);

}  // namespace tonekiln
