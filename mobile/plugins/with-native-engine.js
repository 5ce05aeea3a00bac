const { execSync } = require('node:child_process')
const { cpSync, rmSync } = require('node:fs')
const { dirname, join } = require('node:path')
const { withDangerousMod } = require('expo/config-plugins')

const REPOSITORY_DIRECTORY = dirname(require.resolve('../../package.json'))
const NATIVE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'engine/native')
const POD_DIRECTORY = join(REPOSITORY_DIRECTORY, 'mobile/modules/tonekiln-audio/ios/generated')
const TRANSLATION_TIMEOUT_MS = 600_000

/** Brings the engine's generated C up to date at every prebuild. */
module.exports = function withNativeEngine(config) {
  return withStep(withStep(config, 'android', translateEngine), 'ios', copyEngineIntoPod)
}

function withStep(config, platform, runStep) {
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      runStep()
      return modConfig
    },
  ])
}

function translateEngine() {
  execSync('npm run --silent build:native:sources', {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
    timeout: TRANSLATION_TIMEOUT_MS,
  })
}

function copyEngineIntoPod() {
  translateEngine()
  rmSync(POD_DIRECTORY, { recursive: true, force: true })
  for (const name of ['generated', 'include', 'src']) {
    const options = { recursive: true, preserveTimestamps: true }
    cpSync(join(NATIVE_DIRECTORY, name), join(POD_DIRECTORY, name), options)
  }
}
