import Download from 'lucide-react-native/icons/download'
import { View } from 'react-native'
import { EmptyState } from '@/components/ui/empty-state'
import { useFileDrop } from '@/lib/use-file-drop'
import type { PickedFile } from '@/services/storage/storage-services'

interface DropTargetProps {
  description: string
  onDrop: (files: PickedFile[]) => unknown
}

/** Covers its parent while files are dragged over the window. */
export function DropTarget({ description, onDrop }: DropTargetProps) {
  const isDragging = useFileDrop(onDrop)
  if (!isDragging) return null
  return (
    <View className="pointer-events-none absolute inset-x-2 bottom-4 top-0 rounded-2xl border-2 border-dashed border-primary bg-background/95">
      <EmptyState icon={Download} title="Drop to import" description={description} />
    </View>
  )
}
