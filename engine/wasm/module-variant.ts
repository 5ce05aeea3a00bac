/** `checked` has array bounds checks, assertions and function names, for debugging. */
const MODULE_VARIANTS = ['simd', 'relaxed-simd', 'checked'] as const

export type ModuleVariant = (typeof MODULE_VARIANTS)[number]

export function parseModuleVariant(name: string): ModuleVariant {
  const variant = MODULE_VARIANTS.find((candidate) => candidate === name)
  if (variant) return variant
  throw new Error(`Unknown module variant "${name}"; expected ${MODULE_VARIANTS.join(', ')}`)
}

export function getModuleFileName(variant: ModuleVariant): string {
  return `engine.${variant}.wasm`
}
