import {
  findParameter,
  getBlockDefinition,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Preset } from '@tonekiln/rig/model/preset'
import { findBlock, getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { BlockSwatch } from '@/components/board/block-icon'
import { useBlockState } from '@/components/board/use-block-state'
import { EqEditor } from '@/components/eq/eq-editor'
import { FxLoopControls } from '@/components/fx-loop/fx-loop-controls'
import { PluginControls } from '@/components/plugins/plugin-controls'
import { adjustParameters } from '@/stores/chain-actions'
import { finishContinuousEdit, useEditorStore } from '@/stores/editor'
import { BlockActions } from './block-actions'
import { BlockIssueBanner } from './block-issue-banner'
import { BlockParameter } from './block-parameter'
import { getSelectedSourceKey, type SourcePickerProps } from './block-sources'
import { MidiButtons } from './midi-buttons'
import { PanelFrame, type PanelPlacement } from './panel-frame'
import { ParameterGrid } from './parameter-grid'
import { SourceList } from './source-list'
import { SourceStepper } from './source-stepper'

interface BlockControlsProps {
  picker: SourcePickerProps
  hasStepper: boolean
  isLarge: boolean
}

/** From this window width the MIDI buttons fit in the header. */
const WIDE_HEADER_WIDTH = 1000

/**
 * Subscribes to no parameter value, so that a drag renders only `BlockControls`. Another `blockId`
 * remounts only the controls, which ends a drag in progress.
 */
export function BlockPanel({ blockId, placement }: { blockId: string; placement: PanelPlacement }) {
  const summary = useEditorStore(useShallow(({ preset }) => summarizeBlock(preset, blockId)))
  const windowWidth = useWindowDimensions().width
  if (!summary) return null

  const { blockType, selectedKey, ...bypassProps } = summary
  const definition = getBlockDefinition(blockType)
  const isDocked = placement === 'docked'
  const hasWideHeader = isDocked && windowWidth >= WIDE_HEADER_WIDTH
  const hasSources = findParameter(blockType, VOICING_PARAMETER_ID) !== undefined
  const picker = { blockId, blockType, selectedKey }

  return (
    <PanelFrame
      placement={placement}
      title={isDocked ? definition.label : (definition.shortLabel ?? definition.label)}
      subtitle={definition.description}
      swatch={<BlockSwatch definition={definition} />}
      actions={
        <>
          {hasWideHeader && <MidiButtons blockId={blockId} />}
          <BlockActions blockId={blockId} label={definition.label} {...bypassProps} />
        </>
      }>
      <View className={isDocked ? 'flex-1 flex-row' : 'shrink'}>
        {hasSources && isDocked && (
          <View className="w-[30%] min-w-[300px] max-w-[380px] border-r border-border pl-4 pr-3">
            <SourceList key={blockType} {...picker} />
          </View>
        )}
        <ScrollView
          key={blockId}
          className={isDocked ? 'flex-1' : ''}
          contentContainerClassName="grow justify-center gap-3 px-4 pb-2 pt-1.5">
          <BlockControls picker={picker} hasStepper={hasSources && !isDocked} isLarge={isDocked} />
          {!hasWideHeader && <MidiButtons blockId={blockId} />}
        </ScrollView>
      </View>
    </PanelFrame>
  )
}

function BlockControls({ picker, hasStepper, isLarge }: BlockControlsProps) {
  const { blockId } = picker
  const state = useBlockState(blockId)
  if (!state) return null

  const { block, params } = state
  const grid = <ParameterGrid block={block} params={params} isLarge={isLarge} />
  return (
    <>
      <BlockIssueBanner block={block} params={params} picker={picker} />
      {block.type === 'hosted-plugin' && <PluginControls block={block} isInline={isLarge} />}
      {hasStepper && <SourceStepper {...picker} />}
      {block.type === 'eq' && <BlockEq blockId={blockId} params={params} />}
      {block.type === 'fx-loop' && <FxLoopControls>{grid}</FxLoopControls>}
      {block.type !== 'eq' && block.type !== 'fx-loop' && grid}
    </>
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

function summarizeBlock(preset: Preset, blockId: string) {
  const block = findBlock(preset, blockId)
  if (!block) return undefined
  const scene = getActiveScene(preset)
  const { bypassed, params } = resolveBlockState(block, scene)
  return {
    blockType: block.type,
    selectedKey: getSelectedSourceKey(block, params),
    isBypassed: isRoutingBlock(block) ? undefined : bypassed,
    isBypassPerScene: scene.overrides[blockId]?.bypassed !== undefined,
  }
}
