import { decodeJwt, SignJWT } from 'jose'
import { describe, expect, test } from 'vitest'
import { DEFAULT_RATE_LIMITS } from '../src/http/rate-limits'
import { createHttpClient } from './support/http-client'
import { advanceClock, startTestServer } from './support/test-server'

const EMAIL = 'ada@example.com'

async function startSignIn() {
  const server = await startTestServer()
  const code = await server.requestCode(EMAIL)
  const wrongCode = code === '000000' ? '000001' : '000000'
  const submitCode = (fields = {}) =>
    server.anonymous.post('/auth/login', { email: EMAIL, code, ...fields })
  return { server, code, wrongCode, submitCode }
}

describe('a sign-in code', () => {
  test('gives a token that opens the account', async () => {
    const user = await (await startTestServer()).signIn(EMAIL)
    expect((await user.get('/me')).data).toMatchObject({ email: EMAIL, isPro: false })
  })

  test('works only once', async () => {
    const { submitCode } = await startSignIn()
    await submitCode()
    expect((await submitCode()).status).toBe(401)
  })

  test('expires after ten minutes', async () => {
    const { submitCode } = await startSignIn()
    advanceClock(10 * 60_000)
    expect((await submitCode()).status).toBe(401)
  })

  test.each([
    [4, 200],
    [5, 401],
  ])('after %d wrong tries answers %d', async (failureCount, expectedStatus) => {
    const { submitCode, wrongCode } = await startSignIn()
    for (let attempt = 0; attempt < failureCount; attempt++) await submitCode({ code: wrongCode })
    expect((await submitCode()).status).toBe(expectedStatus)
  })

  test('does not work for another address', async () => {
    const { submitCode } = await startSignIn()
    expect((await submitCode({ email: 'eve@example.com' })).status).toBe(401)
  })

  test('ignores case and stray spaces in the address', async () => {
    const { submitCode } = await startSignIn()
    expect((await submitCode({ email: '  Ada@Example.COM ' })).status).toBe(200)
  })

  test('is stored hashed', async () => {
    const { server } = await startSignIn()
    const rows = server.storage.database.listRows('SELECT code_hash FROM sign_in_codes')
    expect(rows).toEqual([{ code_hash: expect.stringMatching(/^[0-9a-f]{64}$/) }])
  })

  test('is requested with the same reply for known and unknown addresses', async () => {
    const { signIn, anonymous } = await startTestServer()
    await signIn(EMAIL)
    const known = await anonymous.post('/auth/login', { email: EMAIL })
    const unknown = await anonymous.post('/auth/login', { email: 'new@example.com' })
    expect([unknown.status, unknown.data]).toEqual([known.status, known.data])
  })

  test.each([{}, { email: 5 }, { email: 'a@example.com\nBcc: b@example.com' }, '{"email"'])(
    'is not mailed for the body %j',
    async (body) => {
      const { anonymous, mailer } = await startTestServer()
      const { status } = await anonymous.post('/auth/login', body, {
        headers: { 'Content-Type': 'application/json' },
      })
      expect([status, mailer.messages]).toEqual([400, []])
    }
  )

  test('that cannot be mailed is reported', async () => {
    const { anonymous } = await startTestServer({
      mailer: { sendMail: () => Promise.reject(new Error('refused')) },
    })
    expect((await anonymous.post('/auth/login', { email: EMAIL })).status).toBe(503)
  })
})

describe('rate limits', () => {
  const limitOfTwo = { limit: 2, windowMs: 60_000 }

  async function listStatuses(rateLimits, emails) {
    const { anonymous } = await startTestServer({
      rateLimits: { ...DEFAULT_RATE_LIMITS, ...rateLimits },
    })
    const statuses = []
    for (const email of emails)
      statuses.push((await anonymous.post('/auth/login', { email })).status)
    return statuses
  }

  test('count codes by address, however it is spelled', async () => {
    const emails = [EMAIL, EMAIL.toUpperCase(), ` ${EMAIL}`, 'other@example.com']
    expect(await listStatuses({ codesPerAddress: limitOfTwo }, emails)).toEqual([
      200, 200, 429, 200,
    ])
  })

  test('count logins by client', async () => {
    const emails = ['a@example.com', 'b@example.com', 'c@example.com']
    expect(await listStatuses({ loginsPerClient: limitOfTwo }, emails)).toEqual([200, 200, 429])
  })
})

describe('a session', () => {
  test('refuses its access token after an hour', async () => {
    const user = await (await startTestServer()).signIn()
    await user.get('/me')
    advanceClock(3601_000)
    expect((await user.get('/me')).status).toBe(401)
  })

  test('refuses a token signed with another secret', async () => {
    const { url, signIn } = await startTestServer()
    const claims = decodeJwt((await signIn()).tokens.token)
    const token = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32))
    expect((await createHttpClient(url, token).get('/me')).status).toBe(401)
  })

  test('gets a working token from a refresh', async () => {
    const { url, signIn, anonymous } = await startTestServer()
    const { data } = await anonymous.post('/auth/refresh', (await signIn()).tokens)
    expect((await createHttpClient(url, data.token).get('/me')).status).toBe(200)
  })

  test('survives a lost refresh reply', async () => {
    const { signIn, anonymous } = await startTestServer()
    const user = await signIn()
    await anonymous.post('/auth/refresh', user.tokens)
    await user.get('/me')
    expect((await anonymous.post('/auth/refresh', user.tokens)).status).toBe(200)
  })

  test('refuses the refresh token of a lost reply after the retry', async () => {
    const { signIn, anonymous } = await startTestServer()
    const { tokens } = await signIn()
    const { data: lostTokens } = await anonymous.post('/auth/refresh', tokens)
    await anonymous.post('/auth/refresh', tokens)
    expect((await anonymous.post('/auth/refresh', lostTokens)).status).toBe(401)
  })

  test('refuses a refresh token once the next access token has been used', async () => {
    const { url, signIn, anonymous } = await startTestServer()
    const { tokens } = await signIn()
    const { data } = await anonymous.post('/auth/refresh', tokens)
    await createHttpClient(url, data.token).get('/me')
    expect((await anonymous.post('/auth/refresh', tokens)).status).toBe(401)
  })

  test('refuses a refresh token once the next refresh token has been used', async () => {
    const { signIn, anonymous } = await startTestServer()
    const { tokens } = await signIn()
    const { data } = await anonymous.post('/auth/refresh', tokens)
    await anonymous.post('/auth/refresh', data)
    expect((await anonymous.post('/auth/refresh', tokens)).status).toBe(401)
  })

  test('stores its refresh token hashed', async () => {
    const { signIn, storage } = await startTestServer()
    const { tokens } = await signIn()
    expect(JSON.stringify(storage.database.listRows('SELECT * FROM sessions'))).not.toContain(
      tokens.refreshToken
    )
  })

  test('refuses both tokens after sign-out', async () => {
    const user = await (await startTestServer()).signIn()
    await user.post('/auth/logout')
    expect((await user.get('/me')).status).toBe(401)
    expect((await user.post('/auth/refresh', user.tokens)).status).toBe(401)
  })

  test('in a browser gets its refresh token only as an HttpOnly cookie', async () => {
    const { data, headers } = await (await startSignIn()).submitCode({ useCookie: true })
    expect(Object.keys(data)).toEqual(['token'])
    expect(headers['set-cookie'][0]).toMatch(/Path=\/auth;.*HttpOnly; Secure; SameSite=Strict/)
  })

  test('in a browser refreshes by cookie without exposing the refresh token', async () => {
    const { server, submitCode } = await startSignIn()
    const [cookie] = (await submitCode({ useCookie: true })).headers['set-cookie'][0].split(';')
    const { data } = await server.anonymous.post('/auth/refresh', {}, { headers: { cookie } })
    expect(Object.keys(data)).toEqual(['token'])
  })
})
