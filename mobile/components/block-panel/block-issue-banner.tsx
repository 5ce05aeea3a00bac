import { getBlockDefinition, type ParameterValues } from '@tonekiln/rig/catalog/catalog'
import type { Block } from '@tonekiln/rig/model/preset'
import Lock from 'lucide-react-native/icons/lock'
import { useBlockIssue } from '@/components/board/use-block-issue'
import { PluginIssueBanner } from '@/components/plugins/plugin-issue-banner'
import { openUpsell } from '@/components/pro/open-upsell'
import { Banner } from '@/components/ui/banner'
import { runAction } from '@/lib/run-action'
import { importSource, type SourcePickerProps } from './block-sources'

interface BlockIssueBannerProps {
  block: Block
  params: ParameterValues
  picker: SourcePickerProps
}

export function BlockIssueBanner({ block, params, picker }: BlockIssueBannerProps) {
  const { label, proFeature } = getBlockDefinition(block.type)
  const importFile = () => runAction(() => importSource(picker))

  switch (useBlockIssue(block, params)) {
    case 'locked':
      return (
        <Banner
          icon={Lock}
          title={`${label} is part of Pro`}
          description="Its settings are kept, and your sound passes through."
          action={{ label: 'See Pro', onPress: () => openUpsell(proFeature) }}
        />
      )
    case 'no-channels':
      return (
        <Banner
          tone="warning"
          title="This interface has no spare channels"
          description="The FX Loop needs 2 inputs and 4 outputs. Your sound passes through."
        />
      )
    case 'inputs-closed':
      return (
        <Banner
          tone="warning"
          title="The FX Loop needs your interface's inputs"
          description="They are closed while a riff or a file plays. Your sound passes through."
        />
      )
    case 'in-daw':
      return (
        <Banner
          tone="warning"
          title="The FX Loop works only in the app"
          description="Your sound passes through. To reach your pedals here, use your DAW's hardware insert."
        />
      )
    case 'no-file':
      return (
        <Banner
          title="No file chosen"
          description="Pick a type, or import a file."
          action={{ label: 'Choose a file', onPress: importFile }}
        />
      )
    case 'missing-file':
      return (
        <Banner
          tone="warning"
          title={`"${block.file?.name}" is missing`}
          description="Your sound passes through until you relink the file or pick another."
          action={{ label: 'Relink', onPress: importFile }}
        />
      )
    case 'missing-plugin':
    case 'failed-plugin':
      return <PluginIssueBanner block={block} />
    default:
      return null
  }
}
