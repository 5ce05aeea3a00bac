import type { FileDetails } from '@tonekiln/rig/model/library'

export function formatSampleRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`
}

export function formatFileSummary({ architecture, sampleRate }: FileDetails): string {
  return `${architecture} · ${formatSampleRate(sampleRate)}`
}

export function formatFileCredit({ gear, maker }: FileDetails): string | undefined {
  if (!maker) return gear
  return gear ? `${gear}, by ${maker}` : `By ${maker}`
}
