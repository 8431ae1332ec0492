import { XMLParser } from 'fast-xml-parser'
import { UserError } from '#app/common/errors.js'
import { countOccurrences } from './count-occurrences.js'
import { parseTrackPath } from './track-name.js'
import { countFromEarliest } from './wall-clock.js'

// Tags and attributes. A history of 1,000 tracks with ten cue points each has about 32,000 and 90,000.
const MARKUP_LIMITS = [{ character: '<', maxCount: 50000 }, { character: '=', maxCount: 150000 }]

const toUpperCase = name => name.toUpperCase()

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  htmlEntities: true,
  transformTagName: toUpperCase,
  transformAttributeName: toUpperCase,
  isArray: name => name === 'ENTRY' || name === 'NODE'
})

export const isXml = text => /^\s*<(?:\?xml|NML\b)/i.test(text)

/** The cheap checks come first, because the parser needs seconds for megabytes on Hermes. */
function parseRootElement (text) {
  if (!/<NML\b/i.test(text)) throw new UserError('This XML file is not from Traktor. In rekordbox, export the playlist as a text file instead.')
  if (MARKUP_LIMITS.some(limit => countOccurrences({ text, ...limit }) === limit.maxCount)) {
    throw new UserError('This Traktor file holds too much for a tracklist. Export only the one set.')
  }
  try {
    return xmlParser.parse(text.trim(), true).NML ?? {}
  } catch (cause) {
    throw new UserError('This file is damaged or cut short. Export the history from Traktor again.', { cause })
  }
}

function listPlaylistEntries (parent) {
  return (parent?.NODE ?? []).flatMap(node => [...(node.PLAYLIST?.ENTRY ?? []), ...listPlaylistEntries(node.SUBNODES)])
}

/** STARTDATE is `year << 16 | month << 8 | day`, and STARTTIME counts seconds since midnight. */
function readStartMs ({ STARTDATE: date, STARTTIME: seconds } = {}) {
  const startMs = Date.UTC(date >> 16, ((date >> 8) & 0xff) - 1, date & 0xff) + Math.round(seconds * 1000)
  return Number.isFinite(startMs) ? startMs : null
}

export function parseTraktorHistory (text) {
  const root = parseRootElement(text)
  const getKey = ({ VOLUME = '', DIR = '', FILE = '' } = {}) => VOLUME + DIR + FILE
  const tracksByKey = new Map((root.COLLECTION?.ENTRY ?? []).map(track => [getKey(track.LOCATION), track]))
  // The other entries were heard only in the headphones.
  const plays = listPlaylistEntries(root.PLAYLISTS).filter(play => play.EXTENDEDDATA?.PLAYEDPUBLIC !== '0')
  const timesMs = countFromEarliest(plays.map(play => readStartMs(play.EXTENDEDDATA)))

  const entries = plays.map((play, index) => {
    const key = play.PRIMARYKEY?.KEY ?? ''
    const track = tracksByKey.get(key)
    return { atMs: timesMs[index], ...(track?.TITLE ? { artist: track.ARTIST ?? '', title: track.TITLE } : parseTrackPath(key)) }
  })
  const hasClockTimes = timesMs.some(atMs => atMs !== null)
  return { formatName: hasClockTimes ? 'Traktor history' : 'Traktor playlist', entries, skippedLines: [], hasClockTimes }
}
