import type { Response } from 'express'

export function sendStoredFile(response: Response, path: string, downloadName: string): void {
  // DATA_DIR may lie under a directory whose name starts with a dot.
  response.download(path, downloadName, { dotfiles: 'allow', cacheControl: false })
}
