import fc from 'fast-check'
import { spawnSync } from 'node:child_process'
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { expect, test } from 'vitest'
import { addExampleTones, generateAmp, generateCabinet } from '../dev/example-tones'
import { TONE_PAGE_SIZE } from '../src/db/tones'
import { addTone } from '../src/tones/add-tone'
import { createTestDirectory, startTestServer } from './support/test-server'

const CREDITS = { maker: 'Jörg', licence: 'CC BY 4.0' }

async function startLinked() {
  const server = await startTestServer()
  const user = await server.signIn()
  await user.put('/me/tone-library')
  const search = async (params = {}) => (await user.get('/tones', { params })).data
  const listNames = async (params = {}) => (await search(params)).tones.map(({ name }) => name)
  return { ...server, user, search, listNames }
}

function runCommand(name, dataDirectory, commandArguments) {
  const path = fileURLToPath(new URL(`../src/tones/${name}-command.ts`, import.meta.url))
  return spawnSync(process.execPath, ['--import', 'tsx', path, ...commandArguments], {
    env: { DATA_DIR: dataDirectory },
    encoding: 'utf8',
    timeout: 60_000,
  })
}

test('refuses an account after it unlinks', async () => {
  const { user } = await startLinked()
  await user.delete('/me/tone-library')
  expect((await user.get('/tones')).data.code).toBe('link_required')
})

test.each([
  [{ q: 'crun' }, ['Ember Crunch']],
  [{ q: 'FUZZ salt' }, ['Salt Glaze Fuzz']],
  [{ q: 'raku', kind: 'amp' }, ['Raku Lead']],
  [{ q: 'raku', kind: 'ir' }, []],
  [{ q: '', kind: 'ir' }, ['Fireclay 8x10', 'Porcelain 1x12', 'Terracotta 4x12']],
])('the search %j finds %j', async (params, expectedNames) => {
  const { storage, listNames } = await startLinked()
  await addExampleTones(storage)
  expect(await listNames(params)).toEqual(expectedNames)
})

test('finds a maker typed without accents', async () => {
  const { storage, listNames } = await startLinked()
  await addTone(storage, generateAmp(2), { ...CREDITS, name: 'Plexi' })
  expect(await listNames({ q: 'jorg' })).toEqual(['Plexi'])
})

test('reads any query as plain text', async () => {
  const { search } = await startLinked()
  const syntax = fc.constantFrom('"', '*', '(', ' OR ', 'NEAR', 'name:', '-', "'", '%', '\0')
  const queries = fc.string({
    unit: fc.oneof(syntax, fc.string({ unit: 'grapheme', maxLength: 1 })),
  })
  await fc.assert(
    fc.asyncProperty(queries, async (q) => {
      expect(await search({ q })).toEqual({ tones: [], nextPage: null })
    })
  )
})

test('pages through every tone once', async () => {
  const { storage, search } = await startLinked()
  for (let gain = 0; gain <= TONE_PAGE_SIZE; gain++)
    await addTone(storage, generateAmp(gain), { ...CREDITS, name: 'Amp' })
  const firstPage = await search({ q: 'amp' })
  const secondPage = await search({ q: 'amp', page: firstPage.nextPage })
  expect(new Set([...firstPage.tones, ...secondPage.tones].map(({ id }) => id)).size).toBe(
    TONE_PAGE_SIZE + 1
  )
  expect(secondPage.nextPage).toBeNull()
})

test('serves the file of a tone with any name', async () => {
  const { storage, user, search } = await startLinked()
  await addTone(storage, generateAmp(3), { ...CREDITS, name: 'Ω "Lead"\r\n../x' })
  const { data } = await user.get(`/tones/${(await search()).tones[0].id}/file`, {
    responseType: 'arraybuffer',
  })
  expect(data).toEqual(generateAmp(3))
})

test("the operator's command adds a directory's valid files and names the others", async () => {
  const { dataDirectory, search } = await startLinked()
  const directory = createTestDirectory()
  mkdirSync(join(directory, 'cabs'))
  writeFileSync(join(directory, 'Plexi.nam'), generateAmp(5))
  writeFileSync(join(directory, 'cabs', 'Grün.WAV'), generateCabinet([100]))
  writeFileSync(join(directory, 'Broken.nam'), '{"architecture":')
  const options = ['--maker', CREDITS.maker, '--licence', CREDITS.licence]
  const { status, stderr } = runCommand('add-tones', dataDirectory, [directory, ...options])
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^Refused: .*Broken\.nam: .+\n$/)])
  expect((await search()).tones).toMatchObject([
    { name: 'Grün', kind: 'ir', ...CREDITS },
    { name: 'Plexi', kind: 'amp_a1', ...CREDITS },
  ])
})

test("the operator's command removes a tone with its file", async () => {
  const { storage, dataDirectory, listNames } = await startLinked()
  await addTone(storage, generateAmp(1), { ...CREDITS, name: 'Plexi' })
  await addTone(storage, generateAmp(2), { ...CREDITS, name: 'Plexi Hot' })
  runCommand('remove-tone', dataDirectory, ['plexi'])
  expect(await listNames({ q: 'plexi' })).toEqual(['Plexi Hot'])
  expect(readdirSync(join(dataDirectory, 'tones'))).toHaveLength(1)
})

test("the operator's command answers an ambiguous name with ids and removes nothing", async () => {
  const { storage, dataDirectory, search } = await startLinked()
  for (const gain of [1, 2]) await addTone(storage, generateAmp(gain), { ...CREDITS, name: 'Amp' })
  const { stderr } = runCommand('remove-tone', dataDirectory, ['Amp'])
  expect((await search()).tones.map(({ id }) => stderr.includes(id))).toEqual([true, true])
})
