import {
  getBlockDefinition,
  type BlockType,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import type { Unit } from '@tonekiln/rig/catalog/definition'
import { resolveNamedValues, type NamedValues } from '@tonekiln/rig/catalog/named-values'
import { listVisibleParameters } from '@tonekiln/rig/catalog/parameter-values'
import { setBypassed, setParameterPerScene, setParameters } from '@tonekiln/rig/edits/block-edits'
import { moveBlock, removeBlock } from '@tonekiln/rig/edits/chain-edits'
import type { Block, Preset } from '@tonekiln/rig/model/preset'
import { getLocationAfter } from '@tonekiln/rig/model/preset-queries'
import {
  insertInSignalOrder,
  listActiveBlocks,
  listInstrumentBlocks,
  listInstrumentPaths,
} from '@tonekiln/rig/tone/instrument-chain'
import type { Knob, TraitDefinition } from './qualities'

/** Lets a factor raise a mix or a depth from zero. */
const MIN_SCALED_PERCENT = 8

/** Turns `knob` on every active block that shows it. `types` serves a knob that names no type. */
export function turnKnob(
  preset: Preset,
  knob: Knob,
  amount: number,
  types: BlockType[] = []
): Preset {
  if (knob.isOnlyLowered && amount > 0) return preset
  return listActiveBlocks(preset, knob.type ? [knob.type] : types).reduce((edited, block) => {
    const value = computeKnobValue(block, knob, amount)
    return value === undefined
      ? edited
      : setParameters(edited, block.id, { [knob.parameterId]: value })
  }, preset)
}

/** Gives `values` to the trait's active block, or else to one that was off, or else to a new one. */
export function enableSource(
  preset: Preset,
  { source }: TraitDefinition,
  namedValues: NamedValues = {}
): Preset {
  if (!source) return preset
  const values = resolveNamedValues(source.type, namedValues)
  const blocks = listInstrumentBlocks(preset).filter(({ type }) => type === source.type)
  const block = blocks.find(({ bypassed }) => !bypassed) ?? blocks.at(0)
  if (block) return configureBlock(preset, block, values)
  const inserted = insertInSignalOrder(preset, source.type, {
    ...resolveNamedValues(source.type, source.values),
    ...values,
  })
  return namedValues.voicing === 'doubler' ? moveDoublersAfterAmp(inserted) : inserted
}

/** A pitch block is inserted before the amp, which would sum a doubler's two copies to mono. */
function moveDoublersAfterAmp(preset: Preset): Preset {
  return listInstrumentPaths(preset).reduce((edited, { blocks }) => {
    const doubler = blocks.find(({ type }) => type === 'pitch')
    const lastStage = blocks.filter(({ type }) => ['drive', 'amp', 'cab'].includes(type)).at(-1)
    if (!doubler || !lastStage) return edited
    // moveBlock detaches the block first, so the destination index must not count it.
    const destination = getLocationAfter(removeBlock(edited, doubler.id), lastStage)
    return moveBlock(edited, doubler.id, destination)
  }, preset)
}

/** A block that is off here was set up for other scenes, so they keep their values. */
function configureBlock(preset: Preset, { id, bypassed }: Block, values: ParameterValues): Preset {
  const perSceneIds = bypassed && preset.scenes.length > 1 ? Object.keys(values) : []
  const prepared = perSceneIds.reduce(
    (edited, parameterId) => setParameterPerScene(edited, id, parameterId, true),
    preset
  )
  return setBypassed(setParameters(prepared, id, values), id, false)
}

export function findVisibleParameter({ type, params }: Block, parameterId: string) {
  return listVisibleParameters(getBlockDefinition(type), params).find(
    ({ id }) => id === parameterId
  )
}

function computeKnobValue(block: Block, knob: Knob, amount: number): number | undefined {
  const { parameterId, step = 0, factor, max = Infinity } = knob
  const parameter = findVisibleParameter(block, parameterId)
  if (!parameter) return undefined
  const current = block.params[parameterId]
  if (parameter.kind !== 'range') return stepChoice(parameterId, current, step * amount)
  const isRaisedFromZero = amount > 0 && ['mix', 'depth'].includes(parameterId)
  const base = isRaisedFromZero ? Math.max(current, MIN_SCALED_PERCENT) : current
  const value = factor ? base * factor ** amount : current + step * amount
  const scale = getRoundingScale(parameter.unit, value)
  return Math.min(Math.round(value * scale) / scale, Math.max(max, current))
}

/** Keeps values as round as a player would dial them. */
function getRoundingScale(unit: Unit, value: number): number {
  if (unit === 'percent' || value >= 100) return 1
  return unit === 'decibels' ? 10 : 100
}

/** Tempo sync is never turned on or off: its first option is Off. */
function stepChoice(parameterId: string, current: number, steps: number): number {
  const next = current + Math.sign(steps) * Math.ceil(Math.abs(steps))
  if (parameterId !== 'sync') return next
  return current === 0 ? 0 : Math.max(1, next)
}
