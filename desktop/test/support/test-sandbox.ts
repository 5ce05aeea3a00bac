import { onTestFinished } from 'vitest'
import { createSandbox } from './sandbox'

export function createTestSandbox() {
  const sandbox = createSandbox()
  onTestFinished(sandbox.dispose)
  return sandbox
}
