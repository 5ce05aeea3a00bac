import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { expectSuccessOrError, generateMutations } from '../../../rig/test/support/json-mutations'
import { createOfflineTransport } from '../../node/offline-transport'
import { CaptureHeaderField } from '../../protocol/capture'
import { inspectCapture } from '../../src/capture/inspect-capture'
import { RefusalError } from '../../src/client/connection'
import { runTask } from '../../src/tasks'
import { encodeModel, generateModel, generateWaveNet } from '../support/captures'
import { prepareRawCapture } from '../support/render-capture'

const MODEL = generateModel('Sequential', {
  models: [
    generateWaveNet([
      {
        channels: 2,
        dilations: [1, 9],
        gating_mode: ['none', 'blended'],
        conv_pre_film: { active: true, shift: true },
      },
    ]),
    generateModel('LSTM', { num_layers: 1, input_size: 1, hidden_size: 2 }),
    generateModel('ConvNet', { channels: 2, dilations: [2], batchnorm: true, activation: 'SiLU' }),
    generateModel('Linear', { receptive_field: 3, bias: true }),
  ],
})

const transport = await createOfflineTransport(48_000)
const reuseTransport = async () => Object.assign(transport, { dispose() {} })

test('a file with any field replaced is imported, or refused with a reason', () => {
  return fc.assert(
    fc.asyncProperty(generateMutations(MODEL), (model) =>
      expectSuccessOrError(inspectCapture(encodeModel(model), reuseTransport), UserError)
    ),
    { numRuns: 300 }
  )
})

test('the engine runs or refuses a program with any size or offset replaced', async () => {
  const words = new Int32Array((await prepareRawCapture(encodeModel(MODEL))).buffer)
  const indexArbitrary = fc.nat(words.length - words[CaptureHeaderField.WeightCount] - 1)
  const valueArbitrary = fc.oneof(fc.integer({ min: -2, max: 12 }), fc.integer())
  await fc.assert(
    fc.asyncProperty(indexArbitrary, valueArbitrary, (index, value) => {
      const program = new Uint8Array(words.with(index, value).buffer)
      return expectSuccessOrError(runTask(transport, 'settle-capture', program), RefusalError)
    }),
    { numRuns: 300 }
  )
})

test('the engine refuses a truncated program', async () => {
  const program = await prepareRawCapture(encodeModel(MODEL))
  await expect(runTask(transport, 'settle-capture', program.subarray(0, -4))).rejects.toThrow(
    RefusalError
  )
})
