import { getModuleFileName, type ModuleVariant } from '@tonekiln/engine/wasm/module-variant'

export const WORKLET_URL = '/engine/worklet.js'
export const WORKER_URL = '/engine/worker.js'

let pendingModule: Promise<WebAssembly.Module> | undefined

/** Compiles the DSP core once, for the worklet and all workers. A failure is not cached. */
export function loadEngineModule(): Promise<WebAssembly.Module> {
  pendingModule ??= compileFastestVariant().catch((error: unknown) => {
    pendingModule = undefined
    throw error
  })
  return pendingModule
}

async function compileFastestVariant(): Promise<WebAssembly.Module> {
  try {
    return await compileVariant('relaxed-simd')
  } catch (error) {
    if (error instanceof WebAssembly.CompileError) return compileVariant('simd')
    throw error
  }
}

function compileVariant(variant: ModuleVariant): Promise<WebAssembly.Module> {
  return WebAssembly.compileStreaming(fetch(`/engine/${getModuleFileName(variant)}`))
}
