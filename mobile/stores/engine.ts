import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { UserError } from '@tonekiln/rig/user-error'
import { useAudioStore } from './audio'

type Detach = () => void
/** Brings a new engine up to date and keeps it so, until the returned function is called. */
export type EngineBinding = (client: EngineClient) => Detach

const bindings = new Map<EngineBinding, Detach | undefined>()
let liveClient: EngineClient | undefined

/**
 * Runs `binding` for the current engine and for each later one, since every change of device, rate
 * or buffer starts a new engine. A new engine stays muted until all bindings have run.
 */
export function bindToEngine(binding: EngineBinding): Detach {
  bindings.set(binding, liveClient && binding(liveClient))
  return () => {
    bindings.get(binding)?.()
    bindings.delete(binding)
  }
}

export function setEngineClient(client: EngineClient | undefined): void {
  liveClient?.detach()
  liveClient = client
  for (const [binding, detach] of [...bindings]) {
    detach?.()
    bindings.set(binding, client && binding(client))
  }
}

export function findEngineClient(): EngineClient | undefined {
  return liveClient
}

export function requireEngineClient(): EngineClient {
  if (liveClient) return liveClient
  throw new UserError(
    useAudioStore.getState().status === 'starting'
      ? 'Audio is still starting. Try again in a moment.'
      : "Audio isn't running. Check your devices in Settings."
  )
}
