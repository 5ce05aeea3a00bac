import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { useFocusEffect } from 'expo-router'
import Gauge from 'lucide-react-native/icons/gauge'
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native'
import { BlockPanel } from '@/components/block-panel/block-panel'
import type { PanelPlacement } from '@/components/block-panel/panel-frame'
import { PathPanel } from '@/components/block-panel/path-panel'
import { Pedalboard } from '@/components/board/pedalboard'
import { DropTarget } from '@/components/library/drop-target'
import { MappingDialog } from '@/components/midi/mapping-dialog'
import { Banner } from '@/components/ui/banner'
import { IconButton } from '@/components/ui/icon-button'
import { SafeArea } from '@/components/ui/safe-area'
import { useIsShort, useIsWide } from '@/lib/use-layout'
import { closeBlockPicker, isPathLabel, useSelection } from '@/stores/chain-selection'
import { closeAllDialogs } from '@/stores/dialogs'
import { useEditorStore } from '@/stores/editor'
import { setTunerOpen } from '@/stores/tuner'
import { BlockPicker } from './block-picker'
import { playDroppedFiles } from './dropped-files'
import { EditorHeader } from './editor-header'
import { EmptyChain } from './empty-chain'
import { SceneBar } from './scene-bar'
import { StatusStrip } from './status-strip'
import { TempoButton } from './tempo-button'
import { useEditorShortcuts } from './use-editor-shortcuts'

/** From this window width the meters fit in the header. */
const SINGLE_ROW_HEADER_WIDTH = 1140
const MIN_SIDE_PANEL_WINDOW_WIDTH = 660

export function ChainEditor() {
  const placement = usePanelPlacement()
  const isCompact = placement !== 'docked'
  const hasMetersInHeader = useWindowDimensions().width >= SINGLE_ROW_HEADER_WIDTH && !isCompact
  const draftError = useEditorStore((state) => state.draftError)
  useEditorShortcuts()
  useFocusEffect(closeOverlaysOnPresetChange)

  return (
    <SafeArea>
      <KeyboardAvoidingView behavior="padding" enabled={!isCompact} className="flex-1 flex-row">
        <View className="flex-1">
          <EditorHeader isCompact={isCompact}>
            {hasMetersInHeader && (
              <StatusStrip className="mx-2 w-[420px] border-r border-border pr-3" />
            )}
          </EditorHeader>
          <View className="gap-1.5 border-b border-border px-4 pb-2">
            {!hasMetersInHeader && <StatusStrip isCompact={isCompact} />}
            <View
              className={isCompact ? '-mr-3 flex-row items-center' : 'flex-row items-center gap-1'}>
              <SceneBar isCompact={isCompact} />
              <TempoButton isCompact={isCompact} />
              <IconButton icon={Gauge} label="Tuner" onPress={() => setTunerOpen(true)} />
            </View>
            {draftError !== undefined && (
              <Banner
                tone="warning"
                title="Your edits would not survive a restart"
                description={draftError}
              />
            )}
          </View>
          <View className="flex-1 overflow-hidden">
            <Pedalboard />
            {placement !== 'side' && <SelectionPanel placement={placement} />}
            <DropTarget
              description="A capture or an IR joins your library and plays here."
              onDrop={playDroppedFiles}
            />
          </View>
        </View>
        {placement === 'side' && <SelectionPanel placement={placement} />}
      </KeyboardAvoidingView>
      <BlockPicker />
      <MappingDialog />
    </SafeArea>
  )
}

function SelectionPanel({ placement }: { placement: PanelPlacement }) {
  const selectionId = useSelection()
  const isEmpty = useEditorStore(({ preset }) => listBlocks(preset).length === 0)
  if (!selectionId) return isEmpty && <EmptyChain placement={placement} />
  if (isPathLabel(selectionId))
    return <PathPanel key={selectionId} label={selectionId} placement={placement} />
  return <BlockPanel blockId={selectionId} placement={placement} />
}

function usePanelPlacement(): PanelPlacement {
  const { width } = useWindowDimensions()
  const isWide = useIsWide()
  if (useIsShort() && width >= MIN_SIDE_PANEL_WINDOW_WIDTH) return 'side'
  return isWide ? 'docked' : 'sheet'
}

/** A foot controller can change the preset under an open menu, whose actions would then misapply. */
function closeOverlaysOnPresetChange(): () => void {
  return useEditorStore.subscribe((state, previousState) => {
    if (state.preset.id === previousState.preset.id) return
    closeAllDialogs()
    closeBlockPicker()
  })
}
