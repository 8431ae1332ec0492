const MAX_LENGTH = 2000

// FFmpeg reads the text after a space as options, and any other scheme would make it write somewhere else.
const URL_PATTERN = /^rtmps?:\/\/(?:[^\s/@]+@)?([a-z0-9][\w.-]*|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[!-~]*)?$/
// For a password FFmpeg connects a second time, and that connection no longer has the TLS options.
const RTMPS_CREDENTIALS_PATTERN = /^rtmps:\/\/[^/]*@/
const KEY_PATTERN = /^[!-~]+$/

/** Trims pasted text, and lowercases the scheme and host, which a keyboard may capitalize. */
export function normalizeIngest ({ url, streamKey }) {
  return { url: url.trim().replace(/^[a-z]+:\/\/[^/@]*(?=\/|$)/i, origin => origin.toLowerCase()).replace(/\/+$/, ''), streamKey: streamKey.trim() }
}

/** A message for each invalid field of a normalized `{ url, streamKey }`. No message repeats the key. */
export function findIngestErrors ({ url, streamKey }) {
  const errors = {}
  if (url.length > MAX_LENGTH || !URL_PATTERN.test(url)) errors.url = 'Paste an address that starts with rtmp:// or rtmps://.'
  else if (RTMPS_CREDENTIALS_PATTERN.test(url)) errors.url = 'Paste an address without a user name and password.'
  if (streamKey.length > MAX_LENGTH || !KEY_PATTERN.test(streamKey)) errors.streamKey = 'Paste the stream key, without spaces.'
  return errors
}

/** The only part of an ingest that may be shown: some platforms put the key into the address. */
export const getIngestHost = ({ url }) => URL_PATTERN.exec(url)[1]

/** `rtmps://host:443/live/main` gives `{ serverUrl: 'rtmps://host:443/', applicationName: 'live/main' }`. */
export function splitIngestUrl (url) {
  const [scheme, , authority, ...pathSegments] = url.split('/')
  return { serverUrl: `${scheme}//${authority}/`, applicationName: pathSegments.join('/') }
}
