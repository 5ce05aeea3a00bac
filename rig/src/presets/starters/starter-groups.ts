import { BASS_STARTERS } from './bass-starters'
import { GUITAR_STARTERS } from './guitar-starters'
import { VOICE_STARTERS } from './voice-starters'

export const STARTER_GROUPS = [
  { instrument: 'Guitar', starters: GUITAR_STARTERS },
  { instrument: 'Bass', starters: BASS_STARTERS },
  { instrument: 'Voice', starters: VOICE_STARTERS },
] as const
