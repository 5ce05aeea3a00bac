import { defineEntries, type Aspect, type Description, type Entry, type Moves } from './terms'

/** The words are "adjectives | nouns | verbs". Comparatives and nouns in -ness are derived. */
type Row = [Moves, words: string, Aspect?]

const NEUTRAL_ROWS: Row[] = [
  [{ highs: -1, lows: 0.4 }, 'warm, round, creamy, buttery | warmth | warm up, round off'],
  [{ highs: -1, top: -0.5 }, 'dark, mellow, jazzy, smoky, moody | jazz | darken'],
  [
    { highs: -1, upperMids: -0.4 },
    'smooth, silky, soft, sweet, gentle, velvety | | soften, sweeten',
  ],
  [{ highs: 1 }, 'bright, brilliant, crisp, crispy, trebly, lively | brilliance, life | brighten'],
  [
    { highs: 1, top: 0.8 },
    'sparkly, sparkling, shimmering, shimmery, shiny, glassy | sparkle, shimmer, shine, glass',
  ],
  [{ highs: 1, upperMids: 0.5 }, 'chimey, jangly, twangy, spanky | chime, jangle, twang, spank'],
  [{ top: 1, highs: 0.6 }, 'airy, open, breathy, detailed | sheen, detail, zing'],
  [{ upperMids: 1, highs: 0.5 }, 'biting, edgy, snappy | bite, edge, snap, attack, pick attack'],
  [{ upperMids: 1, mids: 0.5 }, 'present, forward, cutting | | cut through, stand out'],
  [{ upperMids: 1, lowMids: -1 }, 'clear, defined, articulate | clarity, definition, articulation'],
  [
    { mids: 1, lows: -0.4 },
    'focused, middy, throaty, vocal like, mid heavy | focus, bark, mid hump',
  ],
  [{ mids: -1 }, 'scooped, scoopy | | scoop'],
  [{ lowMids: 1, mids: 0.4 }, 'woody, earthy, organic | wood'],
  [
    { lowMids: 1, lows: 0.7 },
    'fat, thick, full, rich, meaty | body, meat, girth | fatten, thicken',
  ],
  [{ lows: 1, lowMids: 0.5 }, 'beefy, chunky, bassy, weighty | weight, beef, chunk, oomph, heft'],
  [{ lows: 1, sub: 0.5 }, 'thumpy, thumping, bass heavy, bottom heavy | thump, thud'],
  [{ lows: 1, sub: 0.8 }, 'deep | depth | deepen', ['level', 1]],
  [{ lows: 1, upperMids: 0.5 }, 'punchy, powerful | punch, power, impact'],
  [{ lows: -1, sub: -0.8 }, 'tight, lean, controlled | | tighten'],
  [{ mids: -1, highs: 0.5, lows: 0.3 }, 'modern, hi fi, hifi'],
  [{ top: -1, mids: 0.5, lows: -0.4 }, 'vintage, retro, old school'],
  [{ top: -1, lows: -1, mids: 1 }, 'lo fi, lofi | telephone, megaphone'],
  [
    { gain: 1 },
    'dirty, distorted, driven, overdriven, saturated, hot, hard, gainy | heat | distort, saturate',
  ],
  [{ gain: 1 }, 'crunchy, gritty, hairy, raunchy, filthy, nasty, raw, fuzzy | crunch, grit, grind'],
  [
    { gain: 1, upperMids: 0.5 },
    'aggressive, angry, mean, gnarly, fierce | aggression, snarl, attitude',
  ],
  [{ gain: 1, mids: 0.5 }, 'growly, growling, roaring, bluesy | growl, roar'],
  [
    { gain: 1, lows: 0.7 },
    'heavy, brutal, crushing, chuggy, chugging, doomy | metal, chug',
    ['level', 1],
  ],
  [{ gain: -1 }, 'clean, pristine, polite, pure | headroom | clean up'],
  [
    { compression: 1 },
    'compressed, squishy, consistent, sustained, singing | | compress, even out',
  ],
  [{ compression: -1 }, 'dynamic, responsive, touch sensitive | dynamics'],
  [{ ambience: 1 }, 'wet, roomy, spacious, lush | | drench, soak, drown', ['level', 1]],
  [{ ambience: 1, reverbLength: 0.8 }, 'ambient, atmospheric, dreamy, ethereal, spacey, cavernous'],
  [{ ambience: -1 }, 'dry, close, intimate, direct, upfront, in your face', ['level', -1]],
  [{ delay: 1 }, 'echoey'],
  [{ modulation: 1 }, 'swirly, watery, wobbly, liquid | swirl'],
  [{ phaser: 1 }, 'psychedelic, trippy'],
  [{ tremolo: 1 }, 'pulsing, throbbing, choppy'],
  [{ width: 1 }, 'wide, broad | | widen'],
  [{ width: -1 }, 'narrow, mono, centered, centred'],
  [{ volume: 1 }, 'loud', ['level', 1]],
  [{ volume: -1 }, 'quiet', ['level', -1]],
  [{ lows: 1, lowMids: 0.6, width: 0.5 }, 'big, huge, large, massive', ['length', 1]],
  [{ speed: 1 }, 'fast, quick', ['speed', 1]],
  [{ speed: -1 }, 'slow | | slow down, slow it down', ['speed', -1]],
  [{}, 'long | | lengthen, extend', ['length', 1]],
  [{}, 'short | | shorten', ['length', -1]],
  [{}, 'high, strong, intense, prominent, obvious', ['level', 1]],
  [{}, 'low, subtle, faint, light', ['level', -1]],
]

const FAULT_ROWS: Row[] = [
  [{ sub: 1, lows: 0.5 }, 'rumbly, rumbling, subby | rumble'],
  [{ lows: 1, sub: 0.7 }, 'boomy, booming, woofy, bloated, tubby | boom, woof'],
  [{ lows: 1, lowMids: 0.4 }, 'flubby, flabby, loose, farty, sloppy | flub, flab'],
  [{ lowMids: 1, lows: 0.6, highs: -0.4 }, 'muddy, murky, woolly, wooly, cloudy, congested | mud'],
  [{ lowMids: 1, gain: 0.6 }, 'mushy, smeared, blurry, undefined | mush'],
  [{ lowMids: 1, mids: 0.6 }, 'boxy | cardboard'],
  [{ mids: 1, upperMids: 0.4 }, 'honky, honking, nasal, nasally, quacky, squawky | honk'],
  [{ mids: -1, lowMids: -0.5 }, 'hollow, empty'],
  [{ upperMids: 1 }, 'clanky, clangy, shouty, clacky | clank, clack'],
  [{ upperMids: -1, mids: -0.7 }, 'buried, lost, recessed, inaudible', ['level', -1]],
  [
    { highs: 1, upperMids: 0.6 },
    'harsh, abrasive, grating, strident, painful, hurts, fatiguing, metallic',
  ],
  [{ highs: 1, top: 0.5 }, 'shrill, piercing, sharp, brittle, spiky, screechy | ice pick, icepick'],
  [{ highs: 1, lows: -0.5 }, 'cold, sterile, clinical, icy'],
  [
    { top: 1 },
    'fizzy, fizzing, buzzy, raspy, scratchy, sizzly, sibilant | fizz, sizzle, rasp, sibilance, bees, wasps',
  ],
  [{ highs: -1, top: -0.6 }, 'dull, muffled, veiled, dead, lifeless, underwater, stuffy | blanket'],
  [{ lows: -1, lowMids: -0.8 }, 'thin, anemic, anaemic, wimpy, reedy, wiry | | thin out'],
  [{ lows: -1, highs: 0.6 }, 'tinny, plinky'],
  [{ lows: -1, mids: -0.5 }, 'weak', ['level', -1]],
  [{ lows: -1, lowMids: -0.6 }, 'small, tiny', ['length', -1]],
  [{ compression: 1 }, 'squashed, squished, pumping, choked | squash'],
  [{ gate: -1 }, 'noisy, hissy, hissing, buzzing, humming | noise, hiss, hum, buzz'],
  [
    { ambience: 1 },
    'washy, washed out, distant, far away, swampy, drowning, swimming | wash',
    ['level', 1],
  ],
  [{ modulation: 1 }, 'seasick, warbly', ['level', 1]],
]

export const DESCRIPTION_ENTRIES: Entry[] = [
  ...NEUTRAL_ROWS.flatMap((row) => listEntries(row, false)),
  ...FAULT_ROWS.flatMap((row) => listEntries(row, true)),
]

/** The forms that are derived from the one-word adjectives. */
export const DERIVED_ENTRIES = DESCRIPTION_ENTRIES.flatMap(([phrase, term]): Entry[] => {
  if (term.role !== 'description' || term.form !== 'adjective' || phrase.includes(' ')) return []
  return [
    [getComparative(phrase), { ...term, form: 'comparative' }],
    [`${phrase.replace(/(...)y$/, '$1i')}ness`, { ...term, form: 'noun' }],
  ]
})

function listEntries([moves, words, aspect]: Row, isFault: boolean): Entry[] {
  const forms: Description['form'][] = ['adjective', 'noun', 'comparative']
  return words
    .split('|')
    .flatMap((phrases, index) =>
      defineEntries(phrases, { role: 'description', moves, form: forms[index], isFault, aspect })
    )
    .filter(([phrase]) => phrase !== '')
}

function getComparative(adjective: string): string {
  if (adjective.endsWith('y')) return adjective.replace(/e?y$/, 'ier')
  if (/^[^aeiou]+[aeiou][gnt]$/.test(adjective)) return `${adjective}${adjective.at(-1)}er`
  return adjective.replace(/e?$/, 'er')
}
