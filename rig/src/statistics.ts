export function computeSum(values: Iterable<number>): number {
  let sum = 0
  for (const value of values) sum += value
  return sum
}

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length
}

/** `fraction` runs from 0 to 1. The result is always one of `values`. */
export function computePercentile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(fraction * (values.length - 1))]
}

/** The lower of the two middle values if their count is even. */
export function computeMedian(values: readonly number[]): number {
  return computePercentile(values, 0.5)
}

export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  return first.reduce((sum, value, index) => sum + value * second[index], 0)
}

export function computeStandardDeviation(values: readonly number[]): number {
  const deviations = removeMean(values)
  return Math.sqrt(computeDotProduct(deviations, deviations) / values.length)
}

export function removeMean(values: readonly number[]): number[] {
  const mean = computeMean(values)
  return values.map((value) => value - mean)
}

export function subtractValues(first: readonly number[], second: readonly number[]): number[] {
  return first.map((value, index) => value - second[index])
}
