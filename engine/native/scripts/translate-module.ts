import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { delimiter, join, relative } from 'node:path'
import {
  BUILD_DIRECTORY,
  ENGINE_DIRECTORY,
  hasContents,
  hashSources,
  writeIfChanged,
} from '../../scripts/files'
import { getModuleFileName } from '../../wasm/module-variant'
import { createProtocolHeader } from './protocol-header'

export const NATIVE_DIRECTORY = join(ENGINE_DIRECTORY, 'native')

const GENERATED_DIRECTORY = join(NATIVE_DIRECTORY, 'generated')
/** wasm2c cannot read relaxed SIMD, so the C compiler does the fusing of multiply-adds. */
const MODULE_PATH = join(BUILD_DIRECTORY, getModuleFileName('simd'))
const TRANSLATOR_PATH = createRequire(import.meta.url).resolve('wabt/bin/wasm2c')
const TRANSLATION_UNIT_COUNT = 4
const TRANSLATION_TIMEOUT_MS = 300_000
const DEFAULT_PREFIXES = ['/opt/tonekiln', '/opt/homebrew', '/usr/local', '/usr']
const SIMDE_DIRECTORIES = ['', 'wasm']

/** Pairs of the text that wasm2c writes and its replacement. */
const PATCHES: Record<string, [string, string][]> = {
  'dsp.h': [
    [
      '#include "wasm-rt.h"',
      // The core has no unbounded recursion.
      '#define WASM_RT_USE_MMAP 0\n#define WASM_RT_NONCONFORMING_UNCHECKED_STACK_EXHAUSTION 1\n$&',
    ],
  ],
  'dsp-impl.h': [
    ['static inline void load_data(', '#include "dsp-overrides.h"\n\n$&'],
    ['SIMD_FORCE_READ(result);', ''],
  ],
}

/** Writes native/generated/: the DSP module as C, with every header that it needs. */
export async function translateModule(): Promise<void> {
  writeIfChanged(join(GENERATED_DIRECTORY, 'tonekiln-protocol.h'), await createProtocolHeader())
  const hashPath = join(GENERATED_DIRECTORY, 'inputs.sha256')
  const inputHash = hashSources([], [MODULE_PATH, TRANSLATOR_PATH, import.meta.filename])
  if (hasContents(hashPath, inputHash)) return
  copyHeaders()
  for (const [fileName, source] of runTranslator()) {
    writeIfChanged(join(GENERATED_DIRECTORY, fileName), applyPatches(fileName, source))
  }
  writeIfChanged(hashPath, inputHash)
}

function runTranslator(): [fileName: string, source: string][] {
  const outputDirectory = join(NATIVE_DIRECTORY, 'build/wasm2c')
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  const options = ['--module-name=dsp', `--num-outputs=${TRANSLATION_UNIT_COUNT}`, '--output=dsp.c']
  execFileSync(process.execPath, [TRANSLATOR_PATH, MODULE_PATH, ...options], {
    cwd: outputDirectory,
    timeout: TRANSLATION_TIMEOUT_MS,
  })
  return readdirSync(outputDirectory).map((fileName) => [
    fileName,
    readFileSync(join(outputDirectory, fileName), 'utf8'),
  ])
}

function applyPatches(fileName: string, source: string): string {
  return (PATCHES[fileName] ?? []).reduce((patched, [original, replacement]) => {
    if (!patched.includes(original)) throw new Error(`${fileName} does not contain "${original}"`)
    return patched.replaceAll(original, replacement)
  }, source)
}

/** Cross compilers cannot search the host's include directories, which also hold its C library. */
function copyHeaders(): void {
  const runtimeHeader = readFileSync(findInclude('wasm-rt.h', 'wabt 1.0.39'))
  writeIfChanged(join(GENERATED_DIRECTORY, 'wasm-rt.h'), runtimeHeader)
  const simdeDirectory = findInclude('simde', 'SIMDe')
  cpSync(simdeDirectory, join(GENERATED_DIRECTORY, 'simde'), {
    recursive: true,
    dereference: true,
    preserveTimestamps: true,
    filter: (path) =>
      path.endsWith('.h') || SIMDE_DIRECTORIES.includes(relative(simdeDirectory, path)),
  })
}

function findInclude(name: string, packageName: string): string {
  const prefixes = [...(process.env.CMAKE_PREFIX_PATH?.split(delimiter) ?? []), ...DEFAULT_PREFIXES]
  const path = prefixes.map((prefix) => join(prefix, 'include', name)).find(existsSync)
  if (path) return path
  throw new Error(
    `include/${name} is not under ${prefixes.join(', ')}. ` +
      `Install ${packageName} and add its prefix to CMAKE_PREFIX_PATH.`
  )
}
