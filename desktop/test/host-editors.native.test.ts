import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'
import { startArdourWindow } from './support/ardour'
import { startJack, WAIT_OPTIONS } from './support/jack'
import { writeLibrary } from './support/library'
import { createGainPreset } from './support/presets'
import { createSandbox } from './support/sandbox'
import { connectToView, installWithProbe, startDisplay } from './support/view'

const PRESET_TEMPO_BPM = 90
const FIND = 'search --onlyvisible --name'
const DOUBLE_CLICK = 'click --window 0 --repeat 2 --delay 60 1'

/** `openCommands` are for xdotool. They show the mixer, and double-click the plug-in in it. */
const HOSTS = [
  {
    format: 'vst3',
    tempoBpm: 120,
    startHost: startArdourWindow,
    windowTitle: '^Master:.Tonekiln',
    openCommands: [
      `${FIND} song.-.Ardour mousemove --window %1 1326 73 click --window 0 1`,
      `${FIND} song.-.Ardour mousemove --window %1 1299 189 ${DOUBLE_CLICK}`,
    ],
  },
  {
    format: 'clap',
    tempoBpm: PRESET_TEMPO_BPM,
    startHost: startQtractor,
    windowTitle: '^Tonekiln.-.Master',
    openCommands: [
      // Without an ALSA sequencer, Qtractor reports an error and opens the session without sound.
      `${FIND} ^Error windowactivate --sync key --window 0 Return`,
      `${FIND} ^Mixer windowraise mousemove --window %1 520 47 ${DOUBLE_CLICK}`,
    ],
  },
]

function startQtractor(sandbox) {
  const path = join(installWithProbe(sandbox, 'clap'), 'Tonekiln/Tonekiln.clap')
  const plugin = `<plugin type="CLAP"><filename>${path}</filename><activated>1</activated></plugin>`
  const bus = `<audio-bus name="Master" mode="duplex"><channels>2</channels><output-plugins>${plugin}</output-plugins></audio-bus>`
  const session = `<session><devices><audio-engine>${bus}</audio-engine></devices></session>`
  writeFileSync(join(sandbox.home, 'song.qtr'), session)
  const settingsDirectory = join(sandbox.home, '.config/rncbc.org')
  mkdirSync(settingsDirectory, { recursive: true })
  writeFileSync(join(settingsDirectory, 'Qtractor.conf'), '[Geometry]\nqtractorMixer\\visible=true')
  sandbox.startProgram('qtractor', 'song.qtr')
}

describe.each(HOSTS)('the $format editor', (host) => {
  const { format, tempoBpm, startHost, windowTitle, openCommands } = host
  const sandbox = createSandbox()
  const view = connectToView(sandbox, 'tonekiln-editor')

  /** Resolves with undefined if there is no such window. */
  const runXdotool = (command) =>
    sandbox.runProgram('xdotool', ...command.split(' ')).catch(() => undefined)
  const findEditor = () => runXdotool(`${FIND} ${windowTitle}`)

  async function openEditor() {
    await vi.waitUntil(
      async () => {
        if (await findEditor()) return true
        for (const command of openCommands) await runXdotool(command)
      },
      { timeout: 110_000, interval: 2000 }
    )
  }

  beforeAll(async () => {
    await writeLibrary(sandbox, {
      presets: [{ ...createGainPreset(-3), tempoBpm: PRESET_TEMPO_BPM }],
    })
    await Promise.all([startJack(sandbox), startDisplay(sandbox)])
    // Hosts start faster without the system's plug-ins.
    sandbox.environment.LV2_PATH = join(sandbox.home, 'none')
    await startHost(sandbox)
    await openEditor()
  })
  afterAll(sandbox.dispose)

  test('takes mouse and keyboard, and shows the edit when it is opened again', async () => {
    await view.click('Level options')
    await view.click('Type a value')
    await view.waitForElement('Cancel')
    await view.submitText('7.5')
    await view.waitForText('7.5 dB')
    await runXdotool(`${FIND} ${windowTitle} windowactivate --sync key --window 0 alt+F4`)
    await expect.poll(findEditor, WAIT_OPTIONS).toBeUndefined()
    await openEditor()
    await view.waitForText('7.5 dB')
    await view.saveScreenshot(`plugin-editor-${format}`)
  })

  test("shows the host's tempo, if it has one", () => view.waitForElement(`Tempo: ${tempoBpm} BPM`))

  test("follows the size of the host's window", async () => {
    await runXdotool(`${FIND} ${windowTitle} windowsize 1200 800`)
    await expect
      .poll(() => runXdotool(`${FIND} ^tonekiln-editor$ getwindowgeometry`), WAIT_OPTIONS)
      .toContain('1200x')
  })
})
