/** Sends `body` as JSON to a local server and returns its JSON response. */
export async function requestJson (url, { body, method = body ? 'POST' : 'GET', headers } = {}) {
  const response = await fetch(url, { method, headers: { 'Content-Type': 'application/json', ...headers }, body: JSON.stringify(body) })
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`)
  return response.json()
}
