import CirclePlay from 'lucide-react-native/icons/circle-play'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import { Button } from '@/components/ui/button'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { stopPreview, usePreviewStore, type PreviewName } from '@/stores/tone/preview'

interface PreviewButtonProps {
  name: PreviewName
  label: string
  disabled?: boolean
  onPlay: () => void
}

export function PreviewButton({ name, label, disabled, onPlay }: PreviewButtonProps) {
  const isPlaying = usePreviewStore(({ playingName }) => playingName === name)
  return (
    <Button
      variant="secondary"
      icon={isPlaying ? CircleStop : CirclePlay}
      label={label}
      disabled={disabled}
      aria-label={`${isPlaying ? 'Stop' : 'Play'} ${label}`}
      className={mergeClasses('grow basis-32', isPlaying && 'border-primary bg-accent')}
      onPress={() => runAction(isPlaying ? stopPreview : onPlay)}
    />
  )
}
