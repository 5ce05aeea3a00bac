import type { Block, BlockOverride } from '@tonekiln/rig/model/preset'
import {
  findBlock,
  getActiveScene,
  resolveBlockState,
  type BlockState,
} from '@tonekiln/rig/model/preset-queries'
import { useEditorStore } from '@/stores/editor'

export interface ActiveBlockState extends BlockState {
  block: Block
  override: BlockOverride | undefined
}

/** A block of the open preset in the active scene. An edit of another block renders nothing. */
export function useBlockState(blockId: string): ActiveBlockState | undefined {
  const block = useEditorStore(({ preset }) => findBlock(preset, blockId))
  const override = useEditorStore(({ preset }) => getActiveScene(preset).overrides[blockId])
  if (!block) return undefined
  return { block, override, ...resolveBlockState(block, { overrides: { [blockId]: override } }) }
}
