import { defineGain, defineRange } from '@tonekiln/rig/catalog/definition'
import { updatePath, type PathSettings } from '@tonekiln/rig/edits/chain-edits'
import { getPathLayout } from '@tonekiln/rig/model/path-layout'
import type { PathLabel } from '@tonekiln/rig/model/preset'
import { getPath } from '@tonekiln/rig/model/preset-queries'
import Cable from 'lucide-react-native/icons/cable'
import Merge from 'lucide-react-native/icons/merge'
import Split from 'lucide-react-native/icons/split'
import { ScrollView, View } from 'react-native'
import { InputSourceSelect } from '@/components/audio/input-source-select'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { Text } from '@/components/ui/text'
import { isDawEditor } from '@/lib/is-daw-editor'
import { useAudioStore } from '@/stores/audio'
import { mergePathLanes, splitLanes } from '@/stores/chain-actions'
import {
  applyContinuousEdit,
  applyEdit,
  finishContinuousEdit,
  useEditorStore,
  type PresetEdit,
} from '@/stores/editor'
import { PanelFrame, type PanelPlacement } from './panel-frame'
import { ParameterControl } from './parameter-control'
import { listInputOptions, listOutputOptions } from './path-options'

const LEVEL = defineGain('levelDb', 'Level', -60, 12)
const PAN = defineRange('pan', 'Pan', {
  min: -100,
  max: 100,
  unit: 'pan',
  defaultValue: 0,
  step: 1,
})

export function PathPanel({ label, placement }: { label: PathLabel; placement: PanelPlacement }) {
  const path = useEditorStore(({ preset }) => getPath(preset, label))
  const feedsPathB = useEditorStore(
    ({ preset }) => label === 'A' && getPath(preset, 'B').input.source === 'path-a'
  )
  const format = useAudioStore((state) => state.format)
  const title = `Path ${label}`
  const controlProps = { isLarge: placement === 'docked', onChangeEnd: finishContinuousEdit }
  const createEdit =
    (changes: Partial<PathSettings>): PresetEdit =>
    (preset) =>
      updatePath(preset, label, changes)

  return (
    <PanelFrame
      placement={placement}
      title={title}
      subtitle="Where this row listens, and where it plays."
      swatch={
        <View className="h-10 w-10 items-center justify-center rounded-lg bg-routing">
          <Icon as={Cable} color="primary-foreground" />
        </View>
      }
      actions={
        getPathLayout(path).fork ? (
          <Button
            variant="ghost"
            icon={Merge}
            label="Merge lanes"
            onPress={() => mergePathLanes(label)}
          />
        ) : (
          <Button
            variant="ghost"
            icon={Split}
            label="Split path"
            onPress={() => splitLanes(label, path.blocks.length)}
          />
        )
      }>
      <ScrollView contentContainerClassName="grow flex-row flex-wrap content-center items-center justify-center gap-x-12 gap-y-4 px-4 pb-2">
        <View className="w-full max-w-[360px] gap-2">
          <SettingRow label="Input">
            <Select
              label="Input"
              className="w-40"
              options={listInputOptions(path, format?.inputChannelCount ?? 0)}
              value={path.input}
              onChange={(input) => applyEdit(`${title} input`, createEdit({ input }))}
            />
          </SettingRow>
          {path.input.source === 'instrument' && !isDawEditor() && (
            <SettingRow label="Playing">
              <InputSourceSelect label="Playing" className="w-40" />
            </SettingRow>
          )}
          <SettingRow label="Output">
            {feedsPathB ? (
              <Text variant="muted">Feeds path B</Text>
            ) : (
              <Select
                label="Output"
                className="w-40"
                options={listOutputOptions(path, format?.outputChannelCount ?? 2)}
                value={path.outputPair}
                onChange={(outputPair) => applyEdit(`${title} output`, createEdit({ outputPair }))}
              />
            )}
          </SettingRow>
        </View>
        <View className="flex-row gap-4">
          <ParameterControl
            {...controlProps}
            parameter={LEVEL}
            value={path.levelDb}
            onChange={(levelDb) => applyContinuousEdit(`${title} level`, createEdit({ levelDb }))}
          />
          <ParameterControl
            {...controlProps}
            isSlider
            parameter={PAN}
            value={path.pan}
            onChange={(pan) => applyContinuousEdit(`${title} pan`, createEdit({ pan }))}
          />
        </View>
      </ScrollView>
    </PanelFrame>
  )
}
