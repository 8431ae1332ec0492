import { parseTime } from '../parse-time.js'
import { isUnidentifiedTitle, splitTrackName } from './track-name.js'
import { readClockTimes } from './wall-clock.js'

const MAX_LINE_LENGTH = 1000
// A pasted list can be the last part of a long set, so only a first time after noon is a time of day.
const NOON_MS = 12 * 3600e3

const TIME = String.raw`\d{1,3}(?:(?::\d\d?){1,2}(?:\.\d{1,3})?|(?:\.\d\d){1,2})`
// Text copied from a web page can carry zero-width spaces and direction marks.
const INVISIBLE_PREFIX_PATTERN = /^[\s\u200b\u200e\u200f]+/
const BULLET_PATTERN = /^[-–—•·*>]\s+/
const ROW_NUMBER_PATTERN = new RegExp(String.raw`^(?:#\d{1,4}[.):]?\s*|\d{1,4}[.)](?!\d)\s*|\d{1,4}\s+(?=[[(]?${TIME}[\])\s])|0\d\s+)(?:[-–—|]\s+)?`)
const BARE_NUMBER_PATTERN = /^(\d{1,4}):?\s+(?:[-–—|]\s+)?/
const OVERLAY_PATTERN = /^w\/\s*/i
// A second time is the end of a range such as "0:00 - 6:12".
const START_TIME_PATTERN = new RegExp(String.raw`^[[(]?(${TIME})(?:\s*[-–—]\s*${TIME}(?=[\])]|\s+\S))?(?:[\])]|(?=[\s;|–—-]|:\s|,\D))\s*(?:[-–—|;:,]\s*)?`)
const NUMBER_AFTER_TIME_PATTERN = /^\d{1,3}[.)]\s+/
const MERIDIEM_PATTERN = /^([ap]\.?m\.?)\s+(?:[-–—|]\s+)?/i
const MINUTES_PATTERN = /^\[(\d{1,3})\]\s*/
const UNKNOWN_TIME_PATTERN = /^[[(][\d:]*\?[\d?:]*[\])]\s*|^\?+(?::\?+)+\s*/
const END_TIME_PATTERN = new RegExp(String.raw`(?:\s[-–—|@])?\s[[(]?(${TIME})[\])]?$`)
const LABEL_PATTERN = /\s\[[^\]]*\]$/
const REVERSED_NAME_PATTERN = /^(.+)\sby\s(.+)$/i

/** Separates the row number, the `w/` marker and the start time from the name. */
function readLine (text) {
  let name = text
  function takePrefix (pattern) {
    const match = pattern.exec(name)
    if (match) name = name.slice(match[0].length)
    return match
  }

  takePrefix(INVISIBLE_PREFIX_PATTERN)
  takePrefix(BULLET_PATTERN)
  const isNumbered = Boolean(takePrefix(ROW_NUMBER_PATTERN))
  const hasEarlyOverlayMarker = takePrefix(OVERLAY_PATTERN)
  const minutes = takePrefix(MINUTES_PATTERN)
  const timeText = (minutes ?? takePrefix(START_TIME_PATTERN))?.[1]
  if (timeText && !isNumbered) takePrefix(NUMBER_AFTER_TIME_PATTERN)
  const hasUnknownTime = takePrefix(UNKNOWN_TIME_PATTERN)
  const isOverlay = Boolean(hasEarlyOverlayMarker ?? takePrefix(OVERLAY_PATTERN))
  // Only lists that count whole minutes end in a record label. Elsewhere the brackets can name a remix.
  if (minutes || hasUnknownTime) name = name.replace(LABEL_PATTERN, '')
  return { text, name, timeText, isNumbered, isOverlay, hasPrefix: Boolean(isNumbered || isOverlay || timeText || hasUnknownTime) }
}

const listNamedLines = lines => lines.filter(line => splitTrackName(line.name))

/** "808 State" starts with a number too, so bare numbers are row numbers only when they count up from 1. */
function removeBareRowNumbers (lines) {
  const numberedLines = listNamedLines(lines).filter(line => !line.isNumbered && BARE_NUMBER_PATTERN.test(line.name))
  const isSequence = numberedLines.length > 1 && numberedLines.length * 2 > listNamedLines(lines).length &&
    numberedLines.every((line, index) => Number(BARE_NUMBER_PATTERN.exec(line.name)[1]) === index + 1)
  if (!isSequence) return
  for (const line of numberedLines) Object.assign(line, { name: line.name.replace(BARE_NUMBER_PATTERN, ''), hasPrefix: true })
}

/** Times after the names can be track lengths, so they are start times only when every track has one and they ascend. */
function takeEndTimes (lines) {
  const namedLines = listNamedLines(lines)
  const matches = namedLines.map(line => line.timeText ? null : END_TIME_PATTERN.exec(line.name))
  const timesMs = matches.map(match => match && parseTime(match[1]))
  if (namedLines.length < 2 || !timesMs.every((atMs, index) => atMs !== null && (index === 0 || atMs > timesMs[index - 1]))) return
  namedLines.forEach((line, index) => Object.assign(line, { name: line.name.slice(0, matches[index].index), timeText: matches[index][1], hasPrefix: true }))
}

/** A name can start with "PM" too, so it belongs to the time only when every time has one. Returns whether they do. */
function takeMeridiems (lines) {
  const timedLines = lines.filter(line => line.timeText)
  const matches = timedLines.map(line => MERIDIEM_PATTERN.exec(line.name))
  if (timedLines.length < 2 || matches.includes(null)) return false
  timedLines.forEach((line, index) => Object.assign(line, { name: line.name.slice(matches[index][0].length), timeText: `${line.timeText} ${matches[index][1]}` }))
  return true
}

function readStartTimes (lines) {
  const hasMeridiems = takeMeridiems(lines)
  const timeTexts = lines.map(line => line.timeText ?? '')
  const offsetsMs = timeTexts.map(parseTime)
  const hasClockTimes = hasMeridiems || offsetsMs.find(atMs => atMs !== null) > NOON_MS
  return { timesMs: hasClockTimes ? readClockTimes(timeTexts) : offsetsMs, hasClockTimes }
}

function readName (line, { isReversedList }) {
  const name = splitTrackName(line.name)
  if (name) return name
  const reversedMatch = REVERSED_NAME_PATTERN.exec(line.name)
  if (reversedMatch && (isReversedList || (line.isNumbered && !line.timeText))) return { artist: reversedMatch[2], title: reversedMatch[1] }
  return line.name !== '' && (line.hasPrefix || isUnidentifiedTitle(line.name)) ? { artist: '', title: line.name } : null
}

/** One track per line, as people type them and as video descriptions show them. */
export function parseTypedList (text) {
  const texts = text.split('\n').map(line => line.trim()).filter(Boolean)
  const lines = texts.filter(line => line.length <= MAX_LINE_LENGTH).map(readLine)
  const skippedLines = texts.filter(line => line.length > MAX_LINE_LENGTH)
  removeBareRowNumbers(lines)
  takeEndTimes(lines)
  const { timesMs, hasClockTimes } = readStartTimes(lines)
  // One "by" can be part of a title.
  const reversedCount = lines.filter(line => !splitTrackName(line.name) && REVERSED_NAME_PATTERN.test(line.name)).length
  const isReversedList = reversedCount > 1 && reversedCount * 2 > lines.length

  const entries = []
  for (const [index, line] of lines.entries()) {
    const name = readName(line, { isReversedList })
    const atMs = timesMs[index]
    if (!name || (line.timeText && atMs === null)) skippedLines.push(line.text)
    else entries.push({ atMs: atMs ?? (line.isOverlay ? entries[entries.length - 1]?.atMs : null) ?? null, ...name })
  }
  return { formatName: 'Typed list', entries, skippedLines, hasClockTimes }
}
