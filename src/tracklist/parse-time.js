const UNIT_PATTERN = /^(?:(\d+) ?h(?:ours?|rs?)?)? ?(?:(\d+) ?(?:m|mins?|minutes?|'))? ?(?:(\d+) ?(?:s|secs?|seconds?|"))?$/
const COLON_PATTERN = /^(?:(\d+):)?(\d+):(\d\d?)(?:[.,](\d{1,3}))?$/
// Number pads have a point or a comma but no colon. Two digits are required, because "62.5" could be a fraction.
const KEYPAD_PATTERN = /^(?:(\d+)[.,; ])?(\d+)[.,; ](\d\d)$/

const convertToMs = (hours = 0, minutes = 0, seconds = 0) => ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000

/** Reads `1:02:03`, `62:03`, `62.03`, `1h 2m 3s` or whole minutes. Returns milliseconds, or null for anything else. */
export function parseTime (typedText) {
  const text = typedText.normalize('NFKC').trim().toLowerCase()
  if (text === '') return null
  if (/^\d+$/.test(text)) return convertToMs(0, text)

  const unitMatch = UNIT_PATTERN.exec(text)
  if (unitMatch) return convertToMs(...unitMatch.slice(1))

  const match = COLON_PATTERN.exec(text) ?? KEYPAD_PATTERN.exec(text)
  if (!match) return null
  const [, hours, minutes, seconds, fraction = ''] = match
  if (seconds >= 60 || (hours !== undefined && minutes >= 60)) return null
  return convertToMs(hours, minutes, seconds) + Number(fraction.padEnd(3, '0'))
}
