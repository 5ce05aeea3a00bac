import { describe, expect, test } from 'vitest'
import { formatCaptainFiles } from '../../src/midi/captain-files'
import { layOutCaptain } from '../../src/midi/captain-layout'
import { createMapping } from '../../src/midi/mapping-edits'
import { createStandardMappings } from '../../src/midi/standard-layout'

const STANDARD_MAPPINGS = createStandardMappings([], [])

describe.each([4, 5])('the files for firmware %d', (firmware) => {
  const texts = formatPages(STANDARD_MAPPINGS, firmware)

  test('hold only ASCII sections and bracketed values', () => {
    for (const line of texts.join('\n').split('\n'))
      expect(line).toMatch(/^(\[\w+\]|[\w.]+ = (\[\w*\])+|)$/)
  })

  test('put wah on CC 1 and volume on CC 11 on every page', () => {
    for (const text of texts)
      expect(text.match(/exp._CC.*/g)).toEqual(['exp1_CC = [1]', 'exp2_CC = [11]'])
  })

  test("send each mapped number from one switch, on the player's channel", () => {
    const controllers = [...texts.join('').matchAll(/\[3\]\[CC\]\[(\d+)\]\[127\]/g)].map(([, cc]) =>
      Number(cc)
    )
    expect(controllers.sort()).toEqual(STANDARD_MAPPINGS.map(({ cc }) => cc).sort())
  })

  test('alternate 127 and 0 for a latching switch', () => {
    const [text] = formatPages(
      [createMapping({ target: 'tuner', cc: 80, switchMode: 'latching' })],
      firmware
    )
    expect(text).toMatch(/keytimes = \[2\][^]*short_dw2 = \[3\]\[CC\]\[80\]\[0\]/)
  })

  test('send 0 after a short and a long hold of a momentary switch', () => {
    const [text] = formatPages(
      [createMapping({ target: 'tuner', cc: 80, switchMode: 'momentary' })],
      firmware
    )
    expect(text).toContain('short_up1 = [3][CC][80][0]\nlong_up1 = [3][CC][80][0]')
  })

  test('do not change the song while a switch is held to turn the page', () => {
    expect(texts[0]).toContain('short_up1 = [3][CC][111][127]')
  })
})

test.each([
  [4, 0, 'globalsetup PAGE key0 key1 key2 key3 key4 key5 key6 key7 key8 key9'],
  [4, 2, 'PAGE key0 key1 key2 key3 key4 key5 key6 key7 key8 key9'],
  [5, 2, 'GlobalSetup key1 key2 key3 key4 key5 keyA keyB keyC keyD keyE'],
])('firmware %d gets its own sections on page %d', (firmware, pageIndex, expectedNames) => {
  const text = formatPages(STANDARD_MAPPINGS, firmware)[pageIndex]
  expect(text.match(/(?<=^\[)\w+/gm).join(' ')).toBe(expectedNames)
})

test('firmware 5 gets commands that turn the page', () => {
  for (const text of formatPages(STANDARD_MAPPINGS, 5)) {
    expect(text.match(/long1 = .*/g)).toEqual([
      'long1 = [preset][value_inc]',
      'long1 = [preset][value_dec]',
    ])
  }
})

function formatPages(mappings, firmware) {
  return formatCaptainFiles(layOutCaptain(mappings, []), { firmware, channel: 3 }).map(
    ({ text }) => text
  )
}
