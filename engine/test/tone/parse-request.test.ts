import { resolveNamedValues } from '@tonekiln/rig/catalog/named-values'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { parseRequest } from '../../src/tone-edit/parse-request'
import { TRAITS } from '../../src/tone-edit/qualities'
import { DESCRIPTION_ENTRIES } from '../../src/tone-edit/vocabulary/descriptions'
import { FAULT_ENTRIES } from '../../src/tone-edit/vocabulary/faults'
import { LEXICON, LISTED_ENTRIES } from '../../src/tone-edit/vocabulary/lexicon'
import { FREQUENT_WORDS, RESPELLINGS } from '../../src/tone-edit/vocabulary/spellings'
import { SUBJECT_ENTRIES } from '../../src/tone-edit/vocabulary/subjects'

const PHRASES = LISTED_ENTRIES.map(([phrase]) => phrase)
const TONE_ADJECTIVES = [...DESCRIPTION_ENTRIES, ...FAULT_ENTRIES]
  .filter(([, { form, moves }]) => form === 'adjective' && Object.keys(moves).length > 0)
  .map(([phrase]) => phrase)

/** Such as `-highs keep:mids`, without the side effects of words. */
function summarizeRequest(text, previousIntents = []) {
  return parseRequest(text, previousIntents)
    .intents.filter(({ isImplied }) => !isImplied)
    .map(({ kind, quality, amount }) =>
      kind === 'adjust' ? `${amount > 0 ? '+' : '-'}${quality}` : `${kind}:${quality}`
    )
    .join(' ')
}

describe('sentences', () => {
  test.each([
    ['warmer, a bit less gain', '-highs -gain'],
    ['Too fizzy!', '-top'],
    ['tighter low end but keep the mids', 'keep:mids -lows'],
    ['no reverb or delay', 'remove:reverb remove:delay'],
    ['turn the delay off', 'remove:delay'],
    ['less bass and treble', '-lows -highs'],
    ['turn the mids and presence down', '-mids -presence'],
    ['more mids less gain', '+mids -gain'],
    ['more mids too', '+mids'],
    ['it sounds dark', '+highs'],
    ['make it dark', '-highs'],
    ['it’s not warm', '-highs'],
    ['the bass is not loud enough', '+lows'],
    ["don't add reverb", 'keep:reverb'],
    ['more gain but not fizzy', 'keep:top +gain'],
    ['clean up the mud', '-lowMids'],
    ['darker repeats', '-delayTone'],
    ['the reverb is too long', '-reverbLength'],
    ['I like the reverb, just a bit less', '-reverb'],
    ['turn it down', '-volume'],
    ['more gain, less gain', ''],
  ])('"%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['too bright needs more bass', '-highs +lows'],
    ['bass up treble down', '+lows -highs'],
    ['the delay and reverb are too loud', '-delay -reverb'],
    ['less bass, mids and treble', '-lows -mids -highs'],
    ['keep the bass and mids, less treble', 'keep:lows keep:mids -highs'],
    ["love the delay but it's too loud", '-delay'],
    ['swap the delay for reverb', 'remove:delay +reverb'],
    ['a hall instead of the spring', 'enable:reverb'],
    ['do something so it sounds wide', '+width'],
    ['cut the bass and the treble a little', '-lows -highs'],
    ['a rock crunch, less distortion', '-gain'],
  ])('the clauses of "%s" read as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ["it doesn't cut through", '+upperMids'],
    ["the notes don't sustain", '+compression'],
    ['the delay is getting lost', '+delay'],
    ['my vocal is buried in reverb', '-reverb'],
    ["I can't hear the notes through the reverb", '-reverb'],
    ["sounds like I'm in a cave", '-reverb'],
    ["there's a blanket over the speaker", '+highs'],
    ['no sustain', '+compression'],
    ['I want my mids back', '+mids'],
    ['you cut too much bass', '+lows'],
  ])('the complaint "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ["don't make it so bright", '-highs'],
    ["I don't want it any brighter, just more gain", 'keep:highs +gain'],
    ['louder without distortion', 'keep:gain +volume'],
    ['could do without the delay', 'remove:delay'],
    ["it's nice and warm but needs gain", 'keep:highs +gain'],
    ['louder but still clean', 'keep:gain +volume'],
  ])('the negation or limit in "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['thin it out', '-lows -lowMids'],
    ['tone down the distortion', '-gain'],
    ['slow the tremolo down', '-speed'],
    ['tighten up flabby bass', '-lows'],
    ['bone dry', 'remove:ambience'],
    ['to bright', '-highs'],
    ['add a light overdrive', '+gain'],
    ['add distortion to the bass', '+gain'],
    ['less bass in the reverb', '-reverbLows'],
    ['fatter high notes', '+lowMids'],
    ['too reverby', '-reverb'],
    ['grindier', '+gain'],
    ['keep my loud and quiet lines more level', '+compression'],
    ['give me more level', '+volume'],
    ['make it honk', '+mids'],
    ['a big boost in the mids', '+mids'],
    ['too much down low', '-lows'],
    ['get the mids out', '-mids'],
    ['the reverb needs to go', 'remove:reverb'],
    ['cut the tail short', '-reverbLength'],
  ])('the word sense in "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['the lows are building up', '-lows'],
    ['build up the lows', '+lows'],
    ['low end build-up', '-lows'],
    ['mud is creeping up', '-lowMids'],
    ['the volume drops', '+volume'],
    ['the bass is up too high', '-lows'],
    ['the bass needs to go up', '+lows'],
    ['the fuzz loses low end', '+lows'],
    ['the drive adds too much bass', '-lows'],
    ['the chorus thins it out', '+lows +lowMids'],
    ['the compressor is killing my dynamics', '-compression'],
    ['dark and muddy', '+highs -lowMids'],
    ['the bass is masking the mids', '-lows'],
    ['the echoes blur my runs', '-delay'],
    ['the repeats pile up', '-delayRepeats'],
    ['the mids have gone missing', '+mids'],
    ['the drums are drowning me', '+volume'],
    ['on the bright side', '-highs'],
    ['the sparkle is gone', '+highs'],
    ['the growl is too subtle', '+gain'],
  ])('the report or request "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['collapse to mono', 'mono:width'],
    ['fold it down to mono', 'mono:width'],
    ['from stereo to mono', 'mono:width'],
    ['my PA is mono', 'mono:width'],
    ['back to stereo', '+width'],
    ['back to clean', '-gain'],
    ['take it down to a crunch', '-gain'],
    ['from dark to bright', '+highs'],
    ['change the chorus to a phaser', 'remove:chorus +phaser'],
  ])('the goal of "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['enough reverb already', '-reverb'],
    ['way bright', '-highs'],
    ["can't have it this loud", '-volume'],
    ["can't have too much reverb", '+reverb'],
  ])('the exclamation "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['max the reverb out', '+reverb'],
    ['light overdrive before the delays', '+gain'],
    ['darker, and turn it down 2 dB', '-highs -volume'],
    ['too bright, turn it down 2 dB', '-highs'],
  ])('the direction in "%s" applies as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['get me closer to a jazz box', '-highs'],
    ['sounds like angry bees', '-top'],
    ['I sound like I have a rotten cold', ''],
    ['make it wobble like a cassette', '+modulation'],
    ["darker than I'd like", '+highs'],
    ["there's less bass than there should be", '+lows'],
    ['as much gain as you can', '+gain'],
  ])('the comparison in "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['soften the attack', '-upperMids'],
    ['roll the tone up', '+highs'],
    ['lower mids', '-mids'],
    ['more lower mids', '+lowMids'],
    ['a looser gate', '-gate'],
    ['no brighter', 'keep:highs'],
    ['no effects', 'remove:effects'],
    ['bass 5 mids 8 treble 6', 'set:lows set:mids set:highs'],
    ['gain at 7 and reverb off', 'set:gain remove:reverb'],
    ['reverb down 10%', '-reverb'],
    ['add chorus to the 2 guitars', '+chorus'],
    ['cut the bass at 3 dB', '-lows'],
  ])('the knob in "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['the clean tone is too bright', '-highs'],
    ['we play in a church, less reverb', '-reverb'],
    ['more volume for the clean parts', '+volume'],
    ['too much gain for blues', '-gain'],
    ['more mids, the drummer is loud', '+mids'],
    ['too harsh when I play hard', '-highs'],
    ['scoop it for slapping', '-mids'],
    ['less bass for a small room', '-lows'],
    ['cut the lows so the kick has room', '-lows'],
    ["I use heavy strings and it's too dark", '+highs'],
  ])('the aside in "%s" changes nothing', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each([
    ['cut 400', { shape: 'bell', frequency: 400 }],
    ['boost 2-4k', { frequency: 2800 }],
    ['take three decibels off the bass', { quality: 'lows', amount: -1 }],
    ['a solo boost of 3 dB', { quality: 'volume', amount: 1 }],
    ['down 6 dB', { quality: 'volume', amount: -2 }],
    ['tremolo at 6 Hz', { quality: 'tremolo', values: { rate: 6 } }],
    ['add a delay, 300 ms, 30% mix', { values: { time: 300, mix: 30 } }],
    ['cut 3 dB at 400 Hz', { shape: 'bell', frequency: 400, gain: -3 }],
    ['−2,5 dB at 1.5 kHz', { shape: 'bell', frequency: 1500, gain: -2.5 }],
    ['high-pass at 90hz', { shape: 'lowCut', frequency: 90 }],
    ['add a dotted-eighth delay', { quality: 'delay', values: { sync: 'dottedEighth' } }],
    ['a 300 ms tape echo', { values: { voicing: 'tape', time: 300 } }],
    ['reverb at 30%', { quality: 'reverb', values: { mix: 30 } }],
    ['reverb at 3', { quality: 'reverb', values: { mix: 30 } }],
    ['chorus mix 30%', { quality: 'chorus', values: { mix: 30 } }],
    ['chorus rate 2 Hz', { quality: 'chorus', values: { sync: 'off', rate: 2 } }],
    ['delay 300ms mix at 20', { values: { time: 300, mix: 20 } }],
    ['gate threshold -40', { quality: 'gate', values: { threshold: -40 } }],
    ['pre-delay 40 ms', { quality: 'reverb', values: { preDelay: 40 } }],
    ['remove the 60 Hz hum', { frequency: 60, gain: -3 }],
    ['knock 5 dB out of 160 Hz', { frequency: 160, gain: -5 }],
    ['warm it up around 200 Hz', { frequency: 200, gain: 3 }],
    ['a hole at 500', { frequency: 500, gain: 3 }],
  ])('"%s" keeps its values', (text, expected) => {
    expect(parseRequest(text).intents).toMatchObject([expected])
  })

  test('amounts grow from "a bit" to "a lot"', () => {
    const amounts = ['a bit more bass', 'more bass', 'a lot more bass'].map(
      (text) => parseRequest(text).intents[0].amount
    )
    expect(amounts).toEqual([0.65, 1, 1.6])
  })

  test.each([
    ['a bit more', '-highs'],
    ['too much', '+highs'],
  ])('after "darker", "%s" reads as "%s"', (text, expected) => {
    expect(summarizeRequest(text, parseRequest('darker').intents)).toBe(expected)
  })
})

describe('words that are not in the vocabulary', () => {
  test('a typo is corrected and reported', () => {
    expect(parseRequest('wamrer').corrections).toEqual([{ typed: 'wamrer', corrected: 'warmer' }])
  })

  test.each([
    ['waaay too mudy', '-lowMids'],
    ['moar gain', '+gain'],
    ['more topend', '+highs'],
    ['less distorsion', '-gain'],
  ])('"%s" is corrected to read as "%s"', (text, expected) => {
    expect(summarizeRequest(text)).toBe(expected)
  })

  test.each(['phrase', 'friend', 'jungle', 'revert', 'grain'])(
    'the word "%s" is not a typo',
    (text) => {
      expect(parseRequest(text)).toMatchObject({ intents: [], unknownWords: [text] })
    }
  )

  test('unknown words are listed and change nothing', () => {
    expect(parseRequest('like a purple constructor')).toMatchObject({
      intents: [],
      unknownWords: ['purple', 'constructor'],
    })
  })

  test.each([
    ['obliterate the reverb', 'obliterate'],
    ['banish the dark tone', 'banish'],
    ['the delay muddies it up', 'muddies'],
    ['more pre-delay', 'pre delay'],
    ['raise the compressor threshold', 'threshold'],
    ['a faster gate', 'faster'],
    ['3 repeats', '3'],
    ['hoover up the reverb', 'hoover'],
    ['nudge 400 Hz by 2 dB', '400hz'],
    ['squash 400 Hz', 'squash'],
    ['gain at 7 is too much', '7'],
  ])('"%s" changes nothing, and reports "%s"', (text, word) => {
    expect(parseRequest(text)).toMatchObject({
      intents: [],
      unknownWords: expect.arrayContaining([word]),
    })
  })

  test('a word of style is reported, and the rest of its clause counts', () => {
    expect(parseRequest('80s chorus')).toMatchObject({
      intents: [{ quality: 'chorus', amount: 1 }],
      unknownWords: ['80s'],
    })
  })

  test('the direction of an unknown word does not reach the topic before it', () => {
    expect(summarizeRequest('more bass less purple')).toBe('+lows')
  })

  test('the known clauses beside an unknown one still count', () => {
    expect(summarizeRequest('brighter and more purple')).toBe('+highs')
  })

  test.each([
    ['  ', 'Describe the change'],
    ['boost 30 kHz', 'from 20 Hz to 20 kHz'],
    ['cut 40 dB at 1k', 'Limit: 18 dB'],
    ['a 5 second delay', 'Time goes from 10 to 2000 ms'],
    ['more '.repeat(100), 'Limit: 300 characters'],
  ])('request %# is refused with a reason', (text, message) => {
    expect(() => parseRequest(text)).toThrow(message)
  })
})

describe('vocabulary', () => {
  test('it has at least 150 adjectives of tone', () => {
    expect(TONE_ADJECTIVES.length).toBeGreaterThanOrEqual(150)
  })

  test('"too X" is the opposite of "not X enough" for every adjective', () => {
    const reverseSigns = (summary) => summary.replace(/[+-]/g, (sign) => (sign === '+' ? '-' : '+'))
    const mismatches = TONE_ADJECTIVES.filter((adjective) => {
      const summary = summarizeRequest(`too ${adjective}`)
      return summary === '' || summary !== reverseSigns(summarizeRequest(`not ${adjective} enough`))
    })
    expect(mismatches).toEqual([])
  })

  test('every correction leads to a known word', () => {
    expect(
      [...FREQUENT_WORDS, ...RESPELLINGS.values()].filter((word) => !LEXICON.has(word))
    ).toEqual([])
  })

  test('no phrase is defined twice', () => {
    expect(PHRASES.filter((phrase, index) => PHRASES.indexOf(phrase) !== index)).toEqual([])
  })

  test('every value of a subject exists on its block', () => {
    for (const [, { quality, values }] of SUBJECT_ENTRIES.filter(([, subject]) => subject.values)) {
      expect(() => resolveNamedValues(TRAITS[quality].source.type, values)).not.toThrow()
    }
  })

  test('any sequence of known phrases gives finite amounts', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...PHRASES), { minLength: 1, maxLength: 8 }),
        (phrases) =>
          parseRequest(phrases.join(' ')).intents.every(({ amount = 0 }) => Number.isFinite(amount))
      )
    )
  })
})
