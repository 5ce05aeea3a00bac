import { join } from 'node:path'
import { vi } from 'vitest'
import { measurePeak } from '../../../engine/test/support/measurements'
import { BUILD_DIRECTORY } from '../../scripts/layout'
import { readFirstChannel } from './reference-render'
import type { Sandbox } from './sandbox'

export const WAIT_OPTIONS = { timeout: 60_000, interval: 100 }
export const PERIOD_FRAMES = 512

/** The amplitude of `jack_simple_client`. */
const TONE_AMPLITUDE = 0.2
const TONE_PORT = 'tone:output1'

/**
 * A server without hardware, with 2 inputs and 4 outputs. JACK 2 can stall if one client exits while
 * another connects, so `waitForClients` must cover any running program that will connect by itself.
 */
export async function startJack(
  { home, startProgram, runProgram }: Sandbox,
  waitForClients?: () => Promise<unknown>
) {
  const driverOptions = ['-d', 'dummy', '-r', 48_000, '-p', PERIOD_FRAMES, '-C', 2, '-P', 4]
  // In synchronous mode a late client delays the cycle and loses no audio, whatever the machine's load.
  const server = startProgram(
    'jackd',
    '--no-realtime',
    '--sync',
    '--timeout',
    100,
    ...driverOptions
  )
  await runProgram('jack_wait', '--wait', '--timeout', 60)
  await waitForClients?.()
  startProgram('jack_simple_client', 'tone')

  function connectPorts(source: string, destination: string) {
    return vi.waitFor(() => runProgram('jack_connect', source, destination), WAIT_OPTIONS)
  }

  return {
    stop: server.stop,
    connectPorts,

    /** Plays a tone into `input`, and returns its gain at `output` in decibels. */
    async measureGain(input: string, output: string): Promise<number> {
      await connectPorts(TONE_PORT, input)
      await runProgram('jack_rec', '-f', 'recording.wav', '-d', 1, '-b', 32, output)
      await runProgram('jack_disconnect', TONE_PORT, input)
      const samples = readFirstChannel(join(home, 'recording.wav'))
      return 20 * Math.log10(measurePeak(samples.subarray(samples.length / 2)) / TONE_AMPLITUDE)
    },

    /** Returns a function that sends one message from a new MIDI port. */
    startFootController() {
      const { child } = startProgram(join(BUILD_DIRECTORY, 'test/foot-controller'))
      return (bytes: number[]) =>
        child.stdin.write(Uint8Array.of(bytes.length, ...bytes, 0, 0).subarray(0, 4))
    },
  }
}
