import type { Preset } from '@tonekiln/rig/model/preset'
import { matchLevel, measureAudibleRmsDb } from '../analysis/match-level'
import { runAnalysis, type RenderEnvironment } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import { editSpectrum } from './edit-spectrum'
import { adjustTrait, enableTrait, removeTrait, type EditStep } from './edit-traits'
import { DECIBELS_PER_AMOUNT, type Intent, type Outcome } from './intents'
import { measureTrait, type EditContext } from './measure-trait'
import { isTrait, TRAITS } from './qualities'

export interface ToneEditRequest extends RenderEnvironment {
  preset: Preset
  intents: Intent[]
  riff: Float32Array
}

export interface ToneEditResult extends EditStep {
  /** How much louder the result is than the request's preset. It is 0 unless the player asked. */
  levelChangeDb: number
}

const KEEP_TOLERANCE_DB = 1.5

export function editTone(
  request: ToneEditRequest,
  jobContext: JobContext
): Promise<ToneEditResult> {
  const { preset: original, intents, riff } = request
  return runAnalysis(request, jobContext, async (analyzer) => {
    const context = { analyzer, riff }
    const originalRmsDb = await measureAudibleRmsDb(analyzer, original, riff)
    const outcomes: Outcome[] = []
    let preset = original
    for (const [index, intent] of intents.entries()) {
      const step = await applyTraitIntent(preset, intent, context)
      preset = step.preset
      outcomes.push(...step.outcomes)
      jobContext.reportProgress((index + 1) / (intents.length + 1))
    }
    const equalized = await editSpectrum(preset, original, intents, context)
    outcomes.push(
      ...equalized.outcomes,
      ...(await checkKeptTraits(original, equalized.preset, intents, context))
    )
    const requestedChangeDb = readLevelChangeDb(intents)
    const levelled = await matchLevel(
      analyzer,
      equalized.preset,
      riff,
      originalRmsDb + requestedChangeDb
    )
    const levelChangeDb = requestedChangeDb === 0 ? 0 : levelled.rmsDb - originalRmsDb
    if (requestedChangeDb !== 0) outcomes.push(describeLevelChange(levelChangeDb))
    return { preset: levelled.preset, outcomes, levelChangeDb }
  })
}

async function applyTraitIntent(
  preset: Preset,
  intent: Intent,
  context: EditContext
): Promise<EditStep> {
  if (intent.kind === 'enable') return enableTrait(preset, intent, context)
  if (intent.kind === 'remove') return removeTrait(preset, TRAITS[intent.quality])
  if (intent.kind === 'adjust' && isTrait(intent.quality))
    return adjustTrait(preset, TRAITS[intent.quality], intent, context)
  return { preset, outcomes: [] }
}

async function checkKeptTraits(
  original: Preset,
  edited: Preset,
  intents: Intent[],
  context: EditContext
) {
  const outcomes: Outcome[] = []
  for (const intent of intents) {
    if (intent.kind !== 'keep' || !isTrait(intent.quality)) continue
    const trait = TRAITS[intent.quality]
    const changeDb =
      (await measureTrait(edited, trait, context)) - (await measureTrait(original, trait, context))
    outcomes.push(
      Math.abs(changeDb) <= KEEP_TOLERANCE_DB
        ? { label: trait.label, status: 'kept' }
        : { label: trait.label, status: 'failed', reason: 'It moved with the other changes.' }
    )
  }
  return outcomes
}

function readLevelChangeDb(intents: Intent[]): number {
  const adjustments = intents.filter((intent) => intent.kind === 'adjust')
  return (
    (adjustments.find(({ quality }) => quality === 'volume')?.amount ?? 0) * DECIBELS_PER_AMOUNT
  )
}

function describeLevelChange(changeDb: number): Outcome {
  const label = 'Volume'
  if (Math.abs(changeDb) < 0.1)
    return { label, status: 'failed', reason: 'The preset level is at its limit.' }
  return { label, status: changeDb > 0 ? 'raised' : 'lowered', changeDb }
}
