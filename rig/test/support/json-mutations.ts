import fc from 'fast-check'
import { expect } from 'vitest'

const VALUE = fc.oneof(fc.integer({ min: -1, max: 4 }), fc.jsonValue(), fc.constant(undefined))

/** Generates copies of `document` in which one field, at any depth, is replaced or removed. */
export function generateMutations(document) {
  const pathArbitrary = fc.constantFrom(...listPaths(document).slice(1))
  return fc.tuple(pathArbitrary, VALUE).map(([path, value]) => {
    const copy = structuredClone(document)
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value
    return copy
  })
}

export function expectSuccessOrError(promise, errorClass) {
  return promise.then(
    (result) => void expect(result).toBeDefined(),
    (error) => void expect(error).toBeInstanceOf(errorClass)
  )
}

/** The first weight of a capture stands for all of them. */
function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path]
  const keys = path.at(-1) === 'weights' ? ['0'] : Object.keys(value)
  return [path, ...keys.flatMap((key) => listPaths(value[key], [...path, key]))]
}
