import type { BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { getBlock } from '@tonekiln/rig/model/preset-queries'
import { resolveBlockDefinition } from '@tonekiln/rig/plugins/block-definition'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo } from 'react'
import { Pressable, View } from 'react-native'
import { listBlockMenuItems } from '@/components/block-panel/block-menu'
import { SceneMark } from '@/components/block-panel/scene-mark'
import { Icon } from '@/components/ui/icon'
import { mergeClasses } from '@/lib/merge-classes'
import { getContextMenuProps } from '@/lib/pointer'
import { getOpenPreset, toggleBypass } from '@/stores/chain-actions'
import { setSelection } from '@/stores/chain-selection'
import { showActionMenu } from '@/stores/dialogs'
import { getPedalWidth, type BoardMetrics } from './board-layout'
import { NodeCaption } from './node-caption'
import { PedalFace } from './pedal-face'
import type { BlockIssue } from './use-block-issue'
import { useBlockState, type ActiveBlockState } from './use-block-state'
import { useBlockSubtitle } from './use-block-subtitle'

export interface PedalProps {
  blockId: string
  metrics: BoardMetrics
  isSelected: boolean
}

interface PedalBodyProps extends PedalProps {
  definition: BlockDefinition
  width: number
  bypassed: boolean
  hasSceneValues: boolean
  subtitle: string | undefined
  issue: BlockIssue | undefined
}

export const Pedal = memo(function Pedal(props: PedalProps) {
  const state = useBlockState(props.blockId)
  return state && <BlockPedal state={state} {...props} />
})

/** Reduces the block to what the body shows, which does not change while a knob turns. */
function BlockPedal({ state, ...pedalProps }: PedalProps & { state: ActiveBlockState }) {
  const { block, override, bypassed } = state
  const { issue, subtitle } = useBlockSubtitle(state)
  const hasSceneValues =
    override !== undefined &&
    (override.bypassed !== undefined || Object.keys(override.params).length > 0)
  return (
    <PedalBody
      {...pedalProps}
      definition={resolveBlockDefinition(block)}
      width={getPedalWidth(block)}
      bypassed={bypassed}
      hasSceneValues={hasSceneValues}
      subtitle={subtitle}
      issue={issue}
    />
  )
}

const PedalBody = memo(function PedalBody(props: PedalBodyProps) {
  const { blockId, definition, metrics, isSelected, bypassed, hasSceneValues, issue } = props
  const details = [bypassed && 'Off', props.subtitle].filter(Boolean)
  const readBlock = () => getBlock(getOpenPreset(), blockId)
  // On a smaller pedal a 44-point switch would take the taps meant to select it.
  const hasFootswitch = metrics.pedalScale >= 1

  return (
    <View>
      {isSelected && <View className="absolute -inset-1 rounded-[14px] border-2 border-primary" />}
      <Pressable
        role="button"
        aria-label={[definition.label, ...details].join(', ')}
        aria-expanded={isSelected}
        onPress={() => setSelection(blockId)}
        {...getContextMenuProps((anchor) =>
          showActionMenu({
            title: definition.label,
            items: listBlockMenuItems(readBlock()),
            anchor,
          })
        )}
        className="select-none rounded-[10px] active:opacity-80">
        <PedalFace
          blockId={blockId}
          definition={definition}
          width={props.width}
          scale={metrics.pedalScale}
          isBypassed={bypassed}
        />
      </Pressable>
      <NodeCaption
        text={details.join(' · ')}
        overhang={metrics.pedalGap / 2 - 2}
        className={mergeClasses(isSelected && 'text-foreground', issue && 'text-warning')}
      />
      {hasFootswitch && (
        <Pressable
          role="button"
          aria-label={`Turn ${bypassed ? 'on' : 'off'} ${definition.label}`}
          tabIndex={-1}
          onPress={() => toggleBypass(readBlock())}
          className="absolute -bottom-1 h-11 w-11 self-center rounded-full hover:bg-card/15 active:bg-card/30"
        />
      )}
      {hasSceneValues && <SceneMark className="absolute -right-2 -top-2" />}
      {issue && (
        <View className="absolute -left-2 -top-2 h-[22px] w-[22px] items-center justify-center rounded-full border border-warning bg-card">
          <Icon as={issue === 'locked' ? Lock : TriangleAlert} size={12} color="warning" />
        </View>
      )}
    </View>
  )
})
