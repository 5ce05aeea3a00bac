import { MAX_IMPULSE_RESPONSE_SECONDS } from '../limits'
import type { FileDetails } from '../model/library'

export function getTrimNotice({ durationSeconds = 0 }: FileDetails): string | undefined {
  if (durationSeconds <= MAX_IMPULSE_RESPONSE_SECONDS) return undefined
  const roundedSeconds = Number(durationSeconds.toFixed(2))
  return `This IR is ${roundedSeconds} s long and was trimmed to ${MAX_IMPULSE_RESPONSE_SECONDS} s.`
}
