import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { test } from 'vitest'
import { createFullRig, prepareFullRigFiles } from '../../../engine/test/support/full-rig'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { createPluckedNote } from '../../../engine/test/support/signals'
import { VOICINGS } from '../../../engine/test/support/voicings'
import { expectAgreement } from '../support/expect-agreement'

const NOTE = createPluckedNote(110, { seconds: 0.4 })
const FULL_RIG_TIMEOUT_MS = 500_000

test('the full rig agrees with WebAssembly', { timeout: FULL_RIG_TIMEOUT_MS }, async () => {
  const loadResource = await prepareFullRigFiles(createOfflineTransport)
  await expectAgreement(createFullRig(), NOTE, () => loadResource)
})

test.each(VOICINGS)('$name agrees with WebAssembly', ({ definition, params }) =>
  expectAgreement(createChainPreset([createTestBlock(definition.type, params)]), NOTE)
)
