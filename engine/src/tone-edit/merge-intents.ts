import { clamp } from '@tonekiln/rig/numbers'
import type { AdjustIntent, Intent } from './intents'
import type { Quality } from './qualities'

const MAX_AMOUNT = 4

/** Leaves one adjustment per quality. What was asked for overrides a limit, which overrides a side effect. */
export function mergeIntents(intents: Intent[]): Intent[] {
  const adjustments = intents.filter((intent) => intent.kind === 'adjust')
  const requestedQualities = new Set(
    adjustments.flatMap(({ quality, isImplied }) => (isImplied ? [] : quality))
  )
  const enabledQualities = new Set<Quality>(
    intents.flatMap((intent) => (intent.kind === 'enable' ? intent.quality : []))
  )
  const others = intents.filter((intent) => {
    // "A hall instead of the spring" changes the reverb, and does not turn it off.
    if (intent.kind === 'remove') return !enabledQualities.has(intent.quality)
    if (intent.kind === 'keep')
      return !requestedQualities.has(intent.quality) && !enabledQualities.has(intent.quality)
    return intent.kind !== 'adjust'
  })
  const fixedQualities = new Set(
    others.flatMap((intent) =>
      intent.kind === 'keep' || intent.kind === 'set' ? intent.quality : []
    )
  )
  const merged = [...new Set(adjustments.map(({ quality }) => quality))]
    .filter((quality) => !fixedQualities.has(quality))
    .map((quality) =>
      combineAdjustments(
        adjustments.filter(
          (intent) =>
            intent.quality === quality && !(intent.isImplied && requestedQualities.has(quality))
        )
      )
    )
  return [...others, ...merged.filter(({ amount }) => amount !== 0)]
}

/** Synonyms do not add up, and opposites cancel. */
function combineAdjustments(adjustments: AdjustIntent[]): AdjustIntent {
  const amounts = adjustments.map(({ amount }) => amount)
  const amount = Math.max(0, ...amounts) + Math.min(0, ...amounts)
  return { ...adjustments[0], amount: clamp(amount, -MAX_AMOUNT, MAX_AMOUNT) }
}
