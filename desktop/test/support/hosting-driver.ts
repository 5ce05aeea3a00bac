import { cpSync, mkdirSync, symlinkSync } from 'node:fs'
import { join } from 'node:path'
import { BUILD_DIRECTORY, DIST_DIRECTORY } from '../../scripts/layout'
import { openRequestChannel } from './request-channel'
import type { Sandbox } from './sandbox'

const FORMAT = { sampleRate: 48_000, bufferFrames: 128 }

/** Limits the scan to a few LV2 bundles, and adds a CLAP that crashes to the system's own. */
export function installTestPlugins({ home, environment }: Sandbox, bundleNames: string[]): void {
  environment.LV2_PATH = join(home, '.lv2')
  mkdirSync(environment.LV2_PATH)
  for (const name of bundleNames)
    symlinkSync(`/usr/lib/lv2/${name}.lv2`, join(home, `.lv2/${name}.lv2`))
  cpSync(join(BUILD_DIRECTORY, 'test/hosting/Crasher.clap'), join(home, '.clap/Crasher.clap'))
}

/** Starts hosting/driver.cpp. */
export function startHostingDriver({ startProgram }: Sandbox) {
  const program = startProgram(
    join(BUILD_DIRECTORY, 'test/hosting/hosting-driver'),
    join(DIST_DIRECTORY, 'app/tonekiln-scanner')
  )
  const sendRequest = openRequestChannel(program)

  async function loadPlugin(pluginId: string) {
    const { instance } = await sendRequest('plugins.load', { pluginId, slotIndex: 0, ...FORMAT })
    if (!instance) return instance
    const { instanceId, parameters } = instance
    return {
      getParameterId: (name: string) => parameters.find((parameter) => parameter.name === name).id,
      callMethod: (name: string, fields = {}) =>
        sendRequest(`plugins.${name}`, { instanceId, ...fields }),
      setControl: (index: number, value: number) =>
        sendRequest('stream.setControl', { index, value }),
      async process(input: Float32Array) {
        return Float32Array.from(
          (await sendRequest('stream.process', { samples: [...input] })).samples
        )
      },
    }
  }

  return {
    loadPlugin,
    scanPlugins: (retriesFailures = false) => sendRequest('catalog.scan', { retriesFailures }),
  }
}
