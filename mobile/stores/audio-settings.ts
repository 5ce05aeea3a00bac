import { contentHashSchema } from '@tonekiln/rig/model/fields'
import { channelIndexSchema } from '@tonekiln/rig/model/preset'
import { defineSetting, type SettingValue } from '@tonekiln/rig/model/settings'
import { z } from 'zod'

export type InputSourceName = SettingValue<typeof INPUT_SOURCE>

export const BUFFER_SIZES = [32, 64, 128, 256, 512, 1024] as const
export const SAMPLE_RATES = [44_100, 48_000, 88_200, 96_000] as const

/** `null` until a stream has opened once. */
const deviceSchema = z.object({ id: z.string(), name: z.string() }).nullable()

export const INPUT_DEVICE = defineSetting('inputDevice', 'install', deviceSchema, null)
export const OUTPUT_DEVICE = defineSetting('outputDevice', 'install', deviceSchema, null)
export const INPUT_CHANNEL = defineSetting('inputChannel', 'install', channelIndexSchema, 0)
export const BUFFER_FRAMES = defineSetting('bufferFrames', 'install', z.literal(BUFFER_SIZES), 128)

/** `null` follows the device. */
export const SAMPLE_RATE = defineSetting(
  'sampleRate',
  'install',
  z.literal(SAMPLE_RATES).nullable(),
  null
)

export const INPUT_SOURCE = defineSetting(
  'inputSource',
  'install',
  z.enum(['device', 'guitar-riff', 'bass-riff', 'file']),
  'device'
)

export const INPUT_FILE = defineSetting(
  'inputFile',
  'install',
  z.object({ name: z.string(), contentHash: contentHashSchema }).nullable(),
  null
)

/** The keys of the input and output pairings on which the player has turned the sound on. */
export const UNMUTED_PAIRINGS = defineSetting('unmutedPairings', 'install', z.array(z.string()), [])
