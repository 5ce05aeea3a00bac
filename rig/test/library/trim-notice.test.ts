import { expect, test } from 'vitest'
import { getTrimNotice } from '../../src/library/trim-notice'

test.each([
  [2, undefined],
  [2.001, 'This IR is 2.01 s long and was trimmed to 2 s.'],
  [3.5, 'This IR is 3.5 s long and was trimmed to 2 s.'],
])('the notice for %f seconds is: %s', (durationSeconds, expectedNotice) => {
  expect(getTrimNotice({ durationSeconds })).toBe(expectedNotice)
})
