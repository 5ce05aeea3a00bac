import { beforeAll, expect, test } from 'vitest'
import { playGig } from './support/gig'

const ACTION_COUNT = 200

let gig

beforeAll(async () => {
  gig = await playGig({ seconds: 40, actionCount: ACTION_COUNT })
}, 300_000)

test('no output sample is non-finite', () => {
  expect(gig.nonFiniteFrameCount).toBe(0)
})

test('no block is reset and no command is refused', () => {
  expect(gig.faults).toEqual([])
})

test('the output has no gap', () => {
  expect(gig.longestGapMs).toBeLessThan(1)
})

test('the output stays under the limiter ceiling', () => {
  expect(gig.peakDecibels).toBeLessThan(-0.999)
})

test('memory in use does not grow from the first half to the second', () => {
  const firstHalfBytes = Math.max(...gig.arenaBytes.slice(0, ACTION_COUNT / 2))
  const secondHalfBytes = Math.max(...gig.arenaBytes.slice(ACTION_COUNT / 2))
  expect(secondHalfBytes).toBeLessThan(1.25 * firstHalfBytes)
})
