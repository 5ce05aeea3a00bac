import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'
import { runAction } from './run-action'
import { useStableCallback } from './use-stable-callback'

/** Receives files dropped while the screen has focus. Returns whether some are being dragged. */
export function useFileDrop(handleFiles: (files: PickedFile[]) => unknown): boolean {
  const [isDragging, setIsDragging] = useState(false)
  const onDrop = useStableCallback((files: PickedFile[]) => runAction(() => handleFiles(files)))
  useFocusEffect(
    useCallback(
      () => getServices().fileExchange.subscribeToDrops?.({ onDragChange: setIsDragging, onDrop }),
      [onDrop]
    )
  )
  return isDragging
}
