import { randomUUID } from 'node:crypto'
import { cpSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, vi } from 'vitest'
import { BUILD_DIRECTORY, DIST_DIRECTORY, RESOURCE_DIRECTORIES } from '../../scripts/layout'
import { WAIT_OPTIONS } from './jack'
import { getLibraryDirectory } from './library'
import type { Sandbox } from './sandbox'

export type View = ReturnType<typeof connectToView>

const SCREENSHOT_DIRECTORY = join(BUILD_DIRECTORY, 'screenshots')

/** Starts an X server and a window manager for the sandbox's later programs. */
export async function startDisplay({ environment, startProgram, runProgram }: Sandbox) {
  // By default Xvfb resets when its last client exits, which drops a client that is just connecting.
  const serverOptions = ['-noreset', '-screen', 0, '1440x900x24', '-nolisten', 'tcp']
  const server = startProgram('Xvfb', '-displayfd', 1, ...serverOptions)
  const [displayNumber] = await vi.waitUntil(() => server.getOutput().match(/^\d+$/m), WAIT_OPTIONS)
  // Without a GPU, WebKit's compositor would take most of the machine.
  Object.assign(environment, { DISPLAY: `:${displayNumber}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1' })
  startProgram('openbox')
  await vi.waitFor(() => runProgram('xdotool', 'get_desktop'), WAIT_OPTIONS)
}

/** Copies a directory of `dist/` into the sandbox, and adds page-probe.js to its web build. */
export function installWithProbe({ home }: Sandbox, product: string): string {
  const directory = join(home, product)
  const webDirectory = join(home, RESOURCE_DIRECTORIES[product] ?? product, 'web')
  const indexPath = join(webDirectory, 'index.html')
  cpSync(join(DIST_DIRECTORY, product), directory, { recursive: true })
  cpSync(join(import.meta.dirname, 'page-probe.js'), join(webDirectory, 'page-probe.js'))
  const probeTag = '<script type="module" src="/page-probe.js"></script>'
  writeFileSync(indexPath, readFileSync(indexPath, 'utf8').replace('</head>', `${probeTag}</head>`))
  return directory
}

/** `programName` names the X11 window that shows the page. */
export function connectToView(sandbox: Sandbox, programName: string) {
  const { runProgram } = sandbox
  const probeDirectory = join(getLibraryDirectory(sandbox), 'files/probe')

  async function queryPage(name: string, ...queryArguments: unknown[]) {
    const answerName = randomUUID()
    mkdirSync(probeDirectory, { recursive: true })
    writeFileSync(
      join(probeDirectory, 'draft'),
      JSON.stringify([answerName, name, ...queryArguments])
    )
    renameSync(join(probeDirectory, 'draft'), join(probeDirectory, 'query'))
    const readAnswer = () =>
      JSON.parse(readFileSync(join(probeDirectory, answerName), 'utf8').split('\n')[0])
    const { value } = await vi.waitFor(readAnswer, { ...WAIT_OPTIONS, interval: 20 })
    rmSync(join(probeDirectory, 'query'))
    return value
  }

  /** Resolves with where to click it, once it has stopped moving. */
  async function waitForElement(name: string | RegExp): Promise<number[]> {
    const pattern = typeof name === 'string' ? `^${name}$` : name.source
    let previousPoint: number[] | undefined
    return vi.waitFor(async () => {
      const point = await queryPage('findElement', pattern)
      const isSettled = point && String(point) === String(previousPoint)
      previousPoint = point
      if (isSettled) return point
      throw new Error(`No element matches ${pattern} in:\n${await queryPage('readText')}`)
    }, WAIT_OPTIONS)
  }

  async function clickPoint(point: number[]) {
    const search = ['search', '--onlyvisible', '--classname', `^${programName}$`]
    const geometries = await runProgram('xdotool', ...search, 'getwindowgeometry', '--shell', '%@')
    // A tooltip is a window of the same program.
    const [[, windowId]] = [...geometries.matchAll(/WINDOW=(\d+).*?HEIGHT=(\d+)/gs)].sort(
      (left, right) => Number(right[2]) - Number(left[2])
    )
    await runProgram('xdotool', 'mousemove', '--window', windowId, ...point, 'click', 1)
  }

  return {
    queryPage,
    waitForElement,
    waitForText: (text: string) =>
      expect.poll(() => queryPage('readText'), WAIT_OPTIONS).toContain(text),

    async click(name: string | RegExp) {
      let outcome: string | undefined
      while (outcome !== 'hit') {
        await clickPoint(await waitForElement(name))
        outcome = await vi.waitUntil(() => queryPage('getClickOutcome'), WAIT_OPTIONS)
      }
    },

    /** Replaces the text of the field that has the focus. */
    async submitText(text: string) {
      await runProgram('xdotool', 'key', 'ctrl+a', 'type', '--', text)
      await runProgram('xdotool', 'key', 'Return')
    },

    async saveScreenshot(name: string) {
      mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true })
      await runProgram('import', '-window', 'root', join(SCREENSHOT_DIRECTORY, `${name}.png`))
    },
  }
}
