import { addBlock } from '../../src/edits/chain-edits'
import { createBlock, createPreset } from '../../src/model/defaults'
import { getPath } from '../../src/model/preset-queries'

export const FREE = { isPro: false }
const PRO = { isPro: true }

export function appendBlock(preset, type, path = 'A') {
  return addBlock(preset, createBlock(type), { path, section: 'before', index: Infinity }, PRO)
}

export function createChain(...types) {
  return types.reduce((preset, type) => appendBlock(preset, type), createPreset())
}

export function getBlockId(preset, index) {
  return preset.paths[0].blocks[index].id
}

export function describePath(preset, label = 'A') {
  return getPath(preset, label).blocks.map(({ type, lane }) => (lane ? `${type}@${lane}` : type))
}
