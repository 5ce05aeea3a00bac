import { deriveLibraryName } from '@tonekiln/rig/library/import-candidates'
import { nameSchema } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import { readdir, readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { parseArgs } from 'node:util'
import { z } from 'zod'
import { getDataDirectory, resolveOperatorPath } from '../operator-paths'
import { Storage } from '../storage/storage'
import { addTone } from './add-tone'

const USAGE = 'Usage: npm run tones:add -- DIRECTORY --maker NAME --licence TEXT'
/** Leaves out hidden files, such as the `._` companions that macOS writes. */
const TONE_FILE_PATTERN = /^[^.].*\.(nam|wav)$/i

const creditsSchema = z.object({ maker: nameSchema, licence: nameSchema })

await runCommand().catch((error: Error) => reportFailure(error.message))

async function runCommand(): Promise<void> {
  const { directory, credits } = readArguments()
  const paths = await listToneFiles(directory)
  if (paths.length === 0) throw new Error(`${directory} holds no .nam or .wav file`)
  const storage = new Storage(getDataDirectory(process.env))
  for (const path of paths) {
    try {
      const name = deriveLibraryName(basename(path))
      const isAdded = await addTone(storage, await readFile(path), { ...credits, name })
      console.log(`${isAdded ? 'Added' : 'Already present'}: ${path}`)
    } catch (error) {
      if (!(error instanceof UserError)) throw error
      reportFailure(`Refused: ${path}: ${error.message}`)
    }
  }
  storage.database.close()
}

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { maker: { type: 'string' }, licence: { type: 'string' } },
  })
  const credits = creditsSchema.safeParse(values).data
  if (!credits || positionals.length !== 1) throw new Error(USAGE)
  return { directory: resolveOperatorPath(positionals[0]), credits }
}

async function listToneFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => !entry.isDirectory() && TONE_FILE_PATTERN.test(entry.name))
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort()
}

function reportFailure(message: string): void {
  console.error(message)
  process.exitCode = 1
}
