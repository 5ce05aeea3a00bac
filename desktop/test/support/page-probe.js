// Added to a copy of the web build, because Playwright cannot drive WebKitGTK. It answers a test's
// questions about the page through two files in the library. Input comes from xdotool.

const SELECTOR = '[role], button, a, input, [dir]'

let lastQuery
let nextUrl

const QUERIES = {
  readText: () => document.body.innerText,

  /** The centre of the last visible element whose label or text matches `pattern`. */
  findElement(pattern) {
    const matches = [...document.querySelectorAll(SELECTOR)].filter((element) =>
      new RegExp(pattern).test(element.ariaLabel ?? element.textContent)
    )
    return matches.reverse().map(findExposedCenter).find(Boolean)
  },

  callBridge: async (name, request) => (await callBridge(name, request)).fields,

  fetchUrl: (url) =>
    fetch(url, { mode: 'no-cors' }).then(
      () => 'loaded',
      () => 'refused'
    ),

  // After the answer has been written.
  navigate: (url) => void (nextUrl = url),
}

function findExposedCenter(element) {
  if (element.closest('[aria-disabled=true], [aria-hidden=true]')) return undefined
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' })
  const { x, y, width, height } = element.getBoundingClientRect()
  const center = [Math.round(x + width / 2), Math.round(y + height / 2)]
  return element.contains(document.elementFromPoint(...center)) ? center : undefined
}

async function callBridge(name, request, text = '') {
  const json = new TextEncoder().encode(JSON.stringify(request))
  const body = await new Blob([Uint32Array.of(json.length), json, text]).arrayBuffer()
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

answerQueries()
