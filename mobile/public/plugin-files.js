// A service worker script. It serves the files of added Web Audio Modules from Cache Storage on the
// app's own origin, so they load offline and the Content Security Policy names no other source.

const PLUGIN_FILES_URL = `${self.location.origin}/plugin-files/`

self.addEventListener('fetch', (event) => {
  const { url, mode } = event.request
  // A link must not be able to open an archive's page with the app's privileges.
  if (url.startsWith(PLUGIN_FILES_URL) && mode !== 'navigate')
    event.respondWith(readPluginFile(url))
})

// A page has no controller on the first visit, and after a forced reload.
self.addEventListener('message', (event) => {
  if (event.data === 'claim') event.waitUntil(self.clients.claim())
})

/** Ignores doubled slashes, as the web servers do for which modules are written. */
async function readPluginFile(url) {
  const path = new URL(url).pathname.replace(/\/+/g, '/')
  return (await self.caches.match(path)) ?? new Response(null, { status: 404 })
}
