import { Pressable } from 'react-native'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useTempoBpm } from '@/stores/tempo'
import { formatTempo, promptTempo } from './tempo-prompt'

export function TempoButton() {
  const tempoBpm = useTempoBpm()
  const tempoText = formatTempo(tempoBpm)

  return (
    <Pressable
      role="button"
      aria-label={`Tempo: ${tempoText} BPM`}
      onPress={() => runAction(() => promptTempo(tempoBpm))}
      className="min-h-11 select-none flex-row items-center gap-1.5 rounded-lg border border-border px-2.5 hover:bg-foreground/5 active:bg-foreground/10">
      <Text variant="reading" className="text-[15px]">
        {tempoText}
      </Text>
      <Text variant="label">BPM</Text>
    </Pressable>
  )
}
