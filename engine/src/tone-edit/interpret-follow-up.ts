import { hasGain } from '@tonekiln/rig/eq/bands'
import type { Intent } from './intents'
import { readStatedPolarity, type Polarity } from './polarity'
import { isEffect } from './qualities'
import { hasPhrase, hasRole, readSize, selectTokens, type Token } from './tokens'

/** "Too much" takes back this fraction of the last change. */
const RETREAT_FRACTION = 0.5

/** A request that names no quality: more or less of the last change, or else "turn it up". */
export function interpretFollowUp(tokens: Token[], previousIntents: Intent[]): Intent[] {
  const polarity = readFollowUpPolarity(tokens)
  // In "turn the flibber up", the unknown word is what should be turned.
  if (hasRole(tokens, 'unknown', 'bystander') && !hasRole(tokens, 'pronoun')) return []
  if (polarity !== 'more' && polarity !== 'less') return []
  const amount = (readSize(tokens) ?? 1) * (polarity === 'more' ? 1 : -1)
  if (asksForVolume(tokens, previousIntents)) return [{ kind: 'adjust', quality: 'volume', amount }]
  if (hasRole(tokens, 'unknown', 'style', 'bystander', 'context', 'quantity')) return []
  const factor = amount > 0 ? amount : amount * RETREAT_FRACTION
  return previousIntents.flatMap((intent) => scaleIntent(intent, factor))
}

function readFollowUpPolarity(tokens: Token[]): Polarity | undefined {
  const signed = selectTokens(tokens, 'quantity').find(({ isSigned }) => isSigned)
  if (signed) return signed.value < 0 ? 'less' : 'more'
  return readStatedPolarity(tokens, false) ?? (hasPhrase(tokens, 'again') ? 'more' : undefined)
}

/** After "add reverb", "turn it down" means the reverb. */
function asksForVolume(tokens: Token[], previousIntents: Intent[]): boolean {
  const followsEffect = previousIntents.some(
    (intent) => intent.kind !== 'filter' && isEffect(intent.quality)
  )
  if (hasRole(tokens, 'up', 'down') && hasPhrase(tokens, 'turn', 'me'))
    return !followsEffect || hasPhrase(tokens, 'me')
  const namesLevel =
    hasRole(tokens, 'up', 'down') ||
    hasPhrase(tokens, 'crank', 'boost') ||
    selectTokens(tokens, 'quantity').some(({ unit }) => unit === 'decibels')
  return namesLevel && previousIntents.length === 0 && !hasRole(tokens, 'unknown')
}

function scaleIntent(intent: Intent, factor: number): Intent[] {
  if (intent.kind === 'adjust') return [{ ...intent, amount: intent.amount * factor }]
  if (intent.kind === 'enable' || intent.kind === 'set')
    return [{ kind: 'adjust', quality: intent.quality, amount: factor }]
  if (intent.kind === 'keep') return [intent]
  return intent.kind === 'filter' && hasGain(intent.shape)
    ? [{ ...intent, gain: intent.gain * factor }]
    : []
}
