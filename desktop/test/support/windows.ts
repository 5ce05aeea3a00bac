import type { Sandbox } from './sandbox'

/** Waits for a visible window whose title matches `titlePattern`, and runs xdotool `commands` on it. */
export function runOnWindow({ runProgram }: Sandbox, titlePattern: string, ...commands) {
  const search = ['search', '--sync', '--onlyvisible', '--name', titlePattern]
  return runProgram('xdotool', ...search, ...commands)
}
