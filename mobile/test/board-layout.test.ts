import { addBlock, moveBlock, splitPath } from '@tonekiln/rig/edits/chain-edits'
import { createBlock, createPreset } from '@tonekiln/rig/model/defaults'
import { SECTIONS } from '@tonekiln/rig/model/path-layout'
import { getBlockLocation, listBlocks } from '@tonekiln/rig/model/preset-queries'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { findAdjacentLocation, getDropDestination } from '@/components/board/block-destinations'
import {
  BOARD_METRICS,
  computeBoardLayout,
  findDropTarget,
  NODE_SIZE,
  PEDAL_HEIGHT,
} from '@/components/board/board-layout'

const sectionTypes = fc.array(fc.constantFrom('cab', 'eq'), { maxLength: 4 })
const pathSections = fc.oneof(fc.tuple(sectionTypes), fc.tuple(...SECTIONS.map(() => sectionTypes)))
const presets = fc.record({ A: pathSections, B: pathSections }).map(buildPreset)
const boards = fc
  .tuple(presets, fc.constantFrom(...BOARD_METRICS), fc.integer({ min: 300, max: 2000 }))
  .map(([preset, metrics, minWidth]) => ({
    preset,
    layout: computeBoardLayout(preset.paths, metrics, minWidth),
  }))

test('the board holds every block, in signal order', () => {
  fc.assert(
    fc.property(boards, ({ preset, layout }) => {
      expect(layout.nodes.flatMap(({ block }) => block ?? [])).toEqual(listBlocks(preset))
    })
  )
})

test('no two nodes overlap', () => {
  fc.assert(
    fc.property(boards, ({ layout }) => {
      const boxes = layout.nodes.map((node) => getBox(layout, node))
      expect(
        boxes.filter((box) => boxes.some((other) => other !== box && hasIntersection(box, other)))
      ).toEqual([])
    })
  )
})

test('every node lies inside the board', () => {
  fc.assert(
    fc.property(boards, ({ layout }) => {
      const isOutside = ({ left, right, top, bottom }) =>
        left < 0 || top < 0 || right > layout.width || bottom > layout.height
      expect(layout.nodes.map((node) => getBox(layout, node)).filter(isOutside)).toEqual([])
    })
  )
})

test('a drop on a slot targets that slot', () => {
  fc.assert(
    fc.property(boards, ({ layout }) => {
      for (const slot of layout.nodes.filter(({ kind }) => kind === 'slot')) {
        expect(findDropTarget(layout, getCenter(slot)).location).toEqual(slot.location)
      }
    })
  )
})

test('a pedal dropped where it stands does not move', () => {
  fc.assert(
    fc.property(boards, ({ preset, layout }) => {
      for (const pedal of layout.nodes.filter(({ kind }) => kind === 'pedal')) {
        const { location } = findDropTarget(layout, getCenter(pedal))
        expect(getDropDestination(getBlockLocation(preset, pedal.key), location)).toBeUndefined()
      }
    })
  )
})

test('moving right crosses the split and the mixer, and stops at the end', () => {
  let preset = buildPreset({ A: [['eq'], ['cab'], [], []] })
  const blockId = listBlocks(preset)[0].id
  const visited = []
  for (let next; (next = findAdjacentLocation(preset, blockId, 1));) {
    visited.push(`${next.section} ${next.index}`)
    preset = moveBlock(preset, blockId, next)
  }
  expect(visited).toEqual(['lane1 0', 'lane1 1', 'after 0'])
})

function buildPreset(sectionsByPath) {
  let preset = createPreset()
  for (const [path, sections] of Object.entries(sectionsByPath)) {
    if (sections.length > 1) preset = splitPath(preset, path, 0)
    for (const [sectionIndex, types] of sections.entries()) {
      const location = { path, section: SECTIONS[sectionIndex], index: 0 }
      for (const type of types)
        preset = addBlock(preset, createBlock(type), location, { isPro: false })
    }
  }
  return preset
}

function getCenter({ x, y, width }) {
  return { x: x + width / 2, y }
}

function getBox({ metrics }, { kind, x, y, width }) {
  const height = kind === 'pedal' ? PEDAL_HEIGHT * metrics.pedalScale : NODE_SIZE
  return { left: x, right: x + width, top: y - height / 2, bottom: y + height / 2 }
}

function hasIntersection(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  )
}
