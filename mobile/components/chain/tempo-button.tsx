import { Pressable } from 'react-native'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { useHostTempo } from '@/stores/daw/host-tempo'
import { useTempoBpm } from '@/stores/tempo'
import { showToast } from '@/stores/toasts'
import { formatTempo, promptTempo } from './tempo-prompt'

export function TempoButton({ isCompact }: { isCompact: boolean }) {
  const tempoBpm = useTempoBpm()
  const hostTempoBpm = useHostTempo()
  const tempoText = formatTempo(hostTempoBpm ?? tempoBpm)
  const changeTempo = async () =>
    hostTempoBpm ? showToast('Your DAW sets the tempo.') : promptTempo(tempoBpm)

  return (
    <Pressable
      role="button"
      aria-label={`Tempo: ${tempoText} BPM`}
      onPress={() => runAction(changeTempo)}
      className={mergeClasses(
        'min-h-11 min-w-11 select-none items-center justify-center rounded-lg border border-border hover:bg-foreground/5 active:bg-foreground/10',
        isCompact ? 'px-1.5' : 'flex-row gap-1.5 px-2.5'
      )}>
      <Text variant="reading" className="text-[15px]">
        {tempoText}
      </Text>
      <Text variant="label">BPM</Text>
    </Pressable>
  )
}
