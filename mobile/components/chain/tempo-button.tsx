import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import { tempoSchema } from '@tonekiln/rig/model/fields'
import { TEMPO_MODE } from '@tonekiln/rig/model/settings'
import { UserError } from '@tonekiln/rig/user-error'
import { Pressable } from 'react-native'
import { Text } from '@/components/ui/text'
import { parseValue } from '@/lib/format-value'
import { runAction } from '@/lib/run-action'
import { promptForValue } from '@/stores/dialog-store'
import { useSetting } from '@/stores/settings'
import { setTempoBpm, useTempoBpm } from '@/stores/tempo'

export function TempoButton() {
  const tempoText = String(Math.round(useTempoBpm() * 10) / 10)
  const isGlobal = useSetting(TEMPO_MODE) === 'global'

  const promptTempo = async () => {
    const bpm = await promptForValue({
      title: 'Tempo',
      label: 'Beats a minute',
      hint: isGlobal ? 'Every preset follows this tempo.' : 'This tempo is saved with the preset.',
      initialValue: tempoText,
      confirmLabel: 'Set',
      keyboardType: 'decimal-pad',
      parse: parseTempo,
    })
    if (bpm !== undefined) await setTempoBpm(bpm)
  }

  return (
    <Pressable
      role="button"
      aria-label={`Tempo: ${tempoText} BPM`}
      onPress={() => runAction(promptTempo)}
      className="min-h-11 select-none flex-row items-center gap-1.5 rounded-lg border border-border px-2.5 hover:bg-foreground/5 active:bg-foreground/10">
      <Text variant="reading" className="text-[15px]">
        {tempoText}
      </Text>
      <Text variant="label">BPM</Text>
    </Pressable>
  )
}

function parseTempo(text: string): number {
  const result = tempoSchema.safeParse(parseValue('none', text))
  if (!result.success)
    throw new UserError(`Enter a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM}.`)
  return result.data
}
