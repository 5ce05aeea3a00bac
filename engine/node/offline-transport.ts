import { readFileSync } from 'node:fs'
import type { CreateOfflineTransport } from '../src/transport'
import { getModuleFileName, parseModuleVariant } from '../wasm/module-variant'
import { createWasmOfflineTransport } from '../wasm/offline-transport'

let compiledModule: WebAssembly.Module | undefined

export const createOfflineTransport: CreateOfflineTransport = async (sampleRate) =>
  createWasmOfflineTransport(loadEngineModule(), sampleRate)

/** Loads the built module that the environment variable `ENGINE_VARIANT` names, or `simd`. */
export function loadEngineModule(): WebAssembly.Module {
  const fileName = getModuleFileName(parseModuleVariant(process.env.ENGINE_VARIANT ?? 'simd'))
  compiledModule ??= new WebAssembly.Module(
    readFileSync(`${import.meta.dirname}/../build/${fileName}`)
  )
  return compiledModule
}
