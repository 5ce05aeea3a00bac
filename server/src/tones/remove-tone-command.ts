import { rmSync } from 'node:fs'
import { deleteTone, listTonesByNameOrId } from '../db/tones'
import { getDataDirectory } from '../operator-paths'
import { Storage } from '../storage/storage'

const USAGE = 'Usage: npm run tones:remove -- NAME_OR_ID'

try {
  runCommand(process.argv.slice(2))
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}

function runCommand(commandArguments: string[]): void {
  if (commandArguments.length !== 1) throw new Error(USAGE)
  const storage = new Storage(getDataDirectory(process.env))
  try {
    const { id, name, maker, contentHash } = getOnlyMatch(storage, commandArguments[0])
    deleteTone(storage.database, id)
    rmSync(storage.getTonePath(contentHash), { force: true })
    console.log(`Removed: ${name}, by ${maker}`)
  } finally {
    storage.database.close()
  }
}

function getOnlyMatch({ database }: Storage, nameOrId: string) {
  const tones = listTonesByNameOrId(database, nameOrId.normalize('NFC'))
  if (tones.length === 0) throw new Error(`No tone has the name or id "${nameOrId}"`)
  if (tones.length === 1) return tones[0]
  const lines = tones.map(({ id, architecture, maker }) => `${id}  ${architecture}, by ${maker}`)
  throw new Error([`Several tones are named "${nameOrId}". Pass one id:`, ...lines].join('\n'))
}
