import { defineDescriptions, type DescriptionRow } from './terms'

/** The moves describe the fault, so its remedy is their opposite. */
const FAULT_ROWS: DescriptionRow[] = [
  [
    { sub: 1, lows: 0.7 },
    'rumbly, subby | rumble, shake, plosive, popping, p pops, handling noise',
  ],
  [
    { lows: 1, sub: 0.7, lowMids: 0.3 },
    'boomy, woofy, bloated, tubby, droning | boom, woof, bloat, proximity',
  ],
  [
    { lows: 1 },
    '| clash with the bass, fight with the bass, fight the bass, step on the bass, way of the bass',
  ],
  [
    { lows: 1, lowMids: 0.4 },
    'flubby, flabby, loose, farty, sloppy, floppy, flappy, saggy | flub, flab, fart',
  ],
  [
    { lowMids: 1, lows: 0.6, highs: -0.4 },
    'muddy, murky, woolly, wooly, cloudy, congested, cluttered, muddled, sludgy, soupy | mud, murk, wool, sludge, clutter',
  ],
  [
    { lowMids: 1, upperMids: -1, gain: 0.6 },
    'mushy, smeared, blurry, undefined, indistinct, unclear, unfocused, mumbly, unintelligible | mush, blur, smear',
  ],
  [{ lowMids: 1, mids: 0.6 }, 'boxy, boxed in, cupped | cardboard, box, bucket, barrel'],
  [
    { mids: 1, upperMids: 0.4 },
    'honky, nasal, nasally, quacky, squawky, pinched | honk, quack, squawk, nose, have a cold, cocked wah',
  ],
  [{ mids: -1, lowMids: -0.5 }, 'hollow, empty, sucked out', ['level', -1]],
  [
    { upperMids: 1, highs: 0.5 },
    'clanky, clangy, shouty, clacky, clicky, blaring | clank, clack, clang, clatter, rattle, glare, fret buzz',
  ],
  [
    { upperMids: -1, mids: -0.7 },
    `buried, lost, recessed, inaudible, hidden, swallowed, drowned out, barely there, barely audible,
    lost in the mix, buried in the mix | disappear, vanish`,
    ['level', -1],
  ],
  // The subject that follows these is the cause, as in "buried in reverb".
  [{ upperMids: -1, mids: -0.7 }, 'lost in, buried in, buried under, drowned in', ['level', 1]],
  [
    { highs: 1, upperMids: 0.6 },
    'harsh, abrasive, grating, strident, painful, fatiguing, tiring, metallic, steely, ear splitting | hurt, fatigue, headache, nasty highs, nasty top, nasty top end, nasty high end, nasty treble',
  ],
  [
    { highs: 1, top: 0.5 },
    `shrill, piercing, sharp, brittle, spiky, screechy, stabby, peaky, squeaky, whistly, ice picky
    | ice pick, screech, shriek, squeak, razor, chalkboard`,
  ],
  [{ highs: 1, lows: -0.5 }, 'cold, sterile, clinical, stiff, icy, digital, plasticky, artificial'],
  [
    { top: 1, highs: 0.5 },
    `fizzy, buzzy, raspy, scratchy, sizzly, fizzly, grainy, spitty, splashy, frizzy
    | fizz, fizzle, sizzle, rasp, scratch, hash, breath noise, bees, wasp, hornet, mosquito, buzzsaw, bacon`,
  ],
  [{ top: 1, deEssing: -0.9 }, 'sibilant, essy | sibilance, esses, s sounds, ss'],
  [
    { highs: -1, top: -0.6 },
    `dull, muffled, muted, veiled, dead, lifeless, underwater, stuffy, closed, flat, bland, boring, blunt, foggy
    | blanket, pillow, towel, veil, sock, next room, another room, through a wall, behind a wall | muffle`,
  ],
  [
    { lows: -1, lowMids: -1 },
    'thin, anemic, anaemic, wimpy, reedy, wiry, weedy, skinny, scrawny, puny, gutless, papery, bass light',
    ['level', -1],
  ],
  [{ lows: -1, highs: 1 }, 'tinny, plinky | tin can'],
  [{ lows: -1, mids: -0.5 }, 'weak, feeble, limp', ['level', -1]],
  [{ lows: -1, lowMids: -0.6 }, 'small, tiny', ['length', -1]],
  [{ compression: 1 }, 'squashed, squished, pumping, choked, strangled, over compressed | squash'],
  [
    { compression: -1 },
    'uneven, inconsistent, jumpy, all over the place | peaks, jump out, jump around, die, dying, fade',
    ['length', -1],
  ],
  [{ gate: -1 }, 'noisy, hissy | noise, hiss, hum, buzz, static'],
  [
    { gate: 1 },
    'gated, chopped off, getting cut off, get cut off, cuts off, cutting off',
    ['level', 1],
  ],
  [{ gain: 1 }, 'feeding back, blown out, fried | squeal, howl'],
  [
    { ambience: 1 },
    'washy, washed out, distant, far away, far back, swampy, drowning, swimming, swimmy | bathroom, tunnel',
    ['level', 1],
  ],
  [{ modulation: 1 }, 'seasick, warbly, dizzy, queasy', ['level', 1]],
  [{}, 'resonant, ringing | resonance, peak, spike, hump, buildup', ['level', 1]],
  [{}, 'on forever, on and on', ['length', 1]],
  [{}, 'gone, absent | hole', ['level', -1]],
]

export const FAULT_ENTRIES = defineDescriptions(FAULT_ROWS, true)
