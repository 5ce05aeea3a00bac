import { machine } from 'node:os'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const DESKTOP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
export const BUILD_DIRECTORY = join(DESKTOP_DIRECTORY, 'build')
export const DIST_DIRECTORY = join(DESKTOP_DIRECTORY, 'dist')
export const NOTICES_FILE_NAME = 'THIRD-PARTY-NOTICES.txt'

/** Where each plug-in binary looks for its script and editor, relative to `DIST_DIRECTORY`. */
export const RESOURCE_DIRECTORIES = {
  clap: 'clap/Tonekiln/resources',
  lv2: 'lv2/Tonekiln.lv2/resources',
  vst3: `vst3/Tonekiln.vst3/Contents/${machine()}-linux/resources`,
}
