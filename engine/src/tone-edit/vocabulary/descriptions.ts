import { defineDescriptions, type DescriptionRow } from './terms'

const SPECTRUM_ROWS: DescriptionRow[] = [
  [
    { highs: -1, lowMids: 0.5, lows: 0.5 },
    `warm, round, rounded, creamy, buttery, cozy, cosy, syrupy, pillowy, toasty, honeyed, chocolatey,
    chocolaty, mellowed, plummy | warmth, cream, butter, chocolate | round off`,
  ],
  [
    { highs: -1, top: -0.5 },
    `dark, mellow, jazzy, smoky, smokey, moody, laid back, dusky, shadowy | jazz, woman tone, jazz box,
    jazzbox, archtop, hollowbody | darken, easier on the ears, easy on the ears, kinder`,
  ],
  [
    { highs: -1, upperMids: -0.4 },
    'smooth, silky, sweet, velvety | silk, velvet | sweeten, smoothen',
  ],
  [{ highs: -1, upperMids: -0.4 }, 'soft, gentle | | soften', ['level', -1]],
  [
    { highs: 1 },
    `bright, brilliant, crisp, crispy, trebly, toppy, lively, alive, vibrant, sunny, zingy, zesty,
    sparky, perky | brilliance, life, polish, zest, spark | brighten, liven, sharpen, wake, perk,
    freshen, unmuffle, let some light in, light up`,
  ],
  [
    { highs: 1, top: 0.8 },
    `sparkly, shimmering, shimmery, shiny, glassy, glossy, crystalline, bell like, piano like,
    glistening, twinkly, tinkly | sparkle, shimmer, shine, glass, gloss, crystal, glitter, bell,
    twinkle, glisten, gleam, roundwound`,
  ],
  [
    { highs: 1, upperMids: 0.5 },
    `chimey, jangly, twangy, spanky, funky, clucky, plucky, ringy | chime, jangle, twang, spank, country,
    funk, cluck, chicken picking, chicken pickin, twelve string, 12 string`,
  ],
  [{ top: 1, highs: 0.6 }, 'airy, open, breathy, detailed | sheen, detail, zing, breath'],
  [
    { upperMids: 1, highs: 0.7 },
    `biting, edgy, snappy, percussive, bitey, incisive | bite, edge, snap, attack, pop, click, sting,
    teeth, transient, pick attack, pick noise, string noise, finger noise, fret noise, pick scrape,
    crack, zip`,
  ],
  [
    { upperMids: 1, mids: 0.7 },
    `present, forward | projection | cut through, cutting through, cut better, more cut, stand out,
    punch through, poke through, come through, get through, slice through, project, be heard,
    to the front, out front, pop out, leap forward, sit on top, help me stick out, stick out more,
    poke out more, jump out more, lift me out, on top of the band, above the band, over the band`,
    ['level', 1],
  ],
  [
    { upperMids: 1, lowMids: -1, highs: 0.4 },
    `clear, defined, articulate, intelligible, distinct, precise, legible, lucid, understandable,
    coherent | clarity, definition, articulation, intelligibility, diction, separation, consonants,
    enunciation | clarify, define, hear every, hear each, easier to understand, easier to hear,
    pick out, to speak`,
  ],
  [
    { mids: 1, lows: -0.4 },
    `focused, middy, midrangey, throaty, vocal like, mid heavy, mid forward | focus, bark, burp, throat,
    mid hump, frown, poke | more vocal, unscoop`,
  ],
  [{ upperMids: -1, ambience: 0.7 }, '| | sit back, push it back, push me back'],
  [
    { mids: -1 },
    'scooped, scoopy, v shaped | v shape, smile, smiley, smiley face | scoop',
    ['level', -1],
  ],
  [
    { mids: -1 },
    '| | make room for the vocal, make room for the singer, leave room for the vocal, leave room for the singer',
  ],
  [{ lowMids: 1, mids: 0.4 }, 'woody, earthy, organic, chesty | wood, chest'],
  [
    { lowMids: 1, lows: 0.7 },
    `fat, phat, thick, full, rich, meaty, solid, dense, plump, full bodied, chubby, juicy, hefty, burly,
    stout, husky | body, meat, girth, substance, flesh | fatten, thicken, fill, flesh out, bulk,
    pad out, round out, plump up, shore up`,
    ['level', 1],
  ],
  [
    { lows: 1, lowMids: 0.7 },
    `beefy, chunky, bassy, weighty, ballsy, muscular, brawny, mighty | weight, beef, chunk, oomph, heft,
    balls, muscle, guts, foundation, booty, butt, rump, in my chest, in the chest, in my gut, backbone,
    spine`,
  ],
  [
    { lows: 1, sub: 0.5 },
    `thumpy, bass heavy, bottom heavy, thunderous, earth shaking | thump, thud, thunder, slam, wallop,
    whomp, thunk, whump, wump, thwack | loosen, shake the floor, shake the room, shake the walls,
    move some air, trousers flap, rattle the windows`,
  ],
  [{ lows: 1, sub: 0.8 }, 'deep | depth | deepen', ['level', 1]],
  [{ lows: 1, highs: -1 }, 'dubby | dub, reggae, motown, flatwound, flats, upright, double bass'],
  [{ lows: 1, mids: 0.5, upperMids: 0.5 }, 'punchy, powerful | punch, power, impact, authority'],
  [
    { lows: -1, sub: -0.8 },
    `tight, lean, controlled, taut, firm, slim, djenty | djent | tighten, room for the kick,
    room for the bassist, make room for the bass, leave room for the bass, make room for the kick,
    leave room for the kick, on a diet, tidy`,
  ],
  [{ mids: -1, highs: 0.5, lows: 0.3 }, 'modern, hi fi | slap tone, slap sound, slap bass'],
  [{ top: -1, mids: 0.5, lows: -0.4 }, 'vintage, retro, old school'],
  [{ top: -1, lows: -1, mids: 1 }, 'lo fi | telephone, phone, megaphone, radio, walkie talkie'],
]

const DYNAMICS_ROWS: DescriptionRow[] = [
  [
    { gain: 1 },
    `dirty, distorted, driven, overdriven, saturated, gainy, crunchy, gritty, hairy, raunchy, filthy,
    nasty, raw, fuzzy, grungy, rough, gravelly, searing, scorching, blazing, broken up, edge of breakup,
    grimy, snarly, crusty, ragged, dirtied, cooking, rocking, rocky, gained up, beastly, ferocious,
    rowdy, brash, scuzzy, skanky, gnarled, mangled, burning, smoking | heat, crunch, grit, grind, hair,
    filth, gravel, grunge, rock, hard rock, punk, juice, scream, welly, beans, grime, fur, fire, spice,
    sauce, rock and roll, rock n roll, raunch, brown sound, scuzz, glow, menace, venom | distort,
    saturate, roughen, rough up, face melting, let it rip, fry it, blow it out, rip, cook,
    melt some faces, melt faces, mangle`,
  ],
  [{ gain: 1 }, 'hot, hard', ['level', 1]],
  [
    { gain: 1, upperMids: 0.5 },
    'aggressive, angry, mean, gnarly, fierce, savage, vicious, wild, evil | aggression, snarl, attitude',
  ],
  [{ gain: 1, mids: 0.5 }, 'growly, bluesy | growl, roar, grunt, blues, purr'],
  [
    { gain: 1, lows: 0.7 },
    'heavy, brutal, crushing, doomy | metal, doom, stoner, thrash',
    ['level', 1],
  ],
  [{ lows: 1, gain: 0.7 }, '| chug'],
  [
    { gain: -1 },
    `clean, pristine, polite, pure, undistorted, squeaky clean, crystal clean, spotless,
    clean as a whistle, civilised, civilized | headroom, clean headroom | civilise, civilize, behave`,
    ['level', -1],
  ],
  [
    { compression: 1 },
    `compressed, squishy, consistent, steady, uniform, levelled, leveled, evenly | squish, sag, squeeze,
    glue, consistency, evenness | compress, even out, even it out, even them out, even up, even the,
    even things out, more even, level out, level it out, level the, iron out, equal volume,
    smooth out the dynamics, smooth the dynamics, balance out, level off, level my, even my,
    even me out, balance the loud and soft, balance the loud and quiet, ride my level, ride the level,
    control my loud, pin the, clamp it, quiet notes up, quiet parts up, quiet bits up, loud notes down,
    loud parts down, loud bits down, every note the same, notes the same`,
  ],
  [
    { compression: 1, gain: 0.5 },
    `sustained, singing lead, ringing out | sustain | ring out, ring longer, last longer, hold longer,
    make it sing, hang in the air, notes sing, sing more, notes hang on, notes to hang on,
    notes carry on, hold the note, notes last, notes to last, notes hold`,
    ['length', 1],
  ],
  [
    { compression: -1 },
    `dynamic, responsive, touch sensitive, expressive, uncompressed | dynamics, dynamic range,
    touch sensitivity, contrast, touch response, pick response | breathe, respond, react,
    room to breathe`,
  ],
  [
    { volume: 1 },
    `loud, high, audible | | hear me, lift for solos, lift for the solo, boost for solos,
    boost for the solo`,
    ['level', 1],
  ],
  [
    { volume: -1 },
    'quiet, low, hushed | bedroom volume, bedroom level | quieten, hush, pipe down',
    ['level', -1],
  ],
]

const EFFECT_ROWS: DescriptionRow[] = [
  [
    { ambience: 1 },
    `wet, roomy, spacious, lush, drenched, soaked, dripping, reverberant | wash, halo | drench, soak,
    drown, bathe, more room, space it out, into the distance, bounce around`,
    ['level', 1],
  ],
  [
    { ambience: 1, reverbLength: 0.8 },
    `ambient, atmospheric, dreamy, ethereal, spacey, spacy, cavernous, floaty, cinematic, epic, heavenly,
    haunting, ghostly, otherworldly, celestial, oceanic, cosmic, angelic, big washy, huge washy |
    bloom, wall of sound,
    shoegaze, post rock, soundscape, worship, pad, cloud, outer space, haze | float, drift`,
  ],
  [{ reverbLength: 1 }, 'endless, infinite, never ending', ['length', 1]],
  [
    { ambience: 1 },
    `| | further back, further away, tuck, in the background, into the background, to the background,
    to the back`,
    ['level', -1],
  ],
  [
    { ambience: -1 },
    `dry, intimate, direct, close and personal, up close and personal | | next to you, in my ear,
    in your ear, closer, close mic, close miked`,
    ['level', -1],
  ],
  [{ ambience: -1, upperMids: 1 }, 'up front, in your face', ['level', 1]],
  [{ delay: 1, reverb: 0.7 }, 'echoey, echoy'],
  [
    { modulation: 1 },
    `swirly, watery, wobbly, wavy, liquid, woozy, modulated, undulating, rippling, spinning, whooshy,
    swooshy, swishy, chewy, warped, wobbling, bubbly, gurgly, shimmying, wiggly | swirl, motion, ripple,
    swish, spin, warp, gurgle, bubble, wiggle, shimmy | make it move`,
  ],
  [{ phaser: 1 }, 'psychedelic, trippy | swoosh, whoosh, sweep'],
  [
    { tremolo: 1 },
    `pulsating, choppy, shivery, fluttery | pulse, throb, stutter, helicopter, shiver, quiver, flutter,
    tremble, shudder`,
  ],
  [
    { width: 1 },
    `wide, broad, immersive, panoramic, widescreen, 3d, three dimensional, enveloping, wall to wall |
    both speakers, both sides, left and right, dimension | widen, broaden, open up the stereo,
    spread out, spread it out, spread me out, spread things out, across the speakers, around my head,
    wrap around`,
  ],
  [
    { width: -1 },
    `narrow, mono, monaural, centered, centred | centre, center | sides in, squeeze the stereo,
    down the middle, up the middle, close up the stereo`,
  ],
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
  [{}, 'long, forever | | lengthen, extend, stretch, prolong, linger, ring on', ['length', 1]],
  [
    {},
    `short, brief | | shorten, shrink, die away quicker, die away faster, die away sooner, die faster,
    die sooner, fade faster, fade sooner, fade out faster, fade out sooner, decay faster`,
    ['length', -1],
  ],
  [
    {},
    `strong, intense, prominent, obvious, noticeable, pronounced, dominant, extreme, dramatic, boosted,
    raised, increased, pushed, cranked, lifted, hyped, maxed, heavy on`,
    ['level', 1],
  ],
  [
    {},
    `subtle, shallow, faint, light, mild, delicate, discreet, minimal, tasteful, subdued, reduced,
    lowered, tamed, rolled off, light on, low on`,
    ['level', -1],
  ],
]

export const DESCRIPTION_ENTRIES = defineDescriptions(
  [...SPECTRUM_ROWS, ...DYNAMICS_ROWS, ...EFFECT_ROWS, ...ASPECT_ROWS],
  false
)
