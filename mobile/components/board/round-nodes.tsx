import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import type { BlockLocation } from '@tonekiln/rig/model/path-layout'
import type { Block, PathLabel } from '@tonekiln/rig/model/preset'
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left'
import Plus from 'lucide-react-native/icons/plus'
import Speaker from 'lucide-react-native/icons/speaker'
import { memo, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { openBlockPicker, setSelection, type SelectionId } from '@/stores/chain-selection'
import { BlockIcon } from './block-icon'
import { NODE_SIZE, type Point } from './board-layout'
import { NodeCaption } from './node-caption'
import { describeOutputPair } from './path-labels'

interface SelectableProps extends Point {
  isSelected: boolean
}

interface RoundNodeProps extends SelectableProps {
  selectionId: SelectionId
  label: string
  caption: string
  children: ReactNode
}

export const InputJack = memo(function InputJack({
  path,
  caption,
  ...nodeProps
}: SelectableProps & { path: PathLabel; caption: string }) {
  return (
    <RoundNode
      selectionId={path}
      label={`Path ${path} input: ${caption}`}
      caption={caption}
      {...nodeProps}>
      <Text allowFontScaling={false} className="font-display text-[19px]">
        {path}
      </Text>
    </RoundNode>
  )
})

/** `outputPair` is undefined for a path A that feeds path B. */
export const OutputJack = memo(function OutputJack({
  path,
  outputPair,
  ...nodeProps
}: SelectableProps & { path: PathLabel; outputPair?: number }) {
  const caption = outputPair === undefined ? 'To B' : describeOutputPair(outputPair)
  return (
    <RoundNode
      selectionId={path}
      label={`Path ${path} output: ${caption}`}
      caption={caption}
      {...nodeProps}>
      <Icon as={outputPair === undefined ? CornerDownLeft : Speaker} />
    </RoundNode>
  )
})

export const Junction = memo(function Junction({
  block,
  ...nodeProps
}: SelectableProps & { block: Block }) {
  const definition = getBlockDefinition(block.type)
  return (
    <RoundNode
      selectionId={block.id}
      label={definition.label}
      caption={definition.label}
      {...nodeProps}>
      <BlockIcon definition={definition} />
    </RoundNode>
  )
})

export const Slot = memo(function Slot(
  props: Point & BlockLocation & { label: string; isProminent: boolean }
) {
  const { x, y, label, isProminent, ...location } = props
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openBlockPicker(location)}
      style={{ left: x, top: y - NODE_SIZE / 2 }}
      className="absolute h-11 w-11 items-center justify-center rounded-full hover:bg-primary/10 active:bg-primary/20">
      <View
        className={mergeClasses(
          'items-center justify-center rounded-full border',
          isProminent
            ? 'h-8 w-8 border-primary bg-primary'
            : 'h-[22px] w-[22px] border-input bg-card'
        )}>
        <Icon
          as={Plus}
          size={isProminent ? 20 : 14}
          color={isProminent ? 'primary-foreground' : 'muted-foreground'}
        />
      </View>
    </Pressable>
  )
})

function RoundNode({ x, y, selectionId, label, caption, isSelected, children }: RoundNodeProps) {
  return (
    <View style={{ left: x, top: y - NODE_SIZE / 2 }} className="absolute">
      <Pressable
        role="button"
        aria-label={label}
        aria-expanded={isSelected}
        onPress={() => setSelection(selectionId)}
        className={mergeClasses(
          'h-11 w-11 select-none items-center justify-center rounded-full border-2 active:bg-border',
          isSelected ? 'border-primary bg-accent' : 'border-input bg-card'
        )}>
        {children}
      </Pressable>
      <NodeCaption text={caption} overhang={15} />
    </View>
  )
}
