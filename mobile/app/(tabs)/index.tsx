import { Screen } from '@/components/ui/screen'

export default function ChainEditorRoute() {
  return <Screen title="Chain" />
}
