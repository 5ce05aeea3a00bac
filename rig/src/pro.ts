import { UserError } from './user-error'

export const PRO_FEATURES = {
  plugin: 'Playing inside a DAW',
  hostedPlugins: 'Hosted Plug-ins',
  multitrackLooper: 'Multitrack Looper',
  backingTracks: 'Backing Tracks',
  toneEdit: 'Tone Edit',
  toneMatch: 'Tone Match',
  globalEq: 'Global EQ',
  fxLoop: 'FX Loop',
  wetDuck: 'Wet Duck',
  setlists: 'Setlists',
  sync: 'Sync',
} as const

export type ProFeature = keyof typeof PRO_FEATURES

export interface Entitlement {
  isPro: boolean
}

export class ProRequiredError extends UserError {
  constructor(readonly feature: ProFeature) {
    super(`Unlock Tonekiln Pro for ${PRO_FEATURES[feature]}.`)
  }
}

/** The one gate: every rule that starts or changes something Pro calls it first. */
export function requirePro(feature: ProFeature, { isPro }: Entitlement): void {
  if (!isPro) throw new ProRequiredError(feature)
}
