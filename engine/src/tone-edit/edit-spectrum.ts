import { hasGain } from '@tonekiln/rig/eq/bands'
import type { Preset } from '@tonekiln/rig/model/preset'
import { computeMean, computeMedian, subtractValues } from '@tonekiln/rig/statistics'
import { BAND_FREQUENCIES, selectBands, type FrequencyRange } from '../analysis/bands'
import type { EditStep } from './edit-traits'
import { DECIBELS_PER_AMOUNT, type FilterIntent, type Intent, type Outcome } from './intents'
import type { EditContext } from './measure-trait'
import { isZone, ZONES, type ZoneDefinition } from './qualities'
import { addEq, changeExistingEq, setCabinetCut } from './spectrum-edits'
import { turnKnob } from './trait-edits'

/** `missingDb` is how far the range still is from its goal. */
type Control = (preset: Preset, missingDb: number) => Preset

/** A level change for a range of the spectrum, and the controls to try, in order. */
interface Goal {
  label: string
  range: FrequencyRange
  changeDb: number
  controls: Control[]
  /** Tried after all goals have had their turn, by when an EQ may have been added. */
  finalControls: Control[]
  isImplied?: boolean
  /** The player gave the values, so exactly one control is used. */
  isExact?: boolean
}

const KEEP_TOLERANCE_DB = 0.5
const MIN_PROGRESS_DB = 0.15
/** A goal counts as reached at this fraction of its change. */
const SUFFICIENT_FRACTION = 0.65
/** About what a second-order cut takes from the octave beyond its corner. */
const CUT_CHANGE_DB = -6

/**
 * Moves the spectrum of `preset` relative to that of `reference`, the sound before the request.
 * So it also makes up for what a change of gain has done to the spectrum.
 */
export async function editSpectrum(
  preset: Preset,
  reference: Preset,
  intents: Intent[],
  context: EditContext
): Promise<EditStep> {
  const goals = listGoals(intents)
  if (goals.length === 0) return { preset, outcomes: [] }
  const measureSpectrum = async (measured: Preset) =>
    context.analyzer.measureSpectrum(await context.renderRiff(measured))
  const referenceDb = await measureSpectrum(reference)
  let current = { preset, spectrumDb: await measureSpectrum(preset) }

  function measureChange(spectrumDb: number[], goal: Goal): number {
    const changesDb = subtractValues(spectrumDb, referenceDb)
    const anchorChangesDb = listAnchorBands(goal, goals).map((band) => changesDb[band])
    return (
      computeMean(selectBands(changesDb, goal.range)) -
      (anchorChangesDb.length > 0 ? computeMedian(anchorChangesDb) : 0)
    )
  }

  async function pursueGoal(goal: Goal, controls: Control[]): Promise<void> {
    for (const control of controls) {
      const changeDb = measureChange(current.spectrumDb, goal)
      if (!goal.isExact && isReached(goal, changeDb)) break
      const missingDb = Math.round((goal.changeDb - changeDb) * 10) / 10
      const edited = control(current.preset, missingDb)
      if (edited === current.preset) continue
      const spectrumDb = await measureSpectrum(edited)
      const direction = Math.sign(goal.isExact ? goal.changeDb : missingDb)
      if ((measureChange(spectrumDb, goal) - changeDb) * direction < MIN_PROGRESS_DB) continue
      current = { preset: edited, spectrumDb }
      if (goal.isExact) break
    }
  }

  const sortedGoals = sortGoals(goals)
  for (const goal of sortedGoals) await pursueGoal(goal, goal.controls)
  for (const goal of sortedGoals) await pursueGoal(goal, goal.finalControls)
  const outcomes = goals.flatMap((goal) =>
    describeGoal(goal, measureChange(current.spectrumDb, goal))
  )
  return { preset: current.preset, outcomes }
}

/** Side effects come first and limits last, so that later goals correct what earlier ones disturb. */
function sortGoals(goals: Goal[]): Goal[] {
  const getRank = ({ isImplied, changeDb }: Goal) => Number(!isImplied) + Number(changeDb === 0)
  return [...goals].sort((first, second) => getRank(first) - getRank(second))
}

function listGoals(intents: Intent[]): Goal[] {
  return intents.flatMap((intent) => {
    if (intent.kind === 'filter') return createFilterGoal(intent)
    if (intent.kind === 'set' || !isZone(intent.quality)) return []
    const zone = ZONES[intent.quality]
    return intent.kind === 'adjust'
      ? createZoneGoal(zone, intent.amount * DECIBELS_PER_AMOUNT, intent.isImplied)
      : createZoneGoal(zone, 0)
  })
}

/**
 * B is matched in level, so a range is heard to move only against the bulk of the spectrum: all
 * bands but those that other requested goals move the same way.
 */
function listAnchorBands(goal: Goal, goals: Goal[]): number[] {
  const bands = [...BAND_FREQUENCIES.keys()]
  const parallelBands = goals
    .filter((other) => other !== goal && !other.isImplied && other.changeDb * goal.changeDb > 0)
    .flatMap(({ range }) => selectBands(bands, range))
  const ownBands = selectBands(bands, goal.range)
  return selectBands(bands).filter(
    (band) => ownBands.includes(band) || !parallelBands.includes(band)
  )
}

function createZoneGoal(zone: ZoneDefinition, changeDb: number, isImplied = false): Goal {
  const { label, range, knobs, shape, frequency } = zone
  const changeEq: Control = (preset, gain) => changeExistingEq(preset, { shape, frequency, gain })
  const controls = [
    ...knobs.map(
      (knob): Control =>
        (preset, missingDb) =>
          turnKnob(preset, knob, missingDb)
    ),
    changeEq,
  ]
  if (!isImplied) controls.push((preset, gain) => addEq(preset, { shape, frequency, gain }))
  return { label, range, changeDb, controls, finalControls: [changeEq], isImplied }
}

function createFilterGoal(filter: FilterIntent): Goal {
  const { shape, frequency, gain } = filter
  const goal = {
    changeDb: hasGain(shape) ? gain : CUT_CHANGE_DB,
    controls: [setCabinetCut, changeExistingEq, addEq].map(
      (edit) => (preset: Preset) => edit(preset, filter)
    ),
    finalControls: [],
    isExact: true,
  }
  if (shape === 'bell')
    return { ...goal, label: `Around ${frequency} Hz`, range: [frequency, frequency] }
  return shape.startsWith('low')
    ? { ...goal, label: `Below ${frequency} Hz`, range: [frequency / 2, frequency] }
    : { ...goal, label: `Above ${frequency} Hz`, range: [frequency, frequency * 2] }
}

function isReached(goal: Goal, changeDb: number): boolean {
  if (goal.changeDb === 0) return Math.abs(changeDb) <= KEEP_TOLERANCE_DB
  return changeDb / goal.changeDb >= SUFFICIENT_FRACTION
}

function describeGoal(goal: Goal, changeDb: number): Outcome[] {
  const { label } = goal
  if (goal.changeDb === 0 && isReached(goal, changeDb)) return [{ label, status: 'kept', changeDb }]
  if (changeDb * Math.sign(goal.changeDb) >= MIN_PROGRESS_DB) {
    return [{ label, status: changeDb > 0 ? 'raised' : 'lowered', changeDb }]
  }
  return goal.isImplied
    ? []
    : [{ label, status: 'failed', changeDb, reason: 'It did not respond as you asked.' }]
}
