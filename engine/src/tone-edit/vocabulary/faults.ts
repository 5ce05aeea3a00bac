import { defineDescriptions, type DescriptionRow } from './terms'

/** The moves describe the fault, so its remedy is their opposite. */
const FAULT_ROWS: DescriptionRow[] = [
  [
    { sub: 1, lows: 0.7 },
    `rumbly, subby | rumble, shake, plosive, popping, p pops, handling noise, footsteps`,
  ],
  [
    { lows: 1, sub: 0.7, lowMids: 0.3 },
    `boomy, woofy, bloated, tubby, droning, bloomy, boofy, whoompy, bottomy, blooming, ballooning,
    swollen, bulging, booming | boom, woof, bloat, proximity, a swamp, falls apart, falling apart,
    fall apart`,
  ],
  [
    { lows: 1 },
    `| clash with the bass, fight with the bass, fight the bass, step on the bass, way of the bass,
    stepping on the bassist, stepping on the bass, fighting the kick, fight with the kick,
    clash with the kick, way of the kick`,
  ],
  [
    { lows: 1, lowMids: 0.4 },
    `flubby, flabby, loose, farty, sloppy, floppy, flappy, saggy, flopping, flapping, blubbery,
    flatulent, spongy | flub, flab, fart`,
  ],
  [
    { lowMids: 1, lows: 0.6, highs: -0.4 },
    `muddy, murky, woolly, wooly, cloudy, congested, cluttered, muddled, sludgy, soupy, gloopy, stodgy,
    clogged, clear as mud, turgid, soggy, gluey, mucky, messy, muddied | mud, murk, wool, sludge,
    clutter, porridge, treacle, molasses, soup, oatmeal, gravy, glop, goo, muck, muddle, mire, bog`,
  ],
  [
    { lowMids: 1, upperMids: -1, gain: 0.6 },
    `mushy, smeared, blurry, undefined, indistinct, unclear, unfocused, mumbly, unintelligible, smeary,
    smudged, smudgy, garbled, slurred, jumbled, vague, hazy | mush, blur, smear, mumble, blend together,
    run together, blur together`,
  ],
  [
    { lowMids: 1, mids: 0.6 },
    `boxy, boxed in, cupped, cardboardy, tubular | cardboard, box, bucket, barrel, shoebox, shoe box,
    cereal box, cardboard box, crate, coffee can, dustbin, trash can, phone booth, phone box,
    telephone box`,
  ],
  [
    { mids: 1, upperMids: 0.4 },
    `honky, nasal, nasally, quacky, squawky, pinched, whiny, whiney, bunged up, adenoidal, hooty, barky,
    horn like | honk, quack, squawk, nose, have a cold, cocked wah, head cold, blocked nose,
    stuffy nose, stuffed up, sinus, duck, kazoo, whine, hoot, foghorn, traffic cone, tannoy, wah stuck,
    stuck wah, parked wah, loudhailer, bullhorn, got a cold, with a cold`,
  ],
  [
    { mids: 1 },
    '| singers way, stepping on the vocal, stepping on the singer, way of the vocal, way of the singer',
  ],
  [{ mids: -1, lowMids: -0.5 }, 'hollow, empty, sucked out', ['level', -1]],
  [
    { upperMids: 1, highs: 0.5 },
    `clanky, clangy, shouty, clacky, clicky, blaring, clattery, jarring, clinky | clank, clack, clang,
    clatter, rattle, glare, fret buzz, clink, clicking`,
  ],
  [
    { upperMids: -1, mids: -0.7 },
    `buried, lost, recessed, inaudible, hidden, swallowed, drowned out, barely there, barely audible,
    lost in the mix, buried in the mix, lost in the band | disappear, vanish, cant make out the lyrics,
    cant make out the words, cant understand, hard to understand, cant be heard, dont jump out,
    doesnt jump out, dont stick out, doesnt stick out, marbles, cant hear what, cant tell what,
    trouble getting heard, trouble being heard`,
    ['level', -1],
  ],
  // The subject that follows these is the cause, as in "buried in reverb".
  [{ upperMids: -1, mids: -0.7 }, 'lost in, buried in, buried under, drowned in', ['level', 1]],
  [
    { highs: 1, upperMids: 0.6 },
    `harsh, abrasive, grating, strident, painful, fatiguing, tiring, metallic, steely, ear splitting,
    scathing, caustic, acidic, aggravating, stark, ear piercing, ear bleeding, glaring | hurt, fatigue,
    headache, nasty highs, nasty top, nasty top end, nasty high end, nasty treble, sandpaper,
    sand paper, cheese grater, dentist, drill, ears bleed, ears ring, ears hurt, rough edges, corners,
    wince, something nasty, ears are bleeding, ears bleeding, ears are ringing, teeth on edge,
    teeth hurt, eardrum, eardrums, migraine`,
  ],
  [
    { highs: 1, top: 0.5 },
    `shrill, piercing, sharp, brittle, spiky, screechy, stabby, peaky, squeaky, whistly, ice picky,
    shrieky, pingy, needly, prickly, pointy, splintery, icepicky | ice pick, screech, shriek, squeak,
    razor, chalkboard, blackboard, nails, needle, knife, knives, dagger, broken glass, shard, whistle`,
  ],
  [{ highs: 1, lows: -0.5 }, 'cold, sterile, clinical, stiff, icy, digital, plasticky, artificial'],
  [
    { top: 1, highs: 0.5 },
    `fizzy, buzzy, raspy, scratchy, sizzly, fizzly, grainy, spitty, splashy, frizzy, crackly, sandy,
    waspy | fizz, fizzle, sizzle, rasp, scratch, hash, breath noise, bees, wasp, hornet, mosquito,
    buzzsaw, bacon, chainsaw, frying, frying pan, swarm, tin foil, bee, flies, angle grinder`,
  ],
  [
    { top: 1, deEssing: -0.9 },
    `sibilant, essy, lispy | sibilance, esses, s sounds, ss, sibilants, s sound, t sounds`,
  ],
  [
    { highs: -1, top: -0.6 },
    `dull, muffled, muted, veiled, dead, lifeless, underwater, stuffy, closed, flat, bland, boring,
    blunt, foggy, smothered, stifled, dim, drab, dingy, gloomy, sleepy, tired, under water, blanketed |
    blanket, pillow, towel, veil, sock, next room, another room, through a wall, behind a wall, duvet,
    mattress, quilt, cushion, cotton wool, carpet, curtain, coat, swimming pool, next door,
    through the wall, earplugs, dishwater, dead strings, old strings, fish bowl, fishbowl, fish tank |
    muffle`,
  ],
  [
    { lows: -1, lowMids: -1 },
    `thin, anemic, anaemic, wimpy, reedy, wiry, weedy, skinny, scrawny, puny, gutless, papery,
    bass light, spindly, flimsy, scrappy, insubstantial, lightweight, emaciated, bony, stringy,
    threadbare | chipmunk, paper, rubber band, practice amp`,
    ['level', -1],
  ],
  [
    { lows: -1, highs: 1 },
    `tinny, plinky, toy like | tin can, banjo, toy, ukulele, transistor radio, laptop speaker,
    phone speaker, tin, plink`,
  ],
  [
    { lows: -1, mids: -0.5 },
    `weak, feeble, limp, shy, wimpish, pathetic, underpowered, lame, sagging, sunk, sunken, asleep,
    deflated, starving, emasculated`,
    ['level', -1],
  ],
  [{ lows: -1, lowMids: -0.6 }, 'small, tiny', ['length', -1]],
  [
    { compression: 1 },
    `squashed, squished, pumping, choked, strangled, over compressed, flattened, crushed, smashed,
    suffocated, suffocating, squashed flat, slammed, no matter how hard, is breathing | squash,
    brick wall, pancake`,
  ],
  [
    { compression: -1 },
    `uneven, inconsistent, jumpy, all over the place, erratic, unsteady, lumpy, patchy,
    all over the shop, up and down | peaks, jump out, jump around, die, dying, fade, leap out,
    peter out, fizzle out, tail off, dies off, soft notes get lost, quiet notes get lost,
    quiet words get lost, quiet parts get lost, volume differences, volume jumps, level jumps, conk out,
    choke`,
    ['length', -1],
  ],
  [{ gate: -1 }, 'noisy, hissy | noise, hiss, hum, buzz, static, crackle, noise floor'],
  [
    { gate: 1 },
    'gated, chopped off, getting cut off, get cut off, cuts off, cutting off',
    ['level', 1],
  ],
  [
    { gain: 1 },
    `feeding back, blown out, fried, splatty, sputtery, blown, torn, shredded | squeal, howl, clips,
    blown speaker, ripped speaker`,
  ],
  [
    { ambience: 1 },
    `washy, washed out, distant, far away, far back, swampy, drowning, swimming, swimmy, miles away,
    miles off, far off, awash | bathroom, tunnel, down a well, in a well, warehouse, car park,
    parking garage, aircraft hangar, sewer, empty room, gym`,
    ['level', 1],
  ],
  [
    { modulation: 1 },
    'seasick, warbly, dizzy, queasy, nauseous, nauseating, sea sick, drunk, wonky',
    ['level', 1],
  ],
  [
    { ambience: -1 },
    `parched, airless, claustrophobic | closet, cupboard, broom cupboard, padded cell, vacuum, too close`,
    ['level', -1],
  ],
  [{ gain: -1 }, 'toothless, timid | too tame', ['level', -1]],
  [
    { volume: 1 },
    `deafening, blasting | im drowning out, im drowning everyone, im overpowering, sore thumb,
    blowing the doors off, blowing everyone away`,
    ['level', 1],
  ],
  [
    {},
    `resonant, ringing | resonance, peak, spike, hump, buildup, a ring, node, wolf tone`,
    ['level', 1],
  ],
  [
    {},
    `on forever, on and on, trails forever, lasts forever, rings forever, never stop, never end,
    on for days, on for ages, on for miles`,
    ['length', 1],
  ],
  [{ volume: -1 }, 'drowns me out, drowning me, louder than me, burying me', ['level', 1]],
  [{ width: -1 }, 'one dimensional, two dimensional, stuck in the middle, cramped'],
  [{}, 'gone, absent | hole', ['level', -1]],
]

export const FAULT_ENTRIES = defineDescriptions(FAULT_ROWS, true)
