export type LevelRating = 'silent' | 'quiet' | 'good' | 'hot'

const SILENT_BELOW_DB = -55
const QUIET_BELOW_DB = -24
const HOT_ABOVE_DB = -2

/** Rates the loudest recent peak, in dBFS. */
export function rateInputLevel(peakDb: number): LevelRating {
  if (peakDb < SILENT_BELOW_DB) return 'silent'
  if (peakDb < QUIET_BELOW_DB) return 'quiet'
  return peakDb > HOT_ABOVE_DB ? 'hot' : 'good'
}
