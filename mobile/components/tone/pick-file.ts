import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import type { PickedFile } from '@/services/storage/storage-services'

export function pickFile(handleFile: (file: PickedFile) => Promise<void>): Promise<void> {
  return runAction(async () => {
    const [file] = await getServices().fileExchange.pickFiles({ multiple: false })
    if (file) await handleFile(file)
  })
}
