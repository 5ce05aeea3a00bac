/** As minutes and seconds, such as `3:07` or, with one decimal, `0:04.5`. Rounds down. */
export function formatDuration(seconds: number, decimals = 0): string {
  const scale = 10 ** decimals
  const roundedSeconds = Math.floor(Math.max(seconds, 0) * scale + 1e-6) / scale
  const remainder = roundedSeconds % 60
  return `${Math.floor(roundedSeconds / 60)}:${remainder < 10 ? '0' : ''}${remainder.toFixed(decimals)}`
}
