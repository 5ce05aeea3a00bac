import { findParameter, getBlockDefinition, type BlockType } from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import { resolveNamedValues, type NamedValues } from '@tonekiln/rig/catalog/named-values'
import { findSelectedOption } from '@tonekiln/rig/catalog/parameter-values'
import { setBypassed, setParameters } from '@tonekiln/rig/edits/block-edits'
import { updatePath } from '@tonekiln/rig/edits/chain-edits'
import type { Block, Preset } from '@tonekiln/rig/model/preset'
import { listActiveBlocks, listInstrumentPaths } from '@tonekiln/rig/tone/instrument-chain'
import type { EditStep } from './edit-traits'
import type { Outcome } from './intents'
import { FLOOR_DB, measureTrait, type EditContext } from './measure-trait'
import { MODULATION_TYPES, TRAITS, type Trait } from './qualities'

const STEREO_TYPES: BlockType[] = [...MODULATION_TYPES, 'delay', 'reverb', 'pitch', 'mixer']
const LABEL = 'Mono'

/** Makes both channels equal. A block that has no mono setting is bypassed. */
export async function makePresetMono(original: Preset, context: EditContext): Promise<EditStep> {
  const blocks = listActiveBlocks(original, STEREO_TYPES)
  const bypassedBlocks = blocks.filter(isAlwaysStereo)
  const preset = bypassedBlocks.reduce(
    (edited, { id }) => setBypassed(edited, id, true),
    centerPaths(blocks.reduce(setMonoValues, original))
  )
  if ((await measureTrait(preset, TRAITS.width, context)) > FLOOR_DB)
    return createFailure(original, 'A stereo IR keeps the two sides apart.')
  const bypassOutcomes = bypassedBlocks.map(({ type }): Outcome => ({
    label: getBlockDefinition(type).label,
    status: 'removed',
    reason: 'It only plays in stereo.',
  }))
  const panOutcomes = listInstrumentPaths(original)
    .filter(({ pan }) => pan !== 0)
    .map(({ label }): Outcome => ({
      label: `Path ${label}`,
      status: 'set',
      reason: 'Its pan is centred.',
    }))
  const status = preset === original ? 'kept' : 'set'
  return { preset, outcomes: [{ label: LABEL, status }, ...bypassOutcomes, ...panOutcomes] }
}

/** Changes only the blocks of `effect`, and bypasses none. */
export function makeEffectMono(original: Preset, effect: Trait): EditStep {
  const blocks = listActiveBlocks(original, TRAITS[effect].types)
  if (blocks.length === 0) return createFailure(original, 'No block in this scene controls it.')
  if (blocks.some(isAlwaysStereo))
    return createFailure(original, 'That effect only plays in stereo.')
  const preset = blocks.reduce(setMonoValues, original)
  return { preset, outcomes: [{ label: LABEL, status: preset === original ? 'kept' : 'set' }] }
}

function isAlwaysStereo(block: Block): boolean {
  return block.type === 'reverb' || getVoicingId(block) === 'doubler'
}

function setMonoValues(preset: Preset, block: Block): Preset {
  return setParameters(preset, block.id, resolveNamedValues(block.type, getMonoValues(block)))
}

function getMonoValues(block: Block): NamedValues {
  if (block.type === 'mixer') return { pan1: 0, pan2: 0 }
  if (getVoicingId(block) === 'pingPong') return { voicing: 'digital' }
  return findParameter(block.type, 'width') ? { width: 0 } : {}
}

function centerPaths(preset: Preset): Preset {
  return listInstrumentPaths(preset).reduce(
    (edited, { label }) => updatePath(edited, label, { pan: 0 }),
    preset
  )
}

function getVoicingId({ type, params }: Block): string | undefined {
  return findSelectedOption(getBlockDefinition(type), params, VOICING_PARAMETER_ID)?.id
}

function createFailure(preset: Preset, reason: string): EditStep {
  return { preset, outcomes: [{ label: LABEL, status: 'failed', reason }] }
}
