import { existsSync, readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { getModuleFileName, type ModuleVariant } from '../wasm/module-variant'
import {
  BUILD_DIRECTORY,
  ENGINE_DIRECTORY,
  hasContents,
  hashSources,
  writeIfChanged,
} from './files'

const COMMON_ARGUMENTS = [
  ['dsp/exports.ts', '--baseDir', ENGINE_DIRECTORY, '--outFile', 'engine.wasm'],
  ['--optimizeLevel', '3', '--shrinkLevel', '0', '--enable', 'simd'],
  // AS112 warns about v128 parameters of every exported function, also those of inner files.
  ['--disableWarning', '112'],
  ['--runtime', 'stub', '--use', 'abort='],
  ['--use', '__new=dsp/runtime/arena/allocateObject'],
  ['--use', '__renew=dsp/runtime/arena/reallocateObject'],
].flat()

const VARIANT_ARGUMENTS: Record<ModuleVariant, string[]> = {
  simd: ['--uncheckedBehavior', 'always', '--noAssert'],
  'relaxed-simd': ['--uncheckedBehavior', 'always', '--noAssert', '--enable', 'relaxed-simd'],
  checked: ['--uncheckedBehavior', 'never', '--debug'],
}

/** In Binaryen expression nodes. The compiler's own limit leaves per-sample methods as calls. */
const MAX_INLINED_FUNCTION_SIZE = 200

/** Compiles the DSP core unless its sources are unchanged, and returns the module's bytes. */
export async function buildModule(variant: ModuleVariant): Promise<Uint8Array> {
  const modulePath = join(BUILD_DIRECTORY, getModuleFileName(variant))
  const hashPath = `${modulePath}.sha256`
  const compilerManifest = createRequire(import.meta.url).resolve('assemblyscript/package.json')
  const sourceHash = hashSources(['dsp', 'protocol', 'scripts'], [compilerManifest])
  if (!existsSync(modulePath) || !hasContents(hashPath, sourceHash)) {
    writeIfChanged(modulePath, await compileModule(variant))
    writeIfChanged(hashPath, sourceHash)
  }
  return readFileSync(modulePath)
}

async function compileModule(variant: ModuleVariant): Promise<Uint8Array> {
  // Loading the compiler takes about a second, which an up-to-date build should not pay.
  const { default: compiler } = await import('assemblyscript/asc')
  let binary: Uint8Array | undefined
  const { error } = await compiler.main([...COMMON_ARGUMENTS, ...VARIANT_ARGUMENTS[variant]], {
    stderr: process.stderr,
    writeFile: (_name, contents) => {
      if (typeof contents !== 'string') binary = contents
    },
  })
  if (error || !binary) throw new Error(`The ${variant} module did not compile: ${error?.message}`)
  return variant === 'checked' ? binary : transformModule(binary, variant)
}

async function transformModule(binary: Uint8Array, variant: ModuleVariant): Promise<Uint8Array> {
  const { default: binaryen } = await import('assemblyscript/binaryen')
  const { addPrecompileExport } = await import('./add-precompile-export')
  const { Features } = binaryen
  const module = binaryen.readBinary(binary)
  module.setFeatures(
    Features.MutableGlobals |
      Features.SignExt |
      Features.NontrappingFPToInt |
      Features.BulkMemory |
      Features.BulkMemoryOpt |
      Features.SIMD128 |
      Features.RelaxedSIMD
  )
  binaryen.setFlexibleInlineMaxSize(MAX_INLINED_FUNCTION_SIZE)
  binaryen.setAllowInliningFunctionsWithLoops(false)
  module.runPasses(['inlining-optimizing'])
  // Chromium plays this variant. Native builds translate the other one ahead of time.
  if (variant === 'relaxed-simd') addPrecompileExport(module)
  const transformed = module.emitBinary()
  module.dispose()
  return transformed
}
