import { MessageOutcome } from '@tonekiln/engine/protocol/midi'
import { getCaptainPageName } from '@tonekiln/rig/midi/captain-files'
import { KEYS_PER_ROW } from '@tonekiln/rig/midi/captain-layout'
import { VOLUME_PEDAL_CC, WAH_PEDAL_CC } from '@tonekiln/rig/midi/mapping-edits'
import type { MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import Check from 'lucide-react-native/icons/check'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useCaptainPages } from '@/stores/midi/captain-setup'
import { captureControlChanges } from '@/stores/midi/monitor'
import { ConnectionNotice } from './connection-notice'

interface Control {
  label: string
  mapping: Pick<MidiMapping, 'cc' | 'channel'>
}

const PEDALS: Control[] = [
  { label: 'EXP1: wah', mapping: { cc: WAH_PEDAL_CC, channel: null } },
  { label: 'EXP2: volume', mapping: { cc: VOLUME_PEDAL_CC, channel: null } },
]

/** The exported pages, on which each control is ticked once its message has arrived. */
export function CaptainCheck() {
  const pages = useCaptainPages()
  const receivedKeys = useReceivedKeys()
  const renderRow = (controls: (Control | undefined)[]) => (
    <View className="flex-row gap-1">
      {controls.map((control, index) => (
        <ControlCell
          key={index}
          control={control}
          isReceived={control !== undefined && receivedKeys.includes(getKey(control.mapping))}
        />
      ))}
    </View>
  )

  return (
    <>
      <Text variant="muted">
        Sweep both pedals and press each switch. Your sound stays as it is. Hold a switch on the
        right to turn the page.
      </Text>
      <ConnectionNotice />
      {renderRow(PEDALS)}
      {pages.map((page, index) => (
        <View key={index} className="gap-1">
          <Text variant="caption">Page {getCaptainPageName(index)}</Text>
          {renderRow(page.slice(0, KEYS_PER_ROW))}
          {renderRow(page.slice(KEYS_PER_ROW))}
        </View>
      ))}
    </>
  )
}

function ControlCell({ control, isReceived }: { control?: Control; isReceived: boolean }) {
  const cellClasses =
    'min-h-14 flex-1 items-center justify-center rounded-lg border border-border p-0.5'
  if (!control) return <View className={mergeClasses(cellClasses, 'border-dashed')} />
  return (
    <View
      accessible
      role="img"
      aria-label={`${control.label}, CC ${control.mapping.cc}: ${isReceived ? 'works' : 'not heard yet'}`}
      className={mergeClasses(
        cellClasses,
        isReceived ? 'border-success bg-success/10' : 'bg-muted'
      )}>
      <Text variant="caption" numberOfLines={3} className="text-center text-foreground">
        {control.label}
      </Text>
      {isReceived ? (
        <Icon as={Check} size={16} color="success" />
      ) : (
        <Text variant="caption">CC {control.mapping.cc}</Text>
      )}
    </View>
  )
}

function useReceivedKeys(): string[] {
  const [receivedKeys, setReceivedKeys] = useState<string[]>([])
  useEffect(() => {
    const keys = new Set<string>()
    return captureControlChanges(({ number: cc, channel, outcome }) => {
      if (keys.has(getKey({ cc, channel }))) return
      keys.add(getKey({ cc, channel }))
      if (outcome !== MessageOutcome.OtherChannel) keys.add(getKey({ cc, channel: null }))
      setReceivedKeys([...keys])
    })
  }, [])
  return receivedKeys
}

function getKey({ cc, channel }: Control['mapping']): string {
  return `${channel}:${cc}`
}
