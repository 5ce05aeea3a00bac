import Plus from 'lucide-react-native/icons/plus'
import { Banner } from '@/components/ui/banner'
import { Button, type ButtonProps } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import {
  dismissRefusals,
  pickAndImportTracks,
  useTrackImport,
} from '@/stores/practice/backing-import'

export function ImportTracksButton({ variant }: Pick<ButtonProps, 'variant'>) {
  const isImporting = useTrackImport(({ progress }) => progress !== undefined)
  return (
    <Button
      icon={Plus}
      label="Import"
      variant={variant}
      isLoading={isImporting}
      onPress={() => runAction(pickAndImportTracks)}
    />
  )
}

export function TrackImportStatus() {
  const { progress, refusals } = useTrackImport()
  return (
    <>
      {progress && (
        <Card className="gap-2">
          <Text numberOfLines={1}>Importing {progress.fileName}</Text>
          <ProgressBar label="Import progress" value={progress.fraction} />
        </Card>
      )}
      {refusals.map(({ fileName, reason }, index) => (
        <Banner
          key={index}
          tone="destructive"
          title={`${fileName} wasn't imported`}
          description={reason}
          onDismiss={dismissRefusals}
        />
      ))}
    </>
  )
}
