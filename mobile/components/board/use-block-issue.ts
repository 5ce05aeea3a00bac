import { getBlockDefinition, type ParameterValues } from '@tonekiln/rig/catalog/catalog'
import type { Block } from '@tonekiln/rig/model/preset'
import { usesFile } from '@tonekiln/rig/model/preset-queries'
import { useFxLoopProblem } from '@/components/fx-loop/use-fx-loop-problem'
import { isDawEditor } from '@/lib/is-daw-editor'
import { useHasFxLoopChannels } from '@/stores/audio'
import { INPUT_SOURCE } from '@/stores/audio-settings'
import { useLibraryFile } from '@/stores/library-queries'
import { usePluginStatus } from '@/stores/plugins/plugin-status'
import { useIsMediaMissing } from '@/stores/prepared-resources'
import { useIsPro } from '@/stores/pro'
import { useSetting } from '@/stores/settings'

export type BlockIssue = keyof typeof BLOCK_ISSUE_LABELS

export const BLOCK_ISSUE_LABELS = {
  locked: 'Needs Pro',
  'no-channels': 'No channels',
  'inputs-closed': 'No return',
  'wrong-channels': 'Not routed',
  'in-daw': 'Not in a DAW',
  'no-file': 'No file',
  'missing-file': 'Missing',
  'no-plugin': 'No plug-in',
  'missing-plugin': 'Missing',
  'failed-plugin': 'Failed',
}

/** Why the block passes audio through unchanged, if it does. */
export function useBlockIssue(block: Block, params: ParameterValues): BlockIssue | undefined {
  const isPro = useIsPro()
  const fxLoopIssue = useFxLoopIssue()
  const file = useLibraryFile(block.file?.contentHash)
  const isFileMissing = useIsMediaMissing(file?.contentHash) || !file
  const pluginStatus = usePluginStatus(block)
  if (getBlockDefinition(block.type).proFeature && !isPro) return 'locked'
  if (block.type === 'fx-loop') return fxLoopIssue
  if (usesFile(block, params) && isFileMissing) return block.file ? 'missing-file' : 'no-file'
  if (block.type === 'hosted-plugin' && !block.plugin) return 'no-plugin'
  if (pluginStatus?.kind === 'missing') return 'missing-plugin'
  if (pluginStatus?.kind === 'failed') return 'failed-plugin'
  return undefined
}

function useFxLoopIssue(): BlockIssue | undefined {
  const inputSource = useSetting(INPUT_SOURCE)
  const hasChannels = useHasFxLoopChannels()
  const channelProblem = useFxLoopProblem()
  if (isDawEditor()) return 'in-daw'
  if (inputSource !== 'device') return 'inputs-closed'
  if (!hasChannels) return 'no-channels'
  return channelProblem === undefined ? undefined : 'wrong-channels'
}
