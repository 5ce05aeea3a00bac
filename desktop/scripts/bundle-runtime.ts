import { join } from 'node:path'
import { buildSync } from 'esbuild'
import { DESKTOP_DIRECTORY } from './layout'

/** Returns the plug-in's script as one file of source. */
export function bundleRuntime(): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(DESKTOP_DIRECTORY, 'runtime/main.ts')],
    bundle: true,
    format: 'iife',
    target: 'es2022',
    // Names stay, for the stack traces in a host's log.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    write: false,
  })
  return outputFiles[0].text
}
