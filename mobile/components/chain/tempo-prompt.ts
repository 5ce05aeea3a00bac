import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import { tempoSchema } from '@tonekiln/rig/model/fields'
import { TEMPO_MODE } from '@tonekiln/rig/model/settings'
import { UserError } from '@tonekiln/rig/user-error'
import { parseValue } from '@/lib/format-value'
import { promptForValue } from '@/stores/dialogs'
import { getSetting } from '@/stores/settings'
import { setTempoBpm } from '@/stores/tempo'

export function formatTempo(bpm: number): string {
  return String(Math.round(bpm * 10) / 10)
}

export async function promptTempo(currentBpm: number): Promise<void> {
  const isGlobal = getSetting(TEMPO_MODE) === 'global'
  const bpm = await promptForValue({
    title: 'Tempo',
    label: 'Beats a minute',
    hint: isGlobal ? 'Every preset follows this tempo.' : 'This tempo is saved with the preset.',
    initialValue: formatTempo(currentBpm),
    confirmLabel: 'Set',
    keyboardType: 'decimal-pad',
    parse: parseTempo,
  })
  if (bpm !== undefined) await setTempoBpm(bpm)
}

function parseTempo(text: string): number {
  const result = tempoSchema.safeParse(parseValue('none', text))
  if (!result.success)
    throw new UserError(`Enter a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}.`)
  return result.data
}
