import type { FileDetails } from '@tonekiln/rig/model/library'

export function formatSampleRate(sampleRate: number): string {
  return `${sampleRate / 1000} kHz`
}

export function describeFile(file: FileDetails): string {
  const facts = [file.architecture, formatSampleRate(file.sampleRate), formatFileCredit(file)]
  return facts.filter(Boolean).join(' · ')
}

function formatFileCredit({ gear, maker }: FileDetails): string | undefined {
  if (!maker) return gear
  return gear ? `${gear}, by ${maker}` : `By ${maker}`
}
