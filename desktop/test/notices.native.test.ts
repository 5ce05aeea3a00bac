import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { DIST_DIRECTORY, NOTICES_FILE_NAME, RESOURCE_DIRECTORIES } from '../scripts/layout'

test.each(['app', ...Object.values(RESOURCE_DIRECTORIES)])(
  '%s has the notices of native libraries, packages and fonts',
  (directory) => {
    const notices = readFileSync(join(DIST_DIRECTORY, directory, NOTICES_FILE_NAME), 'utf8')
    const expectedTexts = [
      'Filipe Coelho',
      'Fabrice Bellard',
      'Meta Platforms',
      'Open Font License',
    ]
    expect(expectedTexts.filter((text) => !notices.includes(text))).toEqual([])
  }
)
