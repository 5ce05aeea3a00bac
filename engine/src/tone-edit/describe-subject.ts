import { EFFECT_PARTS } from './clause-subjects'
import { isEffect, isModulation, isZone, ZONES, type Quality, type Zone } from './qualities'
import {
  listMoves,
  type Aspect,
  type Description,
  type Moves,
  type Subject,
} from './vocabulary/terms'

/** Zones with a gap of at most this many octaves between them are neighbours. */
const MAX_NEIGHBOR_OCTAVES = 0.5

/** What "longer" and "faster" move for subjects that have a control for it. */
const ASPECT_MOVES: Record<Aspect[0], Partial<Record<Quality, Moves>>> = {
  level: { delayRepeats: { delay: 1 }, reverbLength: { reverb: 1 } },
  length: {
    reverb: { reverbLength: 1, reverb: 0.4 },
    reverbLength: { reverbLength: 1, reverb: 0.4 },
    ambience: { reverbLength: 1, reverb: 0.4 },
    delay: { delayTime: 1, delayRepeats: 0.5 },
  },
  speed: {
    delay: { delayTime: -1 },
    delayRepeats: { delayTime: -1 },
    delayTime: { delayTime: -1 },
    reverb: { reverbLength: -1 },
    reverbLength: { reverbLength: -1 },
  },
}
/** "Tight" means another thing for each of these than it does for the spectrum. */
const TIGHT_MOVES: Partial<Record<Quality, Moves>> = {
  gate: { gate: 1 },
  compression: { compression: 1 },
  reverb: { reverbLength: -1 },
  reverbLength: { reverbLength: -1 },
  delay: { delayRepeats: -1 },
  width: { width: -1 },
}

/** Narrows what a description moves to the subject that it describes. */
export function applyToSubject(
  { moves, aspect, phrase }: Description & { phrase: string },
  { quality, isRegister }: Subject
): Moves {
  if (isZone(quality)) {
    const zoneMoves = applyToZone(moves, quality)
    if (zoneMoves) return zoneMoves
    const describesLevel =
      aspect?.[0] === 'level' && !listMoves(moves).some(([moved]) => isZone(moved))
    if (!describesLevel && (isRegister || moves.compression)) return moves
  }
  if (quality === 'volume' && moves.compression) return moves
  if (aspect) return applyAspect(aspect, quality)
  const tightMoves = phrase.startsWith('tight') ? TIGHT_MOVES[quality] : undefined
  if (tightMoves) return tightMoves
  const looseMoves = phrase.startsWith('loose') ? TIGHT_MOVES[quality] : undefined
  if (looseMoves) return scaleMoves(looseMoves, -1)
  const [[mainQuality, weight]] = listMoves(moves)
  const part = EFFECT_PARTS[quality]?.[mainQuality]
  return part ? { [part]: weight } : moves
}

function applyAspect([name, direction]: Aspect, subject: Quality): Moves {
  // "A faster gate" must not speed up the chorus.
  if (
    name === 'speed' &&
    !ASPECT_MOVES.speed[subject] &&
    isEffect(subject) &&
    !isModulation(subject)
  )
    return {}
  const moves = ASPECT_MOVES[name][subject] ?? { [name === 'speed' ? 'speed' : subject]: 1 }
  return scaleMoves(moves, direction)
}

/** Moves `zone` the way that the description moves the nearest zone, if that is a neighbour. */
function applyToZone(moves: Moves, zone: Zone): Moves | undefined {
  const getGap = ([quality]: [Quality, number]) =>
    isZone(quality) ? getGapOctaves(quality, zone) : Infinity
  const nearby = listMoves(moves)
    .filter((move) => getGap(move) <= MAX_NEIGHBOR_OCTAVES)
    .sort((first, second) => getGap(first) - getGap(second))
  if (nearby.length === 0) return undefined
  return { ...Object.fromEntries(nearby), [zone]: Math.sign(nearby[0][1]) }
}

/** Negative for zones that overlap. */
function getGapOctaves(first: Zone, second: Zone): number {
  const [[firstLow, firstHigh], [secondLow, secondHigh]] = [ZONES[first].range, ZONES[second].range]
  return Math.log2(Math.max(firstLow, secondLow) / Math.min(firstHigh, secondHigh))
}

function scaleMoves(moves: Moves, factor: number): Moves {
  return Object.fromEntries(listMoves(moves).map(([quality, weight]) => [quality, weight * factor]))
}
