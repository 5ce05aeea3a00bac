import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { build } from 'esbuild'
import { runCommand } from '../node/command-line'
import { getModuleFileName, parseModuleVariant } from '../wasm/module-variant'
import { checkCatalog } from './check-catalog'
import { buildModule } from './compile-module'
import {
  ENGINE_DIRECTORY,
  hashSources,
  listFileNames,
  PUBLIC_DIRECTORY,
  writeIfChanged,
} from './files'
import { generateSources } from './generate-sources'

const ENTRY_SUFFIX = '.entry.ts'

await runCommand(buildEngine)

async function buildEngine(): Promise<void> {
  const { values } = parseArgs({
    options: { variant: { type: 'string', multiple: true, default: ['simd', 'relaxed-simd'] } },
  })
  checkCatalog()
  generateSources()
  writeBuildId()
  for (const variant of values.variant.map(parseModuleVariant)) {
    const module = await buildModule(variant)
    if (variant === 'checked') continue
    writeIfChanged(join(PUBLIC_DIRECTORY, getModuleFileName(variant)), module)
  }
  await bundleEntries()
}

/** The id changes with any code that shapes a prepared resource, so it can key caches of them. */
function writeBuildId(): void {
  const hash = hashSources([
    'dsp',
    'protocol',
    'src/capture',
    'src/impulse-response',
    'src/audio-file',
  ])
  const source = `export const ENGINE_BUILD_ID = '${hash.slice(0, 12)}'\n`
  writeIfChanged(join(ENGINE_DIRECTORY, 'src/generated/build-id.ts'), source)
}

async function bundleEntries(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: listFileNames('web', ENTRY_SUFFIX).map((name) => ({
      in: join(ENGINE_DIRECTORY, 'web', name + ENTRY_SUFFIX),
      out: name,
    })),
    outdir: PUBLIC_DIRECTORY,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    write: false,
  })
  for (const { path, contents } of outputFiles ?? []) writeIfChanged(path, contents)
}
