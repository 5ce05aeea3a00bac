import { setParameters } from '@tonekiln/rig/edits/block-edits'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listActiveBlocks } from '@tonekiln/rig/tone/instrument-chain'
import type { EditStep } from './edit-traits'
import type { SetIntent } from './intents'
import { resolveKnobValue } from './knob-positions'
import { DIALS, MODULATION_TYPES, type Knob } from './qualities'
import { findVisibleParameter } from './trait-edits'

/** Sets the first of the quality's knobs that an active block shows. It adds no block. */
export function setKnob(original: Preset, { quality, position }: SetIntent): EditStep {
  const { label, knobs } = DIALS[quality] ?? { label: quality, knobs: [] }
  const [settings] = knobs.map(listSettings).filter(({ length }) => length > 0)
  if (!settings) {
    const reason = 'No block in this scene has that knob. Ask for more or less instead.'
    return { preset: original, outcomes: [{ label, status: 'failed', reason }] }
  }
  const preset = settings.reduce(
    (edited, { blockId, values }) => setParameters(edited, blockId, values),
    original
  )
  return { preset, outcomes: [{ label, status: preset === original ? 'kept' : 'set' }] }

  function listSettings({ type, parameterId }: Knob) {
    return listActiveBlocks(original, type ? [type] : MODULATION_TYPES).flatMap((block) => {
      const parameter = findVisibleParameter(block, parameterId)
      const value = parameter?.kind === 'range' ? resolveKnobValue(parameter, position) : undefined
      return value === undefined ? [] : { blockId: block.id, values: { [parameterId]: value } }
    })
  }
}
