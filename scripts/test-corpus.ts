import { spawnSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { resolve } from 'node:path'

const [corpusDirectory, ...vitestArguments] = process.argv.slice(2)

if (!corpusDirectory || !existsSync(resolve(corpusDirectory, 'captures'))) {
  console.error('Usage: npm run test:corpus -- DIR, where DIR contains a captures directory.')
  process.exit(1)
}

const { status } = spawnSync('vitest', ['run', '--project', 'corpus*', ...vitestArguments], {
  stdio: 'inherit',
  env: { ...process.env, CORPUS_DIR: resolve(corpusDirectory) },
})
process.exit(status ?? 1)
