import { expect, test } from 'vitest'
import {
  advanceMeter,
  isOverloadHeld,
  METER_FLOOR_DB,
  SILENT_METER,
  SILENT_SAMPLE,
} from '@/components/meters/meter-ballistics'

const CLIPPED_METER = advanceMeter(SILENT_METER, { peak: 1.5, isOverloaded: true }, 1000)

const advanceSilence = (durationMs) =>
  advanceMeter(CLIPPED_METER, SILENT_SAMPLE, CLIPPED_METER.timeMs + durationMs)

test('the level rises to a peak at once', () => {
  expect(advanceMeter(SILENT_METER, { peak: 0.5, isOverloaded: false }, 1).levelDb).toBeCloseTo(
    -6.02
  )
})

test('the peak is held while the level falls', () => {
  expect(advanceSilence(500)).toMatchObject({ levelDb: -20, heldPeakDb: 0 })
})

test('level and peak come to rest at the floor', () => {
  expect(advanceSilence(3000)).toMatchObject({
    levelDb: METER_FLOOR_DB,
    heldPeakDb: METER_FLOOR_DB,
  })
})

test('a clip is held for five seconds', () => {
  expect([4900, 5100].map(advanceSilence).map(isOverloadHeld)).toEqual([true, false])
})
