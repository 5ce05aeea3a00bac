import { UserError } from '@tonekiln/rig/user-error'
import { describe, expect, test } from 'vitest'
import { measurePeak } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { createFakeHardware, INTERFACE, MICROPHONE, SPEAKERS } from '../support/fake-hardware'
import { startTestAudio } from '../support/test-audio'
import { setMuted, useAudioStore } from '@/stores/audio'
import { INPUT_SOURCE, OUTPUT_DEVICE } from '@/stores/audio-settings'
import { startAudio, stopAudio } from '@/stores/audio-stream'
import { selectInterface } from '@/stores/device-choice'
import { requireEngineClient } from '@/stores/engine'
import { measureRoundTrip } from '@/stores/round-trip'
import { saveSetting } from '@/stores/settings'
import { useToastStore } from '@/stores/toasts'

const UNPLUGGED = { inputs: [MICROPHONE], outputs: [SPEAKERS] }
const TONE = createSine(220, { seconds: 0.05, amplitude: 0.25 })

async function measureOutputPeak(hardware) {
  const [output] = await hardware.render(TONE)
  return measurePeak(output)
}

describe('the mute', () => {
  test('a first start is silent', async () => {
    const { hardware } = await startTestAudio()
    expect(await measureOutputPeak(hardware)).toBe(0)
  })

  test('a pairing that was turned on sounds again after a restart', async () => {
    const { hardware, restart } = await startTestAudio()
    await setMuted(false)
    await restart()
    expect(await measureOutputPeak(hardware)).toBeCloseTo(0.25)
  })

  test('a new pairing is silent from its first frame', async () => {
    const { hardware } = await startTestAudio()
    await setMuted(false)
    await saveSetting(OUTPUT_DEVICE, SPEAKERS)
    expect(await measureOutputPeak(hardware)).toBe(0)
  })

  test('the speakers are silent when the system falls back to them', async () => {
    const { hardware } = await startTestAudio(
      createFakeHardware({ outputs: [], systemOutput: INTERFACE })
    )
    await setMuted(false)
    hardware.systemOutput = SPEAKERS
    await hardware.reportState('disconnected')
    expect(await measureOutputPeak(hardware)).toBe(0)
  })

  test('turning a riff on does not turn the microphone on', async () => {
    const { hardware } = await startTestAudio(createFakeHardware(UNPLUGGED))
    await saveSetting(INPUT_SOURCE, 'guitar-riff')
    await startAudio()
    await setMuted(false)
    await saveSetting(INPUT_SOURCE, 'device')
    expect(await measureOutputPeak(hardware)).toBe(0)
  })

  test('muting works when it cannot be stored', async () => {
    const { hardware, connection } = await startTestAudio()
    await setMuted(false)
    connection.pragma('query_only = ON')
    await expect(setMuted(true)).rejects.toThrow(UserError)
    expect(await measureOutputPeak(hardware)).toBe(0)
  })
})

describe('an unplugged interface', () => {
  test('stops the stream and is named', async () => {
    const { hardware } = await startTestAudio()
    await hardware.applyChange(UNPLUGGED)
    expect(hardware.stream).toBeUndefined()
    expect(useAudioStore.getState()).toMatchObject({
      status: 'disconnected',
      missingDeviceName: INTERFACE.name,
    })
  })

  test('is not replaced by the built-in microphone after a restart', async () => {
    const { hardware, restart } = await startTestAudio()
    await hardware.applyChange(UNPLUGGED)
    await restart()
    expect(hardware.requests.map(({ inputDeviceId }) => inputDeviceId)).toEqual([INTERFACE.id])
  })

  test('sounds again when it returns under a new id', async () => {
    const { hardware } = await startTestAudio()
    await setMuted(false)
    await hardware.applyChange(UNPLUGGED)
    const moved = { ...INTERFACE, id: 'usb-2' }
    await hardware.applyChange({ inputs: [MICROPHONE, moved], outputs: [SPEAKERS, moved] })
    expect(await measureOutputPeak(hardware)).toBeCloseTo(0.25)
  })

  test('ends a round-trip measurement with a reason', async () => {
    const { hardware } = await startTestAudio()
    const message = measureRoundTrip().catch((error) => error.message)
    await hardware.render(TONE)
    await hardware.applyChange(UNPLUGGED)
    expect(await message).toContain('Audio stopped')
  })
})

describe('devices', () => {
  test('plugging in another device leaves the stream alone', async () => {
    const { hardware } = await startTestAudio(createFakeHardware(UNPLUGGED))
    await hardware.applyChange({ inputs: [INTERFACE, MICROPHONE], outputs: [INTERFACE, SPEAKERS] })
    expect(hardware.requests).toHaveLength(1)
  })

  test('headphones that are plugged in are offered as the output', async () => {
    const { hardware } = await startTestAudio(createFakeHardware(UNPLUGGED))
    const headphones = { id: 'headphones', name: 'Headphones' }
    await hardware.applyChange({ outputs: [headphones, SPEAKERS] })
    await useToastStore.getState().toasts[0].action.onPress()
    await expect.poll(() => hardware.requests.at(-1).outputDeviceId).toBe(headphones.id)
  })

  test("choosing an interface also chooses that interface's outputs", async () => {
    const { hardware } = await startTestAudio(
      createFakeHardware({ inputs: [MICROPHONE, INTERFACE], outputs: [SPEAKERS, INTERFACE] })
    )
    await selectInterface(INTERFACE)
    await expect
      .poll(() => hardware.requests.at(-1))
      .toMatchObject({ inputDeviceId: INTERFACE.id, outputDeviceId: INTERFACE.id })
  })

  test('a machine without any input still opens its output', async () => {
    const { hardware } = await startTestAudio(createFakeHardware({ inputs: [] }))
    expect(hardware.requests).toMatchObject([{ inputDeviceId: null }])
  })

  test('a device that fails to open gives its reason', async () => {
    await startTestAudio(createFakeHardware({ openError: new UserError('The device is busy.') }))
    expect(useAudioStore.getState()).toMatchObject({
      status: 'failed',
      errorMessage: 'The device is busy.',
    })
  })
})

describe('the permission', () => {
  test('a denial opens nothing', async () => {
    const { hardware } = await startTestAudio(createFakeHardware({ permission: 'denied' }))
    expect(hardware.requests).toEqual([])
    expect(useAudioStore.getState().status).toBe('denied')
  })

  test('granting it in the system settings starts the audio', async () => {
    const { hardware } = await startTestAudio(createFakeHardware({ permission: 'denied' }))
    await hardware.applyChange({ permission: 'granted' })
    expect(useAudioStore.getState().status).toBe('running')
  })
})

describe('an engine crash', () => {
  test('is followed by a restart with the sound on', async () => {
    const { hardware } = await startTestAudio()
    await setMuted(false)
    await hardware.reportState('crashed')
    expect(hardware.requests).toHaveLength(2)
    expect(await measureOutputPeak(hardware)).toBeCloseTo(0.25)
  })

  test('that repeats at once is reported and not retried', async () => {
    const { hardware } = await startTestAudio()
    await hardware.reportState('crashed')
    await hardware.reportState('crashed')
    expect(hardware.requests).toHaveLength(2)
    expect(useAudioStore.getState().status).toBe('failed')
  })
})

test('an action during the start is told to wait, and not to check the devices', async () => {
  await startTestAudio()
  await stopAudio()
  const pendingStart = startAudio()
  expect(requireEngineClient).toThrow('Audio is still starting')
  await pendingStart
})
