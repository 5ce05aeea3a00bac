import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { createPreset } from '@tonekiln/rig/model/defaults'
import type { Preset } from '@tonekiln/rig/model/preset'
import { createStarterPreset, type Starter } from '@tonekiln/rig/presets/starters/starter'
import { STARTER_GROUPS } from '@tonekiln/rig/presets/starters/starter-groups'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { BlockIcon } from '@/components/board/block-icon'
import { Dialog } from '@/components/ui/dialog'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useIsWide } from '@/lib/use-layout'
import { addPreset } from '@/stores/presets'
import { openPresetAndReturn } from './preset-actions'

interface NewPresetDialogProps {
  bankId: string
  isOpen: boolean
  onClose: () => void
}

export function NewPresetDialog({ bankId, isOpen, onClose }: NewPresetDialogProps) {
  const isWide = useIsWide()
  const addAndOpenPreset = async (template: Preset) => {
    onClose()
    const preset = await runAction(() => addPreset(template, bankId))
    if (preset) openPresetAndReturn(preset.id)
  }

  return (
    <Dialog isOpen={isOpen} title="New preset" size="lg" onClose={onClose}>
      <ListRow
        icon={Plus}
        title="Empty preset"
        subtitle="Build your own chain"
        className="border-border"
        onPress={() => addAndOpenPreset(createPreset())}
      />
      {STARTER_GROUPS.map(({ instrument, starters }) => (
        <View key={instrument} className="gap-1">
          <Text variant="label">{instrument}</Text>
          <View className="-mx-1 flex-row flex-wrap">
            {starters.map((starter) => (
              <View key={starter.name} className={isWide ? 'w-1/2 p-1' : 'w-full p-1'}>
                <ListRow
                  title={starter.name}
                  subtitle={starter.description}
                  detail={<StarterChain starter={starter} />}
                  className="grow border-border"
                  onPress={() => addAndOpenPreset(createStarterPreset(starter))}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </Dialog>
  )
}

function StarterChain({ starter }: { starter: Starter }) {
  const definitions = starter.blocks.map(({ type }) => getBlockDefinition(type))
  return (
    <View className="flex-row gap-2 pb-0.5 pt-1.5">
      {definitions.map((definition, index) => (
        <BlockIcon key={index} definition={definition} color={definition.category} />
      ))}
    </View>
  )
}
