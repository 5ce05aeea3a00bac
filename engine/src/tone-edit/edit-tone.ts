import type { Preset } from '@tonekiln/rig/model/preset'
import { measureRenderedRmsDb, trimToLevel } from '../analysis/match-level'
import { runAnalysis, type RenderEnvironment, type ToneAnalyzer } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import { editSpectrum } from './edit-spectrum'
import { adjustTrait, enableTrait, keepTrait, removeTrait, type EditStep } from './edit-traits'
import { DECIBELS_PER_AMOUNT, type Intent, type Outcome } from './intents'
import { makeEffectMono, makePresetMono } from './make-mono'
import type { EditContext } from './measure-trait'
import { isTrait, TRAITS } from './qualities'
import { setKnob } from './set-knob'

export interface ToneEditRequest extends RenderEnvironment {
  preset: Preset
  intents: Intent[]
  riff: Float32Array
}

export interface ToneEditResult extends EditStep {
  /** How much louder the result is than the request's preset. It is 0 unless the player asked. */
  levelChangeDb: number
}

type Stage = (preset: Preset) => EditStep | Promise<EditStep>

export function editTone(
  request: ToneEditRequest,
  jobContext: JobContext
): Promise<ToneEditResult> {
  const { preset: original, intents, riff } = request
  return runAnalysis(request, jobContext, async (analyzer) => {
    const context = createEditContext(analyzer, riff)
    const measureRmsDb = async (preset: Preset) =>
      measureRenderedRmsDb(analyzer, await context.renderRiff(preset))
    const originalRmsDb = await measureRmsDb(original)
    const outcomes: Outcome[] = []
    let preset = original
    const stages = listStages(original, intents, context)
    for (const [index, runStage] of stages.entries()) {
      // Measuring the original and matching the level count as a stage each.
      jobContext.reportProgress((index + 1) / (stages.length + 2))
      const step = await runStage(preset)
      preset = step.preset
      outcomes.push(...step.outcomes)
    }
    jobContext.reportProgress((stages.length + 1) / (stages.length + 2))
    const requestedChangeDb = readLevelChangeDb(intents)
    const levelled = trimToLevel(
      preset,
      await measureRmsDb(preset),
      originalRmsDb + requestedChangeDb
    )
    const levelChangeDb = requestedChangeDb === 0 ? 0 : levelled.rmsDb - originalRmsDb
    if (requestedChangeDb !== 0) outcomes.push(describeLevelChange(levelChangeDb))
    return { preset: levelled.preset, outcomes, levelChangeDb }
  })
}

function createEditContext(analyzer: ToneAnalyzer, riff: Float32Array): EditContext {
  const renders = new WeakMap<Preset, Float32Array[]>()
  async function renderRiff(preset: Preset): Promise<Float32Array[]> {
    const channels = renders.get(preset) ?? (await analyzer.renderPreset(preset, riff))
    renders.set(preset, channels)
    return channels
  }
  return { analyzer, riff, renderRiff }
}

/** Traits come first and limits last, so that each stage corrects what the earlier ones disturb. */
function listStages(original: Preset, intents: Intent[], context: EditContext): Stage[] {
  const keptTraits = intents.flatMap((intent) =>
    intent.kind === 'keep' && isTrait(intent.quality) ? TRAITS[intent.quality] : []
  )
  const setStages = intents.flatMap((intent) =>
    intent.kind === 'set' ? (preset: Preset) => setKnob(preset, intent) : []
  )
  return [
    ...intents.flatMap((intent) => createTraitStage(intent, context) ?? []),
    ...intents.flatMap((intent) => createMonoStage(intent, context) ?? []),
    ...setStages,
    (preset) => editSpectrum(preset, original, intents, context),
    ...keptTraits.map((trait) => (preset: Preset) => keepTrait(preset, original, trait, context)),
    // A knob that the player has set goes back there, if a later stage has turned it.
    ...setStages.map((runStage) => (preset: Preset) => ({ ...runStage(preset), outcomes: [] })),
  ]
}

function createTraitStage(intent: Intent, context: EditContext): Stage | undefined {
  if (intent.kind === 'enable') return (preset) => enableTrait(preset, intent, context)
  if (intent.kind === 'remove') return (preset) => removeTrait(preset, TRAITS[intent.quality])
  if (intent.kind !== 'adjust' || !isTrait(intent.quality)) return undefined
  const trait = TRAITS[intent.quality]
  return (preset) => adjustTrait(preset, trait, intent, context)
}

function createMonoStage(intent: Intent, context: EditContext): Stage | undefined {
  if (intent.kind !== 'mono') return undefined
  const { quality } = intent
  return (preset) =>
    quality === 'width' ? makePresetMono(preset, context) : makeEffectMono(preset, quality)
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
