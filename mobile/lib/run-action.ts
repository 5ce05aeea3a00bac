import { ProRequiredError } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { openUpsell } from '@/components/pro/open-upsell'
import { showToast } from '@/stores/toasts'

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
  if (error instanceof ProRequiredError) return openUpsell(error.feature)
  if (!(error instanceof UserError)) console.error(error)
  showToast(describeError(error), { tone: 'error' })
}

export function describeError(error: unknown): string {
  if (error instanceof UserError) return error.message
  return `That didn't work: ${error instanceof Error ? error.message : String(error)}`
}
