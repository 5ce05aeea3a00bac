import { defineSetting } from '@tonekiln/rig/model/settings'
import { z } from 'zod'

export const APPEARANCE = defineSetting(
  'appearance',
  'install',
  z.enum(['system', 'light', 'dark']),
  'system'
)
