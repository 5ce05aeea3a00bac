import { defineEntries, type Cue, type Entry } from './terms'

const CUE_PHRASES: Record<Cue, string> = {
  raise: `more, add, adding, boost, boosting, raise, increase, extra, bring, lift, push, crank, bump,
    enhance, emphasize, emphasise, restore, enable, turn on, switch on, plus`,
  lower: `cut, cutting back, reduce, reducing, lower, decrease, drop, dip, tame, trim, back, roll, ease,
    ease up, pull, take, shave, notch, attenuate, lessen, calm, dampen, curb, tone down`,
  up: 'up',
  down: 'down, less, fewer, not so, not as, not that, dont like, dont need, dont want, do not want, hate',
  remove: `no, no more, remove, removing, kill, killing, off, lose, losing, rid, ditch, bypass, disable,
    delete, mute, eliminate, zero, take off, take out, take away`,
  excess: `too, too much, too many, overly, excessive, excess, overdone, overwhelming,
    overpowering, overbearing, overkill, over the top, out of control, so much`,
  lack: `too little, too few, lack, lacks, lacking, missing, there is no, theres no, has no, cant hear,
    cannot hear, barely hear, hardly hear`,
  enough: 'enough',
  negation: 'not, dont, isnt, arent, doesnt, never, shouldnt, wont',
  without: 'without',
  keep: `keep, keeping, leave, leaving, preserve, retain, maintain, same, unchanged, alone, fine, perfect,
    i like the, i love the, is good, are good, is great, are great, is ok, are ok, dont touch, do not touch`,
  change:
    'change, changing, affect, affecting, touching, making, becoming, going, sacrificing, mess',
  wish: `make, want, wants, need, needs, should, give, get, id like, would like, could use, put, throw,
    turn, set, go, try, let, lets, use, dial, wish`,
  statement:
    'is, are, its, im, thats, theres, sounds, sounding, feels, seems, gets, getting, being, still',
  below: 'below, under',
  above: 'above, beyond',
  lowCut: 'low cut, lowcut, high pass, highpass, hpf',
  highCut: 'high cut, highcut, low pass, lowpass, lpf',
  conjunction: 'and, or, nor, &',
  separator: 'but, with, then, while, though, although, yet, because, except',
  filler: `a, an, the, it, this, that, these, those, my, me, i, you, we, they, them, to, of, on, in, into,
    at, by, for, from, as, so, be, do, can, could, would, will, have, has, got, please, pls, thanks, thank,
    just, also, now, again, even, sound, tone, guitar, amp, preset, patch, signal, voice, vocal, vocals,
    note, notes, chords, riff, playing, pedal, effect, filter, eq, knob, amount, mix, around, about, near,
    everything, anything, something, all, any, overall, out, over, there, here, when, like, maybe, think,
    thing, things, fix, feel, than, only, of it, right, this room, the room`,
}

const SIZE_ROWS: [amount: number, phrases: string, isHedge?: boolean][] = [
  [
    0.35,
    'a hair, a smidge, a tiny bit, tiny bit, hint, barely, marginally, very slightly, ever so slightly',
  ],
  [0.5, 'bit, little, little bit, tad, touch, kind of, kinda, sort of, somewhat', true],
  [0.5, 'slightly, slight, gently, subtly, a notch, dash, pinch'],
  [0.8, 'some'],
  [1, 'rather, pretty, quite', true],
  [1.6, 'much, lot, lots, very, really, far, way, plenty, significantly, considerably, noticeably'],
  [2.2, 'loads, tons, ton, heaps, super, extremely, massively, hugely, drastically, almost'],
  [3, 'completely, totally, fully, entirely, max, maximum, all the way'],
]

export const GRAMMAR_ENTRIES: Entry[] = [
  ...Object.entries(CUE_PHRASES).flatMap(([role, phrases]) =>
    defineEntries(phrases, { role: role as Cue })
  ),
  ...SIZE_ROWS.flatMap(([amount, phrases, isHedge]) =>
    defineEntries(phrases, { role: 'size', amount, isHedge })
  ),
]
