import axios from 'axios'

/** Resolves for every status, so that tests can assert on refusals. */
export function createHttpClient(baseURL: string, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {}
  return axios.create({ baseURL, headers, proxy: false, maxRedirects: 0, validateStatus: null })
}

export function createForm(fileField: string, content: Uint8Array | Blob, textFields = {}) {
  const form = new FormData()
  for (const [name, value] of Object.entries(textFields)) form.append(name, String(value))
  form.append(fileField, content instanceof Blob ? content : new Blob([content]), 'upload')
  return form
}
