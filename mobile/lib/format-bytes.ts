import { MEGABYTE } from '@tonekiln/rig/limits'

const KILOBYTE = 1024

export function formatBytes(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`
  return `${(byteCount / MEGABYTE).toFixed(1)} MB`
}
