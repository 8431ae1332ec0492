const HOUR_MS = 3600e3
const DAY_MS = 24 * HOUR_MS

const DATE_PATTERN = /\b(?:\d{4}[./-] ?\d\d?[./-] ?\d\d?|\d\d?[./-] ?\d\d?[./-] ?\d{4}|\d\d?[/-]\d\d?[/-]\d\d|\d\d?\.\d\d?\.\d\d(?=,? +\d))(?!\d)/
const TIME_PATTERN = /(?:^|\D)(\d\d?)[:.](\d\d)(?:[:.](\d\d))?(?!\d)/
const MORNING_PATTERN = /(?:^|[^a-z])a\.? ?m\b|午前|上午|오전/i
const AFTERNOON_PATTERN = /(?:^|[^a-z])p\.? ?m\b|午後|下午|오후/i
const SUMMER_TIME_PATTERN = /\b(?:[A-Z]{1,2}DT|[CEW]EST|BST|MESZ)\b/i

export const containsDate = text => DATE_PATTERN.test(text)

/**
 * Reads `16.04.53 EEST` or `9:04:53 PM`, ignoring a date. Returns milliseconds since midnight, or null.
 * Summer time is converted to standard time, because the clocks change in the middle of a club night.
 */
export function parseTimeOfDay (cellText) {
  const text = cellText.replace(DATE_PATTERN, '')
  const match = TIME_PATTERN.exec(text)
  if (!match) return null
  const [writtenHours, minutes, seconds] = match.slice(1).map(field => Number(field ?? 0))
  if (writtenHours > 24 || minutes >= 60 || seconds >= 60) return null

  let hours = writtenHours
  if (MORNING_PATTERN.test(text)) hours = writtenHours % 12
  if (AFTERNOON_PATTERN.test(text)) hours = writtenHours % 12 + 12
  if (SUMMER_TIME_PATTERN.test(text)) hours -= 1
  return hours * HOUR_MS + (minutes * 60 + seconds) * 1000
}

/** Puts each time of day on the day that is nearest to the time before it, so that a set can pass midnight. */
function unwrapTimesOfDay (timesMs) {
  let previousMs = null
  return timesMs.map(timeMs => {
    if (timeMs === null) return null
    previousMs = timeMs + Math.round(((previousMs ?? timeMs) - timeMs) / DAY_MS) * DAY_MS
    return previousMs
  })
}

export function countFromEarliest (timesMs) {
  const earliestMs = timesMs.reduce((minimumMs, timeMs) => Math.min(minimumMs, timeMs ?? Infinity), Infinity)
  return timesMs.map(timeMs => timeMs === null ? null : timeMs - earliestMs)
}

/** Reads times of day as milliseconds since the earliest. Text without a time gives null. */
export function readClockTimes (timeTexts) {
  return countFromEarliest(unwrapTimesOfDay(timeTexts.map(parseTimeOfDay)))
}
