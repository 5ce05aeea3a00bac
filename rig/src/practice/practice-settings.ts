import { z } from 'zod'
import { MAX_LOOP_TRACKS } from '../limits'
import { idSchema, levelSchema, panSchema, tempoSchema } from '../model/fields'
import { defineSetting, type SettingValue } from '../model/settings'
import { ACCENTS, createDefaultAccents, METERS, TIME_SIGNATURES } from './meters'

export type LoopMix = z.infer<typeof loopMixSchema>
export type SongPart = z.infer<typeof songPartSchema>

/** The value of every setting in `PRACTICE_SETTINGS`. */
export type PracticeSettings = {
  [Name in keyof typeof PRACTICE_SETTINGS]: SettingValue<(typeof PRACTICE_SETTINGS)[Name]>
}

export const STRAIGHT_SWING_PERCENT = 50
export const MAX_SWING_PERCENT = 75
export const MAX_TRAINER_STEP_BPM = 20
export const MAX_TRAINER_BARS = 32
export const FILL_INTERVALS = [0, 4, 8, 12, 16] as const
export const MAX_SONG_PARTS = 32
export const MAX_PART_REPEATS = 8

const loopMixSchema = z.object({ levelDb: levelSchema, pan: panSchema, isMuted: z.boolean() })

const songPartSchema = z.object({
  id: idSchema,
  trackNumber: z.int().min(1).max(MAX_LOOP_TRACKS),
  repeatCount: z.int().min(1).max(MAX_PART_REPEATS),
})

/** Metronome, drums and loops share it. */
export const METER = defineSetting(
  'practiceMeter',
  'shared',
  z
    .object({ timeSignature: z.enum(TIME_SIGNATURES), accents: z.array(z.enum(ACCENTS)) })
    .refine(({ timeSignature, accents }) => accents.length === METERS[timeSignature].pulsesPerBar),
  { timeSignature: '4/4', accents: createDefaultAccents('4/4') }
)

export const METRONOME = defineSetting(
  'metronome',
  'shared',
  z.object({ subdivisionCount: z.int().min(1).max(4), levelDb: levelSchema }),
  { subdivisionCount: 1, levelDb: -6 }
)

export const TEMPO_TRAINER = defineSetting(
  'tempoTrainer',
  'shared',
  z.object({
    isEnabled: z.boolean(),
    stepBpm: z.int().min(1).max(MAX_TRAINER_STEP_BPM),
    barInterval: z.int().min(1).max(MAX_TRAINER_BARS),
    targetBpm: tempoSchema,
  }),
  { isEnabled: false, stepBpm: 4, barInterval: 4, targetBpm: 160 }
)

export const DRUMS = defineSetting(
  'drums',
  'shared',
  z.object({
    patternId: z.string(),
    swingPercent: z.number().min(STRAIGHT_SWING_PERCENT).max(MAX_SWING_PERCENT),
    /** In bars. 0 plays a fill only on request. */
    fillInterval: z.literal(FILL_INTERVALS),
    levelDb: levelSchema,
  }),
  { patternId: 'straight-rock', swingPercent: STRAIGHT_SWING_PERCENT, fillInterval: 8, levelDb: -6 }
)

export const LOOPER = defineSetting(
  'looper',
  'shared',
  z.object({ isSnappedToBars: z.boolean(), countInBars: z.int().min(0).max(2) }),
  { isSnappedToBars: false, countInBars: 1 }
)

export const LOOP_MIXES = defineSetting(
  'loopMixes',
  'shared',
  z.array(loopMixSchema).length(MAX_LOOP_TRACKS),
  Array.from({ length: MAX_LOOP_TRACKS }, () => ({ levelDb: 0, pan: 0, isMuted: false }))
)

export const LOOP_SONG = defineSetting(
  'loopSong',
  'shared',
  z.object({ isSongOrder: z.boolean(), parts: z.array(songPartSchema).max(MAX_SONG_PARTS) }),
  { isSongOrder: false, parts: [] }
)

export const PRACTICE_SETTINGS = {
  meter: METER,
  metronome: METRONOME,
  trainer: TEMPO_TRAINER,
  drums: DRUMS,
  looper: LOOPER,
  loopMixes: LOOP_MIXES,
  loopSong: LOOP_SONG,
}
