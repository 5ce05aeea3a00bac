import { getBlockSubtitle } from '@tonekiln/rig/model/preset-queries'
import { useLibraryFile } from '@/stores/library-queries'
import { BLOCK_ISSUE_LABELS, useBlockIssue } from './use-block-issue'
import type { ActiveBlockState } from './use-block-state'

/** What the block plays, under its current name in the library, or why it plays nothing. */
export function useBlockSubtitle({ block, params }: ActiveBlockState) {
  const issue = useBlockIssue(block, params)
  const fileName = useLibraryFile(block.file?.contentHash)?.name
  const subtitle = issue ? BLOCK_ISSUE_LABELS[issue] : getBlockSubtitle(block, params, fileName)
  return { issue, subtitle }
}
