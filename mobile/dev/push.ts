import type { PushMessage, PushService } from '@/services/cloud/push-service'

export function createPushStandIn(): PushService & { emitMessage(message: PushMessage): void } {
  const listeners = new Set<(message: PushMessage) => void>()
  return {
    register: async () => 'dev-push-token',
    onMessage(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emitMessage(message) {
      for (const listener of listeners) listener(message)
    },
  }
}
