import type { Preset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { bypassBlocks, listActiveBlocks } from '@tonekiln/rig/tone/instrument-chain'
import { REMOVAL_AMOUNT, type AdjustIntent, type EnableIntent, type Outcome } from './intents'
import { isTailMasked, measureTrait, type EditContext } from './measure-trait'
import { TRAITS, type TraitDefinition } from './qualities'
import { enableSource, findVisibleParameter, turnKnob } from './trait-edits'

export interface EditStep {
  preset: Preset
  outcomes: Outcome[]
}

/** The measured change per unit of a request at which no further knob is turned. */
const GOAL_DB_PER_AMOUNT = 1.2
/** An edit that changes the measure by less is taken back. */
const MIN_CHANGE_DB = 0.1
/** A block is added only if the knobs reach less than this fraction of the goal. */
const SUFFICIENT_FRACTION = 0.4
/** How much further a knob is turned when one step would not be heard. */
const LARGE_STEP_FACTOR = 2
const KEEP_TOLERANCE_DB = 0.8
/** The step that finds out how fast a knob moves a kept trait. */
const TRIAL_AMOUNT = 0.5

/** Tries the trait's knobs in turn, and keeps those that a render shows to move it the right way. */
export async function adjustTrait(
  original: Preset,
  trait: TraitDefinition,
  { amount, isImplied }: Pick<AdjustIntent, 'amount' | 'isImplied'>,
  context: EditContext
): Promise<EditStep> {
  const startDb = await measureTrait(original, trait, context)
  const goalDb = Math.abs(amount) * GOAL_DB_PER_AMOUNT
  const step = amount * ((await isTailMasked(original, trait, context)) ? LARGE_STEP_FACTOR : 1)
  let preset = original
  let progressDb = 0

  async function tryEdit(edited: Preset): Promise<boolean> {
    if (edited === preset) return false
    const editedProgressDb =
      ((await measureTrait(edited, trait, context)) - startDb) * Math.sign(amount)
    if (!(editedProgressDb >= progressDb + MIN_CHANGE_DB)) return false
    preset = edited
    progressDb = editedProgressDb
    return true
  }

  for (const knob of trait.knobs) {
    // "No distortion" has no goal to stop at, so it turns every knob.
    if (progressDb >= goalDb && amount > -REMOVAL_AMOUNT) break
    const hasMoved = await tryEdit(turnKnob(preset, knob, step, trait.types))
    if (!hasMoved) await tryEdit(turnKnob(preset, knob, LARGE_STEP_FACTOR * step, trait.types))
  }
  if (amount > 0 && !isImplied && progressDb < goalDb * SUFFICIENT_FRACTION) {
    await tryEdit(enableAtAmount(preset, trait, { values: {}, amount }))
  }
  if (preset !== original) return createStep(preset, trait, amount > 0 ? 'raised' : 'lowered')
  return isImplied ? { preset, outcomes: [] } : createFailure(preset, trait)
}

export async function enableTrait(
  original: Preset,
  intent: EnableIntent,
  context: EditContext
): Promise<EditStep> {
  const trait = TRAITS[intent.quality]
  // Asking for an effect that already plays asks for more of it, so its level must not drop.
  const [playing] = intent.amount > 0 ? listActiveBlocks(original, trait.types) : []
  const [{ parameterId }] = trait.knobs
  const { [parameterId]: level, ...otherValues } = intent.values
  const needsRaising = playing !== undefined && !(Number(level) > playing.params[parameterId])
  const preset = enableAtAmount(
    original,
    trait,
    needsRaising ? { ...intent, values: otherValues } : intent
  )
  if (hasOnlyHiddenValues(preset, trait, intent))
    return createStep(original, trait, 'failed', 'This type of the effect has no such knob.')
  if (needsRaising) {
    const raised = await adjustTrait(preset, trait, intent, context)
    if (raised.preset !== preset || preset === original) return raised
  }
  if (preset === original) return createStep(preset, trait, 'kept')
  const withEffectDb = await measureTrait(preset, trait, context)
  const withoutEffectDb = await measureTrait(bypassBlocks(preset, trait.types), trait, context)
  if (withEffectDb - withoutEffectDb >= MIN_CHANGE_DB) return createStep(preset, trait, 'set')
  return createStep(original, trait, 'failed', 'It could not be heard in this chain.')
}

/** Takes back what the request's other changes have done to a trait that it asks to keep. */
export async function keepTrait(
  edited: Preset,
  original: Preset,
  trait: TraitDefinition,
  context: EditContext
): Promise<EditStep> {
  const originalDb = await measureTrait(original, trait, context)
  const measureDrift = async (preset: Preset) =>
    (await measureTrait(preset, trait, context)) - originalDb
  const driftDb = await measureDrift(edited)
  if (Math.abs(driftDb) <= KEEP_TOLERANCE_DB) return createStep(edited, trait, 'kept')
  // "Don't touch the delay" forbids turning its knobs, even to make up for another change.
  for (const knob of trait.isEffect ? [] : trait.knobs) {
    const trialAmount = -Math.sign(driftDb) * TRIAL_AMOUNT
    const trial = turnKnob(edited, knob, trialAmount, trait.types)
    const correctedFraction = trial === edited ? 0 : 1 - (await measureDrift(trial)) / driftDb
    if (correctedFraction <= 0) continue
    const preset = turnKnob(edited, knob, trialAmount / correctedFraction, trait.types)
    if (Math.abs(await measureDrift(preset)) <= KEEP_TOLERANCE_DB)
      return createStep(preset, trait, 'kept')
  }
  return createStep(edited, trait, 'failed', 'It moved with the other changes.')
}

export function removeTrait(original: Preset, trait: TraitDefinition): EditStep {
  const preset = bypassBlocks(original, trait.types)
  return preset === original ? createFailure(preset, trait) : createStep(preset, trait, 'removed')
}

/** A Sustainer ignores the threshold, which only the Studio compressor shows. */
function hasOnlyHiddenValues(
  preset: Preset,
  { source }: TraitDefinition,
  { values }: EnableIntent
) {
  const [block] = listActiveBlocks(preset, source ? [source.type] : [])
  const parameterIds = Object.keys(values)
  if (!block || parameterIds.length === 0) return false
  return !parameterIds.some((parameterId) => findVisibleParameter(block, parameterId))
}

/** A new block starts weaker for "a touch of" and stronger for "lots of". */
function enableAtAmount(
  preset: Preset,
  trait: TraitDefinition,
  { values, amount }: Pick<EnableIntent, 'values' | 'amount'>
) {
  const enabled = enableSource(preset, trait, values)
  const knob = trait.knobs.find(({ type }) => !type || type === trait.source?.type)
  const isAdded = listBlocks(enabled).length > listBlocks(preset).length
  return knob && isAdded && amount > 0 ? turnKnob(enabled, knob, amount - 1, trait.types) : enabled
}

function createFailure(preset: Preset, trait: TraitDefinition): EditStep {
  const isPresent = listActiveBlocks(preset, trait.types).length > 0
  const reason = isPresent
    ? 'These blocks can’t take it any further.'
    : 'No block in this scene controls it.'
  return createStep(preset, trait, 'failed', reason)
}

function createStep(
  preset: Preset,
  { label }: TraitDefinition,
  status: Outcome['status'],
  reason?: string
): EditStep {
  return { preset, outcomes: [{ label, status, reason }] }
}
