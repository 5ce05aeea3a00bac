import { join } from 'node:path'
import { startJack } from './jack'
import type { Sandbox } from './sandbox'
import { connectToView, installWithProbe, startDisplay } from './view'

export type DesktopApp = Awaited<ReturnType<typeof startDesktopApp>>

/** Starts the app on its own display and JACK server, and takes it through onboarding. */
export async function startDesktopApp(sandbox: Sandbox) {
  const [jack] = await Promise.all([startJack(sandbox), startDisplay(sandbox)])
  const programPath = join(installWithProbe(sandbox, 'app'), 'tonekiln')
  const program = sandbox.startProgram(programPath)
  const view = connectToView(sandbox, 'tonekiln')
  for (const label of ['Allow audio', 'Continue', 'Start playing']) await view.click(label)
  await view.waitForElement(/^Browse presets/)
  return { jack, program, programPath, view }
}
