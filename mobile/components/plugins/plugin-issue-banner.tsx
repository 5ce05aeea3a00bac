import type { Block } from '@tonekiln/rig/model/preset'
import { Banner } from '@/components/ui/banner'
import { describeError } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { retryPlugins, usePluginStatus } from '@/stores/plugins/plugin-status'

export function PluginIssueBanner({ block }: { block: Block }) {
  const status = usePluginStatus(block)
  if (status?.kind === 'failed') {
    return (
      <Banner
        tone="warning"
        title={`"${block.plugin?.name}" isn't playing`}
        description={describeError(status.error)}
        action={{ label: 'Try again', onPress: retryPlugins }}
      />
    )
  }
  const cause = getServices().plugins ? "It isn't on this device." : "Plug-ins can't run here."
  return (
    <Banner
      tone="warning"
      title={`"${block.plugin?.name}" is missing`}
      description={`${cause} Its settings are kept, and your sound passes through.`}
    />
  )
}
