import { MAX_IMPULSE_RESPONSE_SECONDS } from '../limits'
import type { FileDetails } from '../model/library'

/** The shortest length that still reads as over the limit with two decimals. */
const MIN_TRIMMED_SECONDS = MAX_IMPULSE_RESPONSE_SECONDS + 0.01

export function getTrimNotice({ durationSeconds = 0 }: FileDetails): string | undefined {
  if (durationSeconds <= MAX_IMPULSE_RESPONSE_SECONDS) return undefined
  const roundedSeconds = Math.max(Number(durationSeconds.toFixed(2)), MIN_TRIMMED_SECONDS)
  return `This IR is ${roundedSeconds} s long and was trimmed to ${MAX_IMPULSE_RESPONSE_SECONDS} s.`
}
