import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { computeGridLayout, findTileIndex, getTileOrigin } from '@/components/live/grid-layout'

describe("Live's grid", () => {
  test.each([
    [358, 520, 2],
    [1300, 560, 4],
  ])('fits eight tiles in %d x %d with %d columns', (width, height, columnCount) => {
    const grid = computeGridLayout(8, { width, height })
    expect(grid.columnCount).toBe(columnCount)
    expect(grid.height).toBeLessThanOrEqual(height)
  })

  test.each([
    [288, 270],
    [358, 540],
    [610, 315],
    [1300, 560],
  ])('leaves no empty cell beside three tiles in %d x %d', (width, height) => {
    expect([1, 3]).toContain(computeGridLayout(3, { width, height }).columnCount)
  })

  test('finds each tile at its own origin', () => {
    const size = fc.record({ width: fc.integer({ min: 200, max: 2000 }), height: fc.nat(1500) })
    const property = fc.property(
      fc.integer({ min: 1, max: 32 }),
      size,
      fc.nat(),
      (tileCount, gridSize, seed) => {
        const grid = computeGridLayout(tileCount, gridSize)
        expect(findTileIndex(grid, getTileOrigin(grid, seed % tileCount))).toBe(seed % tileCount)
      }
    )
    fc.assert(property)
  })
})
