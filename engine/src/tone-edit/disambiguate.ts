import { readExtreme, readSimile, readUnknownStyle } from './comparisons'
import { readGoal, readOrigin, readReplacement } from './goals'
import { isZone } from './qualities'
import {
  hasEffect,
  hasFault,
  hasForm,
  hasPhrase,
  hasRole,
  isBoundary,
  isRole,
  isTopic,
  selectTokens,
  splitTokens,
  type Token,
} from './tokens'
import { LIGHT_ADJECTIVES, SMALL_AMOUNT } from './vocabulary/grammar'

/** Gives another reading of `token` where the words `before` and `after` it call for one. */
type Rule = (token: Token, before: Token[], after: Token[]) => Token | Token[] | undefined

const MIN_UNITLESS_HERTZ = 40
const MOVE_NOUNS = ['cut', 'dip', 'notch', 'boost', 'bump', 'lift']
const SOUND_NOUNS = ['tone', 'sound', 'channel', 'patch', 'preset', 'setting']

const RULES: Rule[] = [
  readMisspelledToo,
  readOrigin,
  readGoal,
  readReplacement,
  readSimile,
  readUnknownStyle,
  readExtreme,
  readRegister,
  readMoveSize,
  readLevelAsEven,
  readTrailingParticle,
  readDenial,
  readUnitlessFrequency,
  readZoneName,
  readLowerAsVerb,
  readToneKnob,
  readBuildup,
  readCompressorAttack,
  readStill,
  readAbsence,
  readMonoSystem,
  readSoundName,
  readNounAsVerb,
  readAdjective,
]

export function disambiguateTokens(tokens: Token[]): Token[] {
  return splitTokens(tokens, isBoundary).flatMap((group) => RULES.reduce(applyRule, group))
}

function applyRule(tokens: Token[], rule: Rule): Token[] {
  return tokens.flatMap(
    (token, index) => rule(token, tokens.slice(0, index), tokens.slice(index + 1)) ?? token
  )
}

/** "To bright" and "so bright", but not "set it to clean" or "to thin it out". */
function readMisspelledToo(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!hasPhrase([token], 'to', 'so') || !hasForm(after.slice(0, 1), 'adjective')) return undefined
  const isPreposition =
    hasRole(before, 'wish', 'adjust', 'change', 'raise', 'lower', 'description') ||
    hasPhrase(before, 'from') ||
    (isRole(before.at(-1), 'unknown', 'up', 'down') && !hasRole(before, 'statement'))
  return isPreposition || isObject(after[1]) ? undefined : { ...token, role: 'excess' }
}

/** In "a deep cut" and "a narrow boost", the adjective describes the move, and not the sound. */
function readMoveSize(token: Token, before: Token[], after: Token[]): Token | undefined {
  const describesMove = hasRole(before, 'indefinite') && hasPhrase(after.slice(0, 1), ...MOVE_NOUNS)
  if (token.role !== 'description' || token.form !== 'adjective' || !describesMove) return undefined
  const { text, phrase, aspect, moves } = token
  if (!aspect && !moves.width) return undefined
  return { role: 'size', amount: aspect?.[1] === -1 ? SMALL_AMOUNT : 1, text, phrase }
}

/** "Keep the lines more level" asks for evenness, whereas "give me more level" asks for volume. */
function readLevelAsEven(token: Token, before: Token[]): Token | undefined {
  const isAdjective =
    token.phrase === 'level' &&
    hasPhrase(before, 'keep', 'make', 'stay', 'be', 'sit') &&
    (isRole(before.at(-1), 'context', 'pronoun') || hasPhrase(before.slice(-1), 'more', 'stay'))
  return isAdjective
    ? { ...token, role: 'description', moves: { compression: 1 }, form: 'comparative' }
    : undefined
}

/** "More mids too", "turn the delay on" and "the chorus has to go". */
function readTrailingParticle(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (after.some(({ role }) => role !== 'filler')) return undefined
  if (token.phrase === 'too') return { ...token, role: 'filler' }
  if (
    token.phrase === 'go' &&
    hasPhrase(before.slice(-1), 'to', 'has to', 'have to', 'must', 'gotta')
  )
    return { ...token, role: 'remove' }
  return token.phrase === 'on' ? { ...token, role: 'up' } : undefined
}

/** "The notes don't sustain" reports a lack, whereas "don't add gain" forbids a change. */
function readDenial(token: Token, before: Token[]): Token | undefined {
  if (token.role !== 'negation' || token.phrase === 'shouldnt') return undefined
  const hasSubject = token.phrase === 'dont' && isRole(before.at(-1), 'context')
  return hasSubject || hasRole(before, 'statement') ? { ...token, role: 'denial' } : undefined
}

/** "Cut 400", but not "gain at 50" or "bass to 60". */
function readUnitlessFrequency(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (token.role !== 'quantity' || token.unit !== 'none') return undefined
  const subjects = selectTokens([...before, ...after], 'subject')
  const isKnobPosition =
    !isRole(before.at(-1), 'below', 'above') &&
    (hasRole(before, 'parameter') ||
      subjects.some(({ quality }) => !isZone(quality) || token.value <= 100))
  return token.value < MIN_UNITLESS_HERTZ || isKnobPosition
    ? undefined
    : { ...token, unit: 'hertz' }
}

/** "Too much down low" names a zone, whereas "turn it down low" does not. */
function readRegister(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!hasPhrase([token], 'down low', 'up high')) return undefined
  if (hasRole([...before, ...after], 'subject', 'pronoun', 'adjust')) return undefined
  const quality = token.role === 'down' ? 'lows' : 'highs'
  return { ...token, role: 'subject', quality, isRegister: true }
}

/** "More low" and "cut the high" name a zone. */
function readZoneName(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!hasPhrase([token], 'low', 'high') || hasRole([...before, ...after], 'subject'))
    return undefined
  const isNoun =
    hasRole(before, 'raise', 'lower', 'less', 'enough') ||
    hasPhrase(before, 'too much') ||
    isRole(after[0], 'description', 'raise')
  const { text, phrase } = token
  return isNoun
    ? { role: 'subject', quality: phrase === 'low' ? 'lows' : 'highs', text, phrase }
    : undefined
}

/** On its own, "lower mids" asks for fewer mids, and not for more of the low mids. */
function readLowerAsVerb(token: Token, before: Token[], after: Token[]): Token[] | undefined {
  if (!hasPhrase([token], 'lower mids', 'higher mids')) return undefined
  if (
    ![...before, ...after].every((other) =>
      isRole(other, 'separator', 'filler', 'size', 'indefinite')
    )
  )
    return undefined
  const [verb, noun] = token.phrase.split(' ')
  return [
    { role: verb === 'lower' ? 'lower' : 'raise', text: verb, phrase: verb },
    { role: 'subject', quality: 'mids', text: noun, phrase: noun },
  ]
}

/** "Roll the tone up" means the knob, unlike "tone down the gain" and "fatten the tone up". */
function readToneKnob(token: Token, before: Token[], after: Token[]): Token | undefined {
  const others = [...before, ...after]
  if (token.phrase !== 'tone' || before.at(-1)?.phrase !== 'the' || others.some(isTopic))
    return undefined
  const isTurned = hasRole(others, 'up', 'down') || hasPhrase(others, 'roll', 'back')
  return isTurned ? { ...token, role: 'subject', quality: 'highs' } : undefined
}

/** "Low end build-up" names an excess, whereas "build up the low end" asks for more. */
function readBuildup(token: Token, before: Token[]): Token | undefined {
  return token.text === 'build up' && hasRole(before, 'subject')
    ? {
        ...token,
        role: 'description',
        moves: {},
        form: 'noun',
        isFault: true,
        aspect: ['level', 1],
      }
    : undefined
}

/** A compressor's attack is a knob, and not the sound of the pick. */
function readCompressorAttack(token: Token, before: Token[], after: Token[]): Token | undefined {
  const isKnob = token.phrase === 'attack' && hasPhrase([...before, ...after], 'compressor', 'comp')
  const isHarmed = hasRole(before, 'excess', 'remove', 'lower') && isRole(before.at(-1), 'definite')
  return isKnob && !isHarmed ? { role: 'parameter', text: token.text, phrase: 'attack' } : undefined
}

/** "But still clear" sets a limit, whereas "still too dark" complains. */
function readStill(token: Token, before: Token[], after: Token[]): Token | undefined {
  const isLimit = token.phrase === 'still' && before.length === 1 && isBoundary(before[0])
  return isLimit && !hasFault(after) ? { ...token, role: 'keep' } : undefined
}

/** "No sustain" and "no low end at all" complain, whereas "no fizz" and "no reverb" ask. */
function readAbsence(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (!hasPhrase([token], 'no', 'zero') || hasRole(before, 'wish')) return undefined
  const [next] = after
  if (next && hasForm([next], 'comparative')) return { ...token, role: 'negation' }
  const isVirtue =
    next?.role === 'description' && next.form === 'noun' && !next.isFault && next.moves.gain !== 1
  const isAbsentZone = next?.role === 'subject' && isZone(next.quality) && hasPhrase(after, 'all')
  return isVirtue || isAbsentZone ? { ...token, role: 'lack' } : undefined
}

/** "My PA is mono" and "I'm playing in mono" are no complaints. */
function readMonoSystem(token: Token, before: Token[], after: Token[]): Token | undefined {
  const namesSystem = hasRole([...before, ...after], 'context') && !hasRole(after, 'excess')
  return token.role === 'statement' && hasPhrase(after, 'mono') && namesSystem
    ? { ...token, role: 'wish' }
    : undefined
}

/** "The clean tone is too bright" and "boomy on the crunch sound" say which sound is meant. */
function readSoundName(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (token.role !== 'description' || !token.moves.gain || token.isFault) return undefined
  const hasNoun = hasPhrase(after.slice(0, 1), ...SOUND_NOUNS)
  const verb = after.at(hasNoun ? 1 : 0)
  const isSentenceSubject =
    (isRole(verb, 'statement') || verb?.phrase === 'need') && after.some(namesQuality)
  const isLocation = hasNoun && before.some(isTopic) && isRole(before.at(-1), 'definite')
  return isSentenceSubject || isLocation
    ? { role: 'filler', text: token.text, phrase: token.phrase }
    : undefined
}

/** "Squash it", "wash it out" and "make it howl". */
function readNounAsVerb(token: Token, before: Token[], after: Token[]): Token | undefined {
  const isVerb =
    token.role === 'description' && token.form === 'noun' && token.text === token.phrase
  const isImperative = isRole(after[0], 'pronoun') && isUsedAsVerb(before, after)
  const isInfinitive =
    hasPhrase(before.slice(-2, -1), 'make', 'let') &&
    isRole(before.at(-1), 'pronoun') &&
    hasFault([token])
  return isVerb && (isImperative || isInfinitive) ? { ...token, form: 'verb' } : undefined
}

function readAdjective(token: Token, before: Token[], after: Token[]): Token | undefined {
  if (token.role !== 'description' || token.form !== 'adjective') return undefined
  const { text, phrase, isFault, aspect } = token
  // "The boomy lows" takes the fault as given, like "the boom".
  if (isFault && before.at(-1)?.role === 'definite') return { ...token, form: 'noun' }
  if (before.at(-1)?.phrase === 'more') return { ...token, form: 'comparative' }
  if (isUsedAsVerb(before, after) && !phrase.includes(' ')) return { ...token, form: 'verb' }
  if (aspect && describesOccasion(before, after)) return { role: 'filler', text, phrase }
  return LIGHT_ADJECTIVES.includes(phrase) && isUsedAsSize(before, after)
    ? { role: 'size', amount: SMALL_AMOUNT, text, phrase }
    : undefined
}

/** "Thin it out" and "can you dull the highs", but not "it's thin up top". */
function isUsedAsVerb(before: Token[], after: Token[]): boolean {
  const isImperative = before.every(
    (token) => isBoundary(token) || isRole(token, 'filler') || token.phrase === 'try'
  )
  return isObject(after[0]) && (isImperative || before.at(-1)?.phrase === 'to')
}

/** "For fast runs" and "my quiet words" say what is played, and not how it should sound. */
function describesOccasion(before: Token[], after: Token[]): boolean {
  const isGiven =
    isRole(before.at(-1), 'preposition', 'definite') || hasPhrase(before, 'use', 'have', 'play')
  return isRole(after[0], 'bystander') || (isGiven && isRole(after[0], 'context'))
}

/** "A light crunch" and "add subtle reverb" ask for a little more, not for less. */
function isUsedAsSize(before: Token[], after: Token[]): boolean {
  if (!isRole(after[0], 'subject', 'description')) return false
  const [nounPhrase] = splitTokens(after, (token) => token.role === 'condition')
  return hasRole(before, 'raise') || !hasEffect(nounPhrase)
}

/** "Subtle" and "short" name none, so "the growl is too subtle" is about the growl. */
function namesQuality(token: Token): boolean {
  return token.role === 'description' ? Object.keys(token.moves).length > 0 : isTopic(token)
}

function isObject(token: Token | undefined): boolean {
  return (
    isRole(token, 'pronoun', 'definite', 'up', 'down') ||
    ['out', 'off'].includes(token?.phrase ?? '')
  )
}
