const MAX_LENGTH = 2000

// FFmpeg reads the text after a space as options, and any other scheme would make it write somewhere else.
const URL_PATTERN = /^rtmps?:\/\/(?:[^\s/@]+@)?([a-z0-9][\w.-]*|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[!-~]*)?$/
const KEY_PATTERN = /^[!-~]+$/

/** Trims pasted text, and lowercases the scheme and host, which a keyboard may capitalize. */
export function normalizeIngest ({ url, streamKey }) {
  return { url: url.trim().replace(/^[a-z]+:\/\/[^/@]*(?=\/|$)/i, origin => origin.toLowerCase()).replace(/\/+$/, ''), streamKey: streamKey.trim() }
}

/** A message for each invalid field of a normalized `{ url, streamKey }`. No message repeats the key. */
export function findIngestErrors ({ url, streamKey }) {
  const errors = {}
  if (url.length > MAX_LENGTH || !URL_PATTERN.test(url)) errors.url = 'Paste an address that starts with rtmp:// or rtmps://.'
  if (streamKey.length > MAX_LENGTH || !KEY_PATTERN.test(streamKey)) errors.streamKey = 'Paste the stream key, without spaces.'
  return errors
}

/** The only part of an ingest that may be shown: some platforms put the key into the address. */
export const getIngestHost = ({ url }) => URL_PATTERN.exec(url)[1]

export const getIngestAddress = ({ url, streamKey }) => `${url}/${streamKey}`
