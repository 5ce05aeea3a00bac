import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { describe, test } from 'vitest'
import { createFullRig, prepareFullRigFiles } from '../../../engine/test/support/full-rig'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { createPluckedNote } from '../../../engine/test/support/signals'
import { VOICINGS } from '../../../engine/test/support/voicings'
import { expectAgreement } from '../support/expect-agreement'
import { NATIVE_TARGETS } from '../support/start-test-phone'

const NOTE = createPluckedNote(110, { seconds: 0.4 })
const FULL_RIG_TIMEOUT_MS = 500_000

describe.each(NATIVE_TARGETS)('the %s engine agrees with WebAssembly on', (target) => {
  test('the full rig', { timeout: FULL_RIG_TIMEOUT_MS }, async () => {
    const loadResource = await prepareFullRigFiles(createOfflineTransport)
    await expectAgreement(target, createFullRig(), NOTE, () => loadResource)
  })

  test.each(VOICINGS)('$name', ({ definition, params }) =>
    expectAgreement(target, createChainPreset([createTestBlock(definition.type, params)]), NOTE)
  )
})
