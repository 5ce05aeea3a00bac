// Runs in the page before the app. It stands where the hardware would: it records what leaves the
// engine, and can unplug a device, patch a loopback cable or cause underruns.
;(() => {
  const NativeWorkletNode = window.AudioWorkletNode
  const { mediaDevices } = navigator
  if (!NativeWorkletNode || !mediaDevices) return

  const enumerateNativeDevices = mediaDevices.enumerateDevices.bind(mediaDevices)
  const getNativeUserMedia = mediaDevices.getUserMedia.bind(mediaDevices)
  const openedTracks = []
  const unpluggedLabels = new Set()
  let engineNode
  let isUnderrunning = false
  let underrunCount = 0

  window.AudioWorkletNode = class extends NativeWorkletNode {
    constructor(context, processorName, options) {
      super(context, processorName, options)
      if (processorName !== 'tonekiln-engine') return
      engineNode = this
      underrunCount = 0
    }
  }

  mediaDevices.enumerateDevices = async () =>
    (await enumerateNativeDevices()).filter(({ label }) => !unpluggedLabels.has(label))

  mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getNativeUserMedia(constraints)
    openedTracks.push(...stream.getTracks())
    return stream
  }

  // A busy test machine underruns for real, and the app's banner would then move the layout.
  Object.defineProperty(AudioContext.prototype, 'playbackStats', {
    get: () => ({ underrunEvents: isUnderrunning ? ++underrunCount : underrunCount }),
  })

  const listLiveTracks = () => openedTracks.filter(({ readyState }) => readyState === 'live')

  window.audioHarness = {
    isEngineRunning: () => engineNode?.context.state === 'running',

    listOpenInputs: () =>
      listLiveTracks().map((track) => ({ label: track.label, ...track.getSettings() })),

    recordOutput: (seconds) =>
      Promise.race([recordNode(engineNode, seconds), waitUntilClosed(engineNode.context)]),

    suspendEngine: () => engineNode.context.suspend(),

    unplugInput() {
      for (const track of listLiveTracks()) {
        unpluggedLabels.add(track.label)
        track.stop()
        track.dispatchEvent(new Event('ended'))
      }
      mediaDevices.dispatchEvent(new Event('devicechange'))
    },

    replugInput() {
      unpluggedLabels.clear()
      mediaDevices.dispatchEvent(new Event('devicechange'))
    },

    /** Replaces the microphone with the engine's own output. */
    connectLoopback(delaySeconds) {
      for (const track of listLiveTracks()) track.enabled = false
      const delay = new DelayNode(engineNode.context, { delayTime: delaySeconds })
      engineNode.connect(delay).connect(engineNode)
    },

    setUnderrunning(value) {
      isUnderrunning = value
    },
  }

  const recorderUrl = URL.createObjectURL(
    new Blob([`(${registerRecorder})()`], { type: 'text/javascript' })
  )

  async function recordNode(source, seconds) {
    const { context } = source
    await context.audioWorklet.addModule(recorderUrl)
    if (context.state === 'closed') return undefined
    const recorder = new NativeWorkletNode(context, 'recorder', {
      numberOfOutputs: 0,
      processorOptions: { frameCount: Math.round(seconds * context.sampleRate) },
    })
    source.connect(recorder)
    const { data } = await new Promise((resolve) => (recorder.port.onmessage = resolve))
    source.disconnect(recorder)
    return { samples: data[0], channels: data, sampleRate: context.sampleRate }
  }

  function waitUntilClosed(context) {
    return new Promise((resolve) => {
      const resolveIfClosed = () => context.state === 'closed' && resolve()
      context.addEventListener('statechange', resolveIfClosed)
      resolveIfClosed()
    })
  }

  /** Runs in the worklet's scope, so that a busy main thread cannot drop frames. */
  function registerRecorder() {
    class Recorder extends AudioWorkletProcessor {
      position = 0

      constructor({ processorOptions }) {
        super()
        this.frameCount = processorOptions.frameCount
      }

      process([input]) {
        if (input.length < 2) return true
        this.channels ??= input.map(() => new Float32Array(this.frameCount))
        this.channels.forEach((samples, channel) => {
          samples.set(input[channel].subarray(0, this.frameCount - this.position), this.position)
        })
        this.position += input[0].length
        if (this.position < this.frameCount) return true
        this.port.postMessage(this.channels)
        this.process = () => false
        return false
      }
    }
    registerProcessor('recorder', Recorder)
  }
})()
