import { importOpenedFile } from '@/lib/import-opened-file'
import { runAction } from '@/lib/run-action'

/** A file that another app hands over arrives as a link, which matches no route. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):\/\//.test(path)) return path
  void runAction(() => importOpenedFile(path))
  return '/library'
}
