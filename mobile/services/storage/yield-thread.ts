const MAX_BLOCKING_MS = 12

let lastYieldTime = 0

/**
 * Lets touches, rendering and the engine's events run, at most once every `MAX_BLOCKING_MS`.
 * A phone's file handles and SHA-256 are synchronous, so a whole backup would otherwise be one task.
 */
export async function yieldThreadIfDue(): Promise<void> {
  if (performance.now() - lastYieldTime < MAX_BLOCKING_MS) return
  await new Promise((resolve) => {
    // A busy thread is never idle, and Android pauses timers in the background.
    // WebKit has no idle callbacks.
    if ('requestIdleCallback' in globalThis) requestIdleCallback(resolve)
    setTimeout(resolve)
  })
  lastYieldTime = performance.now()
}
