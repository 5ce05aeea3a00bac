const SWEEP_RADIANS = 1.5 * Math.PI
const ARC_RADIUS = 29.5

// Comes first, because a worklet is not hoisted and captures its callees where it is defined.
function formatPoint(position: number, radius: number): string {
  'worklet'
  const angle = (position - 0.5) * SWEEP_RADIANS
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`
}

export function createArcPath(firstPosition: number, secondPosition: number): string {
  'worklet'
  const start = Math.min(firstPosition, secondPosition)
  const end = Math.max(firstPosition, secondPosition)
  const largeArcFlag = Number((end - start) * SWEEP_RADIANS > Math.PI)
  const arc = `A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(end, ARC_RADIUS)}`
  return `M${formatPoint(start, ARC_RADIUS)}${arc}`
}

export function createPointerPath(position: number): string {
  'worklet'
  return `M${formatPoint(position, 8)}L${formatPoint(position, 19.5)}`
}
