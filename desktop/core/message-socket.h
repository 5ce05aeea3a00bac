#pragma once

#include "core/file-descriptor.h"
#include "core/message.h"

namespace tonekiln {

/** The editor process inherits its end of the plug-in's socket pair as this descriptor. */
constexpr int EDITOR_SOCKET_DESCRIPTOR = 3;

/** Both block, and throw once the peer has gone. Neither raises `SIGPIPE`. */
void send_message(const FileDescriptor& socket, const Message& message);
Message receive_message(const FileDescriptor& socket);

}  // namespace tonekiln
