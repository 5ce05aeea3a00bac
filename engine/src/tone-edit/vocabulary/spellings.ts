import type { Form } from './terms'

/** Slang and misspellings that are too short or too far off for the edit distance. */
export const RESPELLINGS = new Map(
  Object.entries({
    moar: 'more',
    mor: 'more',
    mre: 'more',
    lss: 'less',
    base: 'bass',
    gane: 'gain',
    gan: 'gain',
    brite: 'bright',
    briter: 'brighter',
    tite: 'tight',
    titer: 'tighter',
    lite: 'light',
    dryer: 'drier',
    thru: 'through',
    enuf: 'enough',
    nuff: 'enough',
    lil: 'little',
    lo: 'low',
    alot: 'lot',
    abit: 'bit',
    teh: 'the',
    eco: 'echo',
    ecko: 'echo',
    dely: 'delay',
    dealy: 'delay',
    treb: 'treble',
    thicc: 'thick',
    thiccer: 'thicker',
    fazer: 'phaser',
    'w/': 'with',
    'w/o': 'without',
    u: 'you',
    ad: 'add',
    les: 'less',
    mutch: 'much',
    wat: 'what',
    ur: 'your',
    oomf: 'oomph',
    umph: 'oomph',
  })
)

/** The short words that are typed often enough to be the likeliest reading of a near miss. */
export const FREQUENT_WORDS =
  `reverb delay echo gain bass mids highs treble bottom volume drive chorus phaser
  flanger tremolo vibrato octave repeats stereo warmer warmth bright darker tight tighten tighter fatter fuller thicker
  thinner smooth softer mellow louder quieter cleaner clearer clarity dirtier heavier crunch crunchy gritty
  punchy sparkle crisper deeper longer shorter faster slower wetter muddy boomy fizzy harsh shrill brittle
  muffled scooped flubby nasal honky jangly twangy reduce remove little enough without subtle please sounds`.split(
    /\s+/
  )

/** English words one edit from a vocabulary word, which must not be corrected to it. */
export const LOOKALIKES = new Set(
  `arise brass charity chopper clapping crashing crutch dedicate director dreamer driver
  drove father filler fired grain honey hunting later loser midst mood moon nuclear odd overdose overtone remote
  revert shower soldier soothe stranger streamer term trial wherever`.split(/\s+/)
)

/** A suffix, and the form that it gives a description. Only -s and -ing apply to grammar words. */
export const SUFFIXES: [suffix: string, form?: Form][] = [
  ['s'],
  ['es'],
  ['ing', 'adjective'],
  ['in', 'adjective'],
  ['ed', 'adjective'],
  ['y', 'adjective'],
  ['ey', 'adjective'],
  ['ish', 'adjective'],
  ['est', 'adjective'],
  ['ly', 'adjective'],
  ['ier', 'comparative'],
  ['iness', 'noun'],
]

export const NUMBER_WORDS: Record<string, number> = {
  'half a': 0.5,
  'a couple of': 2,
  'a couple': 2,
  'a few': 3,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
}

/** The words for a knob position, on a dial from 0 to 10. */
export const POSITION_WORDS: Record<string, number> = {
  ...NUMBER_WORDS,
  zero: 0,
  noon: 5,
  half: 5,
  halfway: 5,
  full: 10,
}
