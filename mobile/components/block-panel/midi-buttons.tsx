import { listVisibleParameters } from '@tonekiln/rig/catalog/parameter-values'
import { listBlockControls } from '@tonekiln/rig/midi/targets'
import { getBlock } from '@tonekiln/rig/model/preset-queries'
import { resolveBlockDefinition } from '@tonekiln/rig/plugins/block-definition'
import Footprints from 'lucide-react-native/icons/footprints'
import Radio from 'lucide-react-native/icons/radio'
import { memo } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { getOpenPreset } from '@/stores/chain-actions'
import { startExpressionAssignment, startMidiLearn } from '@/stores/midi/mapping-dialog'

export const MidiButtons = memo(function MidiButtons({ blockId }: { blockId: string }) {
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        icon={Radio}
        label="MIDI Learn"
        variant="ghost"
        className="px-3"
        onPress={() => learnFirstControl(blockId)}
      />
      <Button
        icon={Footprints}
        label="Assign to expression"
        variant="ghost"
        className="px-3"
        onPress={() => assignDefaultParameter(blockId)}
      />
    </View>
  )
})

function learnFirstControl(blockId: string): void {
  startMidiLearn(listBlockControls(getBlock(getOpenPreset(), blockId))[0].target, 'preset')
}

function assignDefaultParameter(blockId: string): void {
  const preset = getOpenPreset()
  const block = getBlock(preset, blockId)
  const controls = listBlockControls(block)
  const visibleParameters = listVisibleParameters(resolveBlockDefinition(block), block.params)
  const pedalTargets = preset.mappings
    .filter(({ control }) => control === 'pedal')
    .map(({ target }) => target)
  const { target } =
    controls.find((control) => pedalTargets.includes(control.target)) ??
    controls.find(
      ({ parameter }) => parameter.kind === 'range' && visibleParameters.includes(parameter)
    ) ??
    controls[0]
  startExpressionAssignment(target)
}
