// Runs in the page before the app. A test machine has no MIDI ports.
{
  const port = Object.assign(new EventTarget(), {
    id: 'port-1',
    name: 'Floor Board',
    state: 'connected',
    connection: 'closed',
    open: async () => changePort({ connection: 'open' }),
    close: async () => changePort({ connection: 'closed' }),
    setState: (state) => changePort({ state }),
    sendBytes: (bytes) =>
      port.dispatchEvent(new MIDIMessageEvent('midimessage', { data: Uint8Array.from(bytes) })),
  })
  const access = { inputs: new Map([[port.id, port]]) }

  function changePort(changes) {
    Object.assign(port, changes)
    access.onstatechange?.()
  }

  navigator.requestMIDIAccess = async () => access
  globalThis.webMidiPort = port
}
