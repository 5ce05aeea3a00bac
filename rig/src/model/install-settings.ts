// The install settings that the DAW plug-in reads too. The others are defined beside their features.

import { z } from 'zod'
import { purchaseProofSchema } from '../api/purchases'
import { DEFAULT_PRESET_ID } from './defaults'
import { idSchema } from './fields'
import { defineSetting } from './settings'

export const MIN_LEVEL_DBU = -20
export const MAX_LEVEL_DBU = 30

const proStateSchema = z.object({
  /** This device's app store says so. */
  isPurchased: z.boolean(),
  /** The server said so for the signed-in account. */
  isUnlockedByAccount: z.boolean(),
  /** The server ties it to an account, which unlocks the player's other devices. */
  proof: purchaseProofSchema.nullable(),
})

export type ProState = z.infer<typeof proStateSchema>

export const PRO_UNLOCK = defineSetting('proUnlock', 'install', proStateSchema, {
  isPurchased: false,
  isUnlockedByAccount: false,
  proof: null,
})

export const OPEN_PRESET_ID = defineSetting('openPresetId', 'install', idSchema, DEFAULT_PRESET_ID)

/** `levelDbu` is the analog level at which the interface's input reaches full scale. */
export const INPUT_CALIBRATION = defineSetting(
  'inputCalibration',
  'install',
  z.object({ isEnabled: z.boolean(), levelDbu: z.number().min(MIN_LEVEL_DBU).max(MAX_LEVEL_DBU) }),
  { isEnabled: false, levelDbu: 12 }
)

export function hasPro({ isPurchased, isUnlockedByAccount }: ProState): boolean {
  return isPurchased || isUnlockedByAccount
}
