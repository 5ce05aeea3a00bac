import { defineDescriptions, type DescriptionRow } from './terms'

const SPECTRUM_ROWS: DescriptionRow[] = [
  [
    { highs: -1, lowMids: 0.5, lows: 0.5 },
    'warm, round, rounded, creamy, buttery, cozy, cosy, syrupy, pillowy | warmth, cream',
  ],
  [
    { highs: -1, top: -0.5 },
    'dark, mellow, jazzy, smoky, smokey, moody, laid back | jazz, woman tone | darken',
  ],
  [
    { highs: -1, upperMids: -0.4 },
    'smooth, silky, sweet, velvety | silk, velvet | sweeten, smoothen',
  ],
  [{ highs: -1, upperMids: -0.4 }, 'soft, gentle | | soften', ['level', -1]],
  [
    { highs: 1 },
    'bright, brilliant, crisp, crispy, trebly, toppy, lively, alive, vibrant | brilliance, life | brighten, liven, sharpen',
  ],
  [
    { highs: 1, top: 0.8 },
    `sparkly, shimmering, shimmery, shiny, glassy, glossy, crystalline, bell like, piano like
    | sparkle, shimmer, shine, glass, gloss, crystal, glitter`,
  ],
  [
    { highs: 1, upperMids: 0.5 },
    'chimey, jangly, twangy, spanky, funky | chime, jangle, twang, spank, country, funk',
  ],
  [{ top: 1, highs: 0.6 }, 'airy, open, breathy, detailed | sheen, detail, zing, breath'],
  [
    { upperMids: 1, highs: 0.7 },
    `biting, edgy, snappy, percussive | bite, edge, snap, attack, pop, click, sting, teeth, transient,
    pick attack, pick noise, string noise, finger noise, fret noise`,
  ],
  [
    { upperMids: 1, mids: 0.7 },
    `present, forward | projection | cut through, cutting through, cut better, more cut, stand out, punch through,
    poke through, come through, get through, slice through, project, be heard`,
    ['level', 1],
  ],
  [
    { upperMids: 1, lowMids: -1, highs: 0.4 },
    `clear, defined, articulate, intelligible, distinct, precise
    | clarity, definition, articulation, intelligibility, diction, separation, consonants | clarify, define`,
  ],
  [
    { mids: 1, lows: -0.4 },
    'focused, middy, midrangey, throaty, vocal like, mid heavy, mid forward | focus, bark, burp, throat, mid hump | more vocal, unscoop',
  ],
  [{ upperMids: -1, ambience: 0.7 }, '| | sit back, push it back, push me back, tuck'],
  [
    { mids: -1 },
    'scooped, scoopy, v shaped | v shape, smile, smiley, smiley face | scoop',
    ['level', -1],
  ],
  [{ lowMids: 1, mids: 0.4 }, 'woody, earthy, organic, chesty | wood, chest'],
  [
    { lowMids: 1, lows: 0.7 },
    `fat, phat, thick, full, rich, meaty, solid, dense, plump, full bodied
    | body, meat, girth, substance | fatten, thicken, fill, flesh out, bulk`,
    ['level', 1],
  ],
  [
    { lows: 1, lowMids: 0.7 },
    'beefy, chunky, bassy, weighty, ballsy, muscular | weight, beef, chunk, oomph, heft, balls, muscle, guts, foundation',
  ],
  [
    { lows: 1, sub: 0.5 },
    'thumpy, bass heavy, bottom heavy, thunderous, earth shaking | thump, thud, thunder, slam, wallop | loosen',
  ],
  [{ lows: 1, sub: 0.8 }, 'deep | depth | deepen', ['level', 1]],
  [{ lows: 1, highs: -1 }, 'dubby | dub, reggae, motown, flatwound, flats'],
  [{ lows: 1, mids: 0.5, upperMids: 0.5 }, 'punchy, powerful | punch, power, impact, authority'],
  [{ lows: -1, sub: -0.8 }, 'tight, lean, controlled, taut, firm, slim, djenty | djent | tighten'],
  [{ mids: -1, highs: 0.5, lows: 0.3 }, 'modern, hi fi | slap tone, slap sound, slap bass'],
  [{ top: -1, mids: 0.5, lows: -0.4 }, 'vintage, retro, old school'],
  [{ top: -1, lows: -1, mids: 1 }, 'lo fi | telephone, phone, megaphone, radio, walkie talkie'],
]

const DYNAMICS_ROWS: DescriptionRow[] = [
  [
    { gain: 1 },
    `dirty, distorted, driven, overdriven, saturated, gainy, crunchy, gritty, hairy, raunchy, filthy, nasty,
    raw, fuzzy, grungy, rough, gravelly, searing, scorching, blazing, broken up, edge of breakup
    | heat, crunch, grit, grind, hair, filth, gravel, grunge, rock, hard rock, punk, juice, scream | distort, saturate`,
  ],
  [{ gain: 1 }, 'hot, hard', ['level', 1]],
  [
    { gain: 1, upperMids: 0.5 },
    'aggressive, angry, mean, gnarly, fierce, savage, vicious, wild, evil | aggression, snarl, attitude',
  ],
  [{ gain: 1, mids: 0.5 }, 'growly, bluesy | growl, roar, grunt, blues'],
  [
    { gain: 1, lows: 0.7 },
    'heavy, brutal, crushing, doomy | metal, doom, stoner, thrash',
    ['level', 1],
  ],
  [{ lows: 1, gain: 0.7 }, '| chug'],
  [{ gain: -1 }, 'clean, pristine, polite, pure, undistorted | headroom', ['level', -1]],
  [
    { compression: 1 },
    `compressed, squishy, consistent, steady, uniform | squish, sag, squeeze, glue, consistency, evenness
    | compress, even out, even it out, even them out, even up, even the, even things out, more even, level out, level it out, level the`,
  ],
  [
    { compression: 1, gain: 0.5 },
    'sustained, singing lead | sustain | ring out, ring longer, last longer, hold longer, make it sing',
    ['length', 1],
  ],
  [
    { compression: -1 },
    'dynamic, responsive, touch sensitive, expressive, uncompressed | dynamics, dynamic range | breathe',
  ],
  [{ volume: 1 }, 'loud, high, audible', ['level', 1]],
  [{ volume: -1 }, 'quiet, low | | quieten', ['level', -1]],
]

const EFFECT_ROWS: DescriptionRow[] = [
  [
    { ambience: 1 },
    'wet, roomy, spacious, lush, drenched, soaked, dripping | wash | drench, soak, drown, bathe, more room, further back, further away',
    ['level', 1],
  ],
  [
    { ambience: 1, reverbLength: 0.8 },
    `ambient, atmospheric, dreamy, ethereal, spacey, spacy, cavernous, floaty, cinematic, epic, heavenly, haunting,
    ghostly | bloom, wall of sound, shoegaze, post rock, soundscape, worship, pad`,
  ],
  [{ ambience: -1 }, 'dry, close, intimate, direct', ['level', -1]],
  [{ ambience: -1, upperMids: 1 }, 'up front, in your face', ['level', 1]],
  [{ delay: 1, reverb: 0.7 }, 'echoey, echoy'],
  [{ modulation: 1 }, 'swirly, watery, wobbly, wavy, liquid, woozy, modulated | swirl, motion'],
  [{ phaser: 1 }, 'psychedelic, trippy | swoosh, whoosh, sweep'],
  [{ tremolo: 1 }, 'pulsating, choppy | pulse, throb, stutter'],
  [{ width: 1 }, 'wide, broad, immersive, panoramic | | widen, broaden'],
  [{ width: -1 }, 'narrow, mono, monaural, centered, centred'],
  [
    { lows: 1, lowMids: 0.6, width: 0.5, reverb: 0.5 },
    'big, huge, large, massive, giant, enormous, vast',
    ['length', 1],
  ],
  [{ speed: 1 }, 'fast, quick, rapid | | quicken', ['speed', 1]],
  [{ speed: -1 }, 'slow, lazy', ['speed', -1]],
]

/** These say nothing without a subject. */
const ASPECT_ROWS: DescriptionRow[] = [
  [
    {},
    'long, endless, infinite, forever | | lengthen, extend, stretch, prolong, linger',
    ['length', 1],
  ],
  [{}, 'short, brief | | shorten, shrink', ['length', -1]],
  [
    {},
    `strong, intense, prominent, obvious, noticeable, pronounced, dominant, extreme, dramatic, boosted, raised,
    increased, pushed, cranked, lifted, hyped`,
    ['level', 1],
  ],
  [
    {},
    'subtle, shallow, faint, light, mild, delicate, discreet, minimal, tasteful, subdued, reduced, lowered, tamed, rolled off',
    ['level', -1],
  ],
]

export const DESCRIPTION_ENTRIES = defineDescriptions(
  [...SPECTRUM_ROWS, ...DYNAMICS_ROWS, ...EFFECT_ROWS, ...ASPECT_ROWS],
  false
)
