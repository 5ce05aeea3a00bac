import { describe, expect, test } from 'vitest'
import { checkAudio, checkLoads } from '../src/setlists/gig-check'

describe('the gig check', () => {
  test.each([
    [0.3, 'ok'],
    [0.6, 'warning'],
    [0.95, 'problem'],
  ])('rates a heaviest load of %d as %s', (load, severity) => {
    const findings = checkLoads([
      { presetName: 'Clean', load: 0.1 },
      { presetName: 'Lead', load },
    ])
    expect(findings).toMatchObject([{ severity, title: expect.stringContaining('"Lead"') }])
  })

  test.each([
    [{ isRunning: false }, "Audio isn't running"],
    [{ inputName: undefined }, 'demo riff'],
    [{ inputName: 'iPhone Microphone' }, 'The input is iPhone Microphone'],
    [{ isMuted: true }, 'The sound is off'],
  ])('gives a remedy for %j', (changes, title) => {
    const finding = checkAudio({
      isRunning: true,
      inputName: 'Scarlett',
      isMuted: false,
      ...changes,
    })
    expect(finding).toMatchObject({
      title: expect.stringContaining(title),
      remedy: expect.any(String),
    })
  })
})
