import { ProRequiredError } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { router } from 'expo-router'
import { showToast } from '@/stores/toast-store'

/** Starts `action` synchronously. If it fails, reports the error and resolves to undefined. */
export async function runAction<Result>(
  action: () => Result | Promise<Result>
): Promise<Result | undefined> {
  try {
    return await action()
  } catch (error) {
    reportError(error)
    return undefined
  }
}

export function reportError(error: unknown): void {
  if (error instanceof ProRequiredError) {
    router.navigate({ pathname: '/pro', params: { feature: error.feature } })
    return
  }
  if (!(error instanceof UserError)) console.error(error)
  showToast(describeError(error), { tone: 'error' })
}

export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message
  return `That didn't work: ${error instanceof Error ? error.message : String(error)}`
}
