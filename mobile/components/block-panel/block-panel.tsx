import {
  findParameter,
  getBlockDefinition,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import { findBlock, getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { BlockSwatch } from '@/components/board/block-icon'
import { EqEditor } from '@/components/eq/eq-editor'
import { adjustParameters } from '@/stores/chain-actions'
import { finishContinuousEdit, useEditorStore } from '@/stores/editor'
import { BlockActions } from './block-actions'
import { BlockIssueBanner } from './block-issue-banner'
import { BlockParameter } from './block-parameter'
import { getSelectedSourceKey } from './block-sources'
import { MidiButtons } from './midi-buttons'
import { PanelFrame, type PanelPlacement } from './panel-frame'
import { ParameterGrid } from './parameter-grid'
import { SourceList } from './source-list'
import { SourceStepper } from './source-stepper'

/** From this window width the MIDI buttons fit in the header. */
const WIDE_HEADER_WIDTH = 1000

export function BlockPanel({ blockId, placement }: { blockId: string; placement: PanelPlacement }) {
  const block = useEditorStore(({ preset }) => findBlock(preset, blockId))
  const scene = useEditorStore(({ preset }) => getActiveScene(preset))
  const windowWidth = useWindowDimensions().width
  if (!block) return null

  const definition = getBlockDefinition(block.type)
  const { bypassed, params } = resolveBlockState(block, scene)
  const isDocked = placement === 'docked'
  const hasWideHeader = isDocked && windowWidth >= WIDE_HEADER_WIDTH
  const hasSources = findParameter(block.type, VOICING_PARAMETER_ID) !== undefined
  const picker = {
    blockId,
    blockType: block.type,
    selectedKey: getSelectedSourceKey(block, params),
  }

  return (
    <PanelFrame
      placement={placement}
      title={definition.label}
      subtitle={definition.description}
      swatch={<BlockSwatch definition={definition} />}
      actions={
        <>
          {hasWideHeader && <MidiButtons blockId={blockId} />}
          <BlockActions
            blockId={blockId}
            label={definition.label}
            isBypassed={isRoutingBlock(block) ? undefined : bypassed}
            isBypassPerScene={scene.overrides[blockId]?.bypassed !== undefined}
          />
        </>
      }>
      <View className={isDocked ? 'flex-1 flex-row' : 'shrink'}>
        {hasSources && isDocked && (
          <View className="w-[30%] min-w-[300px] max-w-[380px] border-r border-border pl-4 pr-3">
            <SourceList {...picker} />
          </View>
        )}
        <ScrollView
          className={isDocked ? 'flex-1' : ''}
          contentContainerClassName="grow justify-center gap-3 px-4 pb-2 pt-1.5">
          <BlockIssueBanner block={block} params={params} picker={picker} />
          {hasSources && !isDocked && <SourceStepper {...picker} />}
          {block.type === 'eq' ? (
            <BlockEq blockId={blockId} params={params} />
          ) : (
            <ParameterGrid block={block} params={params} isLarge={isDocked} />
          )}
          {!hasWideHeader && <MidiButtons blockId={blockId} />}
        </ScrollView>
      </View>
    </PanelFrame>
  )
}

function BlockEq({ blockId, params }: { blockId: string; params: ParameterValues }) {
  return (
    <EqEditor
      params={params}
      spectrumTarget={blockId}
      onChange={(values) => adjustParameters('EQ band', blockId, values)}
      onChangeEnd={finishContinuousEdit}
      renderParameter={(controlProps) => <BlockParameter blockId={blockId} {...controlProps} />}
    />
  )
}
