// File systems allow 255 bytes. The rest is left for the extension and for a receiver's " (2)".
const MAX_STEM_BYTES = 180
const FALLBACK_STEM = 'DJ set'
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i

/** One line of text: control characters, direction overrides and unpaired surrogates become spaces. */
export function convertToSingleLine (text) {
  return text.replace(/[\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim()
}

/** A file name that is valid on iOS, Android, Windows and FAT. Letters of every script and emoji are kept. */
export function createFileName ({ title, extension }) {
  const permittedText = convertToSingleLine(title.replace(/[/\\|:]/g, '-').replace(/["<>*?%#]/g, ' '))
  const stem = truncateToBytes(permittedText.replace(/^[-. ]+/, ''), MAX_STEM_BYTES).replace(/[. ]+$/, '') || FALLBACK_STEM
  return `${WINDOWS_DEVICE_NAME.test(stem) ? '_' : ''}${stem}.${extension}`
}

function truncateToBytes (text, maxBytes) {
  const encoder = new TextEncoder()
  let result = ''
  for (const character of text) {
    if (encoder.encode(result + character).length > maxBytes) break
    result += character
  }
  return result
}
