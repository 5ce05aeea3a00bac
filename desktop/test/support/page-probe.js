// Added to a copy of the web build, because Playwright cannot drive WebKitGTK. It answers a test's
// questions about the page through two files in the library. Input comes from xdotool.

const SELECTOR = '[role], button, a, input, [dir]'

let expectedClick
let lastQuery
let nextUrl

const QUERIES = {
  readText: () => document.body.innerText,

  listLabels: () =>
    Array.from(document.querySelectorAll('[aria-label]'), ({ ariaLabel }) => ariaLabel),

  /** Where to click the last visible element whose label or text matches `pattern`. */
  findElement(pattern) {
    const matches = [...document.querySelectorAll(SELECTOR)].filter((element) =>
      new RegExp(pattern).test(element.ariaLabel ?? element.textContent)
    )
    const element = matches.findLast(findExposedPoint)
    expectedClick = { element }
    return element && findExposedPoint(element)
  },

  getClickOutcome: () => expectedClick?.outcome,

  callBridge: async (name, request) => (await callBridge(name, request)).fields,

  fetchUrl: (url) =>
    fetch(url, { mode: 'no-cors' }).then(
      () => 'loaded',
      () => 'refused'
    ),

  // After the answer has been written.
  navigate: (url) => void (nextUrl = url),
}

function findExposedPoint(element) {
  if (element.closest('[aria-disabled=true], [aria-hidden=true]')) return undefined
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' })
  const { x, y, width, height } = element.getBoundingClientRect()
  const point = [Math.round(x + width / 2), Math.round(y + height / 2)]
  return element.contains(document.elementFromPoint(...point)) ? point : undefined
}

async function callBridge(name, request, text = '') {
  const json = new TextEncoder().encode(JSON.stringify(request))
  const body = Uint8Array.of(
    ...new Uint8Array(Uint32Array.of(json.length).buffer),
    ...json,
    ...new TextEncoder().encode(text)
  )
  const reply = await (await fetch(`/bridge/${name}`, { method: 'POST', body })).arrayBuffer()
  const jsonEnd = 4 + new DataView(reply).getUint32(0, true)
  const decodeText = (...range) => new TextDecoder().decode(reply.slice(...range))
  return { fields: JSON.parse(decodeText(4, jsonEnd)), text: decodeText(jsonEnd) }
}

async function answerQueries() {
  const { fields, text } = await callBridge('files.read', {
    path: 'probe/query',
    offset: 0,
    length: 1e6,
  })
  if (!fields.error && text !== lastQuery) {
    lastQuery = text
    const [answerName, name, ...queryArguments] = JSON.parse(text)
    const answer = JSON.stringify({ value: await QUERIES[name](...queryArguments) })
    await callBridge('files.append', { path: `probe/${answerName}` }, `${answer}\n`)
    if (nextUrl) location.assign(nextUrl)
    nextUrl = undefined
  }
  setTimeout(answerQueries, 50)
}

/** A banner can move the element just before the click, which must then press nothing else. */
function dropMissedClick(event) {
  if (!expectedClick) return
  expectedClick.isHit ??= expectedClick.element?.contains(event.target) ?? false
  if (event.type === 'pointerup') expectedClick.outcome = expectedClick.isHit ? 'hit' : 'missed'
  if (!expectedClick.isHit) event.stopImmediatePropagation()
}

for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
  addEventListener(type, dropMissedClick, { capture: true })
}
answerQueries()
