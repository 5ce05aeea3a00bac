import { findParameter, getDefaultParameters } from '@tonekiln/rig/catalog/catalog'
import { isValidValue } from '@tonekiln/rig/catalog/parameter-values'
import { setParameters } from '@tonekiln/rig/edits/block-edits'
import { hasGain, readEqBands, writeEqBand, type EqBand } from '@tonekiln/rig/eq/bands'
import type { Preset } from '@tonekiln/rig/model/preset'
import { insertInSignalOrder, listActiveBlocks } from '@tonekiln/rig/tone/instrument-chain'
import type { FilterIntent } from './intents'

export type FilterChange = Omit<FilterIntent, 'kind'>

const BELL_Q = 1
const CUT_Q = 0.71
/** A band in use is changed further only if it lies this close, in octaves. */
const MAX_BAND_DISTANCE = 0.1

export function setCabinetCut(preset: Preset, { shape, frequency }: FilterChange): Preset {
  const parameter = findParameter('cab', shape)
  if (!parameter || !isValidValue(parameter, frequency)) return preset
  return listActiveBlocks(preset, ['cab']).reduce(
    (edited, { id }) => setParameters(edited, id, { [shape]: frequency }),
    preset
  )
}

/** Uses the last active EQ. Changes nothing if there is none, or if all its bands are in use. */
export function changeExistingEq(preset: Preset, change: FilterChange): Preset {
  const block = listActiveBlocks(preset, ['eq']).at(-1)
  return block
    ? setParameters(preset, block.id, computeBandValues(readEqBands(block.params), change))
    : preset
}

/** Adds no EQ while an existing one can make the change. */
export function addEq(preset: Preset, change: FilterChange): Preset {
  const changed = changeExistingEq(preset, change)
  if (changed !== preset) return changed
  return insertInSignalOrder(
    preset,
    'eq',
    computeBandValues(readEqBands(getDefaultParameters('eq')), change)
  )
}

function computeBandValues(bands: EqBand[], change: FilterChange) {
  const getDistance = ({ frequency }: EqBand) => Math.abs(Math.log2(frequency / change.frequency))
  const nearestFirst = [...bands].sort((first, second) => getDistance(first) - getDistance(second))
  const matching = nearestFirst.find(
    (band) =>
      band.isEnabled &&
      band.shape === change.shape &&
      (!hasGain(band.shape) || getDistance(band) < MAX_BAND_DISTANCE)
  )
  if (matching) {
    const gain = matching.gain + change.gain
    return writeEqBand(bands.indexOf(matching) + 1, {
      ...matching,
      frequency: change.frequency,
      gain,
    })
  }
  const unused = nearestFirst.find((band) => hasGain(band.shape) && band.gain === 0)
  if (!unused) return {}
  const { shape, frequency, gain } = change
  return writeEqBand(bands.indexOf(unused) + 1, {
    isEnabled: true,
    shape,
    frequency,
    gain,
    q: shape === 'bell' ? BELL_Q : CUT_Q,
  })
}
