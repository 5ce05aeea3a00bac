// The connection to rack/main.cpp, which starts with the first call.

import { RemoteCaller, type RemoteReply } from '@tonekiln/engine/daw/remote-caller'
import { createDesktopHost } from '@tonekiln/engine/hosting/desktop-host'
import { UserError } from '@tonekiln/rig/user-error'
import { callNative } from './native'

type RackHost = ReturnType<typeof createDesktopHost>

export const RACK_EXIT_ERROR = new UserError('A hosted plug-in crashed or stopped responding.')

const caller = new RemoteCaller((call) => callNative('rack.sendCall', call))
let currentHost: RackHost | undefined

/** The result and its instances belong to one process, and reject every call after its end. */
export function getRackHost(): RackHost {
  if (currentHost) return currentHost
  const host: RackHost = createDesktopHost((name, request) =>
    host === currentHost ? caller.callMethod(name, request) : Promise.reject(RACK_EXIT_ERROR)
  )
  currentHost = host
  return host
}

export function receiveRackReply(reply: RemoteReply): void {
  caller.receiveReply(reply)
}

export function stopRackProcess(): void {
  callNative('rack.stop', {})
  currentHost = undefined
  caller.rejectPendingCalls(RACK_EXIT_ERROR)
}
