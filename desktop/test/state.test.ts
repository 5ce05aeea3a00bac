import { UserError } from '@tonekiln/rig/user-error'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { expectSuccessOrError, generateMutations } from '../../rig/test/support/json-mutations'
import { Project } from '../runtime/project'
import { parseState } from '../runtime/state'
import { HOST_STATE_V1, readStateText } from './support/state-fixture'

const TEXT = readStateText(HOST_STATE_V1)
const HOST_VALUES = [2, 2, 0.75, 0, 0, 0, 0, 0, 0, 0]

// A computer without a library.
vi.stubGlobal('callBridge', (name) => [
  JSON.stringify(name === 'host.getValues' ? { values: HOST_VALUES } : { error: 'No library' }),
  new ArrayBuffer(0),
])

async function openAndSave(text) {
  const project = new Project(parseState(text), () => undefined)
  for (const { contentHash } of project.files.listRecords()) project.files.readFile(contentHash)
  expect(() => parseState(project.serialize())).not.toThrow()
  return project
}

function changeState(change) {
  const state = JSON.parse(TEXT)
  change(state)
  return JSON.stringify(state)
}

test('reads every field of version 1', () => {
  const { format, version, ...fields } = JSON.parse(TEXT)
  expect(parseState(TEXT)).toMatchObject(fields)
})

test('a state with any one field changed is refused with a reason, or saves readably', () =>
  fc.assert(
    fc.asyncProperty(generateMutations(JSON.parse(TEXT)), (state) =>
      expectSuccessOrError(openAndSave(JSON.stringify(state)), UserError)
    ),
    { numRuns: 200 }
  ))

test('a text with any part replaced is refused with a reason, or saves readably', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(TEXT.length), fc.nat(8), fc.string(), (offset, length, insertion) => {
      const text = TEXT.slice(0, offset) + insertion + TEXT.slice(offset + length)
      return expectSuccessOrError(openAndSave(text), UserError)
    }),
    { numRuns: 300 }
  ))

test('a file that has lost its end is not played', async () => {
  const text = changeState(({ files }) => (files[1].data = files[1].data.slice(0, -400)))
  await expect(openAndSave(text)).rejects.toThrow("The project's copy of it is damaged.")
})

test('refuses a huge array before it validates the items', () => {
  const text = changeState((state) => (state.files = new Array(200_000).fill(0)))
  expect(() => parseState(text)).toThrow("This project's Tonekiln data is damaged.")
})
