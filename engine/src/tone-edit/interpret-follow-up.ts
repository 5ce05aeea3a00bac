import { hasRole, readStatedPolarity, selectTokens } from './clauses'
import type { Intent } from './intents'
import type { Token } from './tokenize'

/** "Too much" takes back this fraction of the last change. */
const RETREAT_FRACTION = 0.5

/** A request that names no quality: more or less of the last change, or else "turn it up". */
export function interpretFollowUp(tokens: Token[], previousIntents: Intent[]): Intent[] {
  const polarity = readStatedPolarity(tokens, false)
  if (hasRole(tokens, 'unknown') || (polarity !== 'more' && polarity !== 'less')) return []
  const size = selectTokens(tokens, 'size').at(-1)?.amount ?? 1
  if (previousIntents.length > 0) {
    const factor = polarity === 'more' ? size : -size * RETREAT_FRACTION
    return previousIntents.flatMap((intent) => scaleIntent(intent, factor))
  }
  if (!tokens.some(({ text }) => text === 'turn')) return []
  return [{ kind: 'adjust', quality: 'volume', amount: polarity === 'more' ? size : -size }]
}

function scaleIntent(intent: Intent, factor: number): Intent[] {
  if (intent.kind === 'adjust') return [{ ...intent, amount: intent.amount * factor }]
  if (intent.kind === 'enable') return [{ kind: 'adjust', quality: intent.quality, amount: factor }]
  return intent.kind === 'filter' && intent.shape === 'bell'
    ? [{ ...intent, gain: intent.gain * factor }]
    : []
}
