import { computeDotProduct } from '@tonekiln/rig/statistics'

/** Solves `matrix` · x = `vector` by Gauss-Jordan elimination. `matrix` must be positive definite. */
export function solveLinearSystem(
  matrix: readonly number[][],
  vector: readonly number[]
): number[] {
  const size = vector.length
  const rows = matrix.map((row, index) => [...row, vector[index]])
  for (const [pivot, pivotRow] of rows.entries()) {
    for (const row of rows) {
      if (row === pivotRow) continue
      const factor = row[pivot] / pivotRow[pivot]
      for (let column = pivot; column <= size; column++) row[column] -= factor * pivotRow[column]
    }
  }
  return rows.map((row, index) => row[size] / row[index])
}

export function multiplyMatrix(matrix: readonly number[][], vector: readonly number[]): number[] {
  return matrix.map((row) => computeDotProduct(row, vector))
}
