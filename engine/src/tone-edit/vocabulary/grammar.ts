import { defineEntries, type Cue, type Entry } from './terms'

/** Forms in -s and -ing are derived. */
const CUE_PHRASES: Record<Cue, string> = {
  raise: `more, add, boost, raise, increase, extra, additional, bring, lift, push, crank, bump, pump, jack,
    enhance, emphasize, emphasise, emphasis, accentuate, amplify, intensify, strengthen, exaggerate,
    maximize, maximise, dime, restore, enable, engage, activate, introduce, insert, apply, sprinkle,
    blend in, mix in, dial in, kick in, kick on, turn on, switch on, roll on, roll in, build up, pile up, stack up, creep up, double the, twice, plus`,
  lower: `cut, reduce, reduction, lower, decrease, drop, dip, tame, trim, back, roll, rolloff, ease, ease up,
    pull, take, shave, notch, attenuate, lessen, calm, dampen, damp, curb, rein, reign, carve, suppress, subdue,
    minimize, minimise, diminish, weaken, subtract, minus, limit, halve, half the, half as, lay off, easy on,
    let up, lighten up on, chill, cool it, relax, slash, chop, suck, collapse, fold, flatten, control the, filter out, dial out, eq out`,
  up: 'up, up high',
  down: 'down, down low',
  less: `less, fewer, dont like, do not like, dont love, dont need, do not need, doesnt need, dont want, dont really need,
    do not want, hate, dislike, cant stand, sick of, tired of, not a fan, not keen on, enough with, anything but`,
  remove: `no, no more, remove, removed, kill, off, lose, loose the, rid, ditch, bypass, bypassed, disable, disabled,
    delete, mute, eliminate, zero, none, take off, take out, take away, deactivate, disengage, scrap, dump,
    can i lose, could i lose, strip, nix, axe, forget, skip, silence`,
  replace: 'replace, swap, trade, exchange',
  remedy: 'fix, cure, solve, sort out, deal with, stop, address, avoid, prevent',
  excess: `too, too much, too many, to much, to many, so much, so many, that much, this much, as much,
    bit much, little much, tad much, overly, excessive, excessively, excess, overdone, overdid, overwhelm,
    overpower, overbearing, overkill, overblown, over the top, out of control, out of hand, dominate,
    take over, in the way, distracting, annoying, irritating, bother, unbearable, unbearably, painfully,
    ridiculous, is killing, are killing, killing me, swallow, swamping, smother, burying, buries, mask,
    drowning out, drowns, stick out, poke out`,
  lack: `too little, too few, very little, not much, lack, missing, miss, there is no, theres no, there are no,
    has no, have no, got no, hear no, hardly any, next to no, barely any, cant hear, cannot hear, can not hear,
    cant really hear, cant even hear, cant feel, dont hear, do not hear, not hearing, barely hear, hardly hear,
    barely notice, hardly notice, hard to hear, struggling to hear, dont have, short on, shy on, where did, wheres,
    i lose, im losing, i am losing, i keep losing`,
  enough: 'enough, sufficient, sufficiently',
  negation: 'not, dont, never, shouldnt, mustnt, nothing',
  denial:
    'isnt, arent, doesnt, does not, wont, cant, cannot, aint, hasnt, havent, wasnt, far from, hardly',
  without: 'without, instead of, rather than, in place of',
  keep: `keep, leave, preserve, retain, maintain, same, unchanged, untouched, intact, alone, stay, remain,
    i like the, i love the, love the, i like how, happy with, dont touch, do not touch, as is, as it is,
    as they are, where it is, where they are, hands off, just as, no change, no less`,
  praise: `nice, nice and, good, great, fine, perfect, lovely, ok, okay, alright, spot on, just right,
    beautiful, awesome, cool, decent, proper`,
  change: `change, affect, alter, touching, making, becoming, going, sacrifice, mess, mess with, switch,
    instead, sync`,
  adjust: 'turn, dial, set, scale, knock, nudge, wind, hold, move, tweak',
  wish: `make, want, wanna, need, should, give, gimme, id like, id love, would like, would love, could use,
    can use, could do with, could be, put, throw, stick, slap on, slap some, chuck, go, try, let, lets, use,
    wish, prefer, can i get, can i have, can we get, looking for, im looking for, im after, going for,
    im going for, is it possible, is there a way, how about, gotta, must, has to, have to, create, sum`,
  statement: `is, are, am, was, were, its, im, thats, theres, theyre, sounds, sounding, i sound, feels, seem,
    gets, getting, got, goes, went, became, becomes, being, been, keeps, still, makes, comes across, the room is`,
  resemblance: `sounds like, sounding like, i sound like, feels like, its like, sounds a bit like,
    sounds kinda like, sounds as if, sounds as though`,
  purpose: 'so it, so its, so that, so i, so im, so they, so the, so my, until',
  condition: 'when, whenever, if, than',
  below: 'below, under, beneath',
  above: 'above, beyond, over, past',
  lowCut: 'low cut, high pass, hi pass, lo cut, hpf, rumble filter',
  highCut: 'high cut, low pass, hi cut, lo pass, lpf',
  conjunction: 'and, or, nor, &, +, n, as well as',
  separator:
    'but, with, then, while, whilst, though, although, however, yet, because, cause, cuz, since, except',
  definite: 'the, this, that, these, those, my, our, your',
  indefinite: 'a, an',
  pronoun: 'it, me, them, everything, things',
  preposition: 'to, for, of, on, in, into, onto, from, at, around, near, during, through, between',
  context: `note, chord, riff, part, passage, run, line, lick, arpeggio, strum, strumming, picking, play, sing,
    solo, lead, rhythm, song, tune, track, verse, bridge, intro, outro, ballad, section, gig, stage, live,
    venue, rehearsal, practice, studio, recording, record, home, pickup, neck, humbucker, single coil, string,
    fret, finger, pick, mic, microphone, speaker, cab, cabinet, headphones, monitor, pa, ears, word, lyrics,
    power chord, open chord, open string, dig in, digging in, up close, for the chorus, in the chorus, during the chorus,
    chorus part, chorus section,
    in the room, this room, my room, my bass, bass guitar, bass tone, bass sound, bass line, bass amp`,
  bystander: `band, drummer, drums, cymbals, kick, kick drum, snare, singer, vocalist, bassist, bass player,
    guitarist, other guitar, keys, keyboard, piano, backing, sound guy, engineer, audience, crowd,
    neighbors, neighbours`,
  filler: `i, id, ive, you, we, they, his, her, by, as, so, be, do, does, did, can, could, would, will,
    might, may, have, has, had, get, come, please, pls, plz, thanks, thank, thx, hey, hi, hmm, oh, yeah, yes,
    just, also, now, again, even, sound, tone, guitar, amp, preset, patch, channel, signal, rig, voice, vocal, vox,
    pedal, effect, fx, filter, eq, knob, control, setting, amount, mix, frequency, frequencies, freq, range,
    area, region, shelf, about, roughly, approximately, anything, something, else, all, any, both, overall,
    whole, general, out, away, there, here, like, maybe, perhaps, probably, actually, basically, honestly,
    definitely, especially, think, guess, thing, stuff, feel, hear, only, of it, right, well, better, side,
    style, type, kind, vibe, character, flavor, flavour, texture, quality, ish, y, one, which, what, how, why, nearly, nowhere, hang, hit, bad, badly, awful, horrible, terrible, ugly, weird, problem, issue,
    help, sit, fit, possible, real, response, top it off`,
  parameter: 'threshold, ratio, release, pre delay, damping',
  // These are reported as not understood. They cannot be a verb, so the rest of their clause counts.
  style: `old, classic, traditional, typical, authentic, serious, 50s, 60s, 70s, 80s, 90s, fifties, sixties,
    seventies, eighties, nineties, british, american, tube, valve, like slash`,
  // These are made of known words, and mean something else.
  unknown: 'mid gain, flat eq, volume swell, volume pedal, clean blend',
}

export const SMALL_AMOUNT = 0.65
/** Descriptions that can also give a small amount: "a light crunch". */
export const LIGHT_ADJECTIVES = [
  'light',
  'mild',
  'subtle',
  'gentle',
  'soft',
  'faint',
  'delicate',
  'tasteful',
]

const SIZE_ROWS: [amount: number, phrases: string, isHedge?: boolean][] = [
  [
    0.5,
    `a hair, smidge, smidgen, a tiny bit, tiny bit, teeny, wee, hint, whisker, shade, trace, fraction,
    tick, barely, marginally, very slightly, ever so slightly`,
  ],
  [
    SMALL_AMOUNT,
    'bit, little, little bit, tad, touch, kind of, kinda, sort of, sorta, somewhat',
    true,
  ],
  [
    SMALL_AMOUNT,
    'slightly, slight, gently, subtly, lightly, mildly, a notch, notches, dash, pinch, splash of, dab, on the edge of, on the verge of',
  ],
  [0.8, 'some, few, couple, moderate, moderately'],
  [1, 'rather, pretty, quite, fairly, awfully, terribly', true],
  [
    1.6,
    `much, lot, lots, very, really, far, way, plenty, bunch, quite a bit, good bit, fair bit, significantly,
    considerably, noticeably, substantially, seriously, heavily, big time`,
  ],
  [
    2.2,
    `loads, tons, ton, heaps, buckets, super, ultra, mega, extremely, massively, hugely, drastically,
    dramatically, insanely, crazy, almost`,
  ],
  [
    3,
    'completely, totally, fully, entirely, altogether, bone, max, maximum, all the way, to 11, to eleven',
  ],
]

export const GRAMMAR_ENTRIES: Entry[] = [
  ...Object.entries(CUE_PHRASES).flatMap(([role, phrases]) =>
    defineEntries(phrases, { role: role as Cue })
  ),
  ...SIZE_ROWS.flatMap(([amount, phrases, isHedge]) =>
    defineEntries(phrases, { role: 'size', amount, isHedge })
  ),
]
