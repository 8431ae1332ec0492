import { BIT_DEPTH, CHANNEL_COUNT, SAMPLE_RATE } from '#app/audio/format.js'
import { getParentDirectory } from '#app/files/media-store.js'

export const AUDIO_FILE_NAME = 'original.wav'
export const MAX_TITLE_LENGTH = 120

const LIST_FIELDS = ['marks', 'tracks', 'edits', 'masters', 'clips', 'publishJobs', 'liveStreams']

/** A Session with everything that belongs to it. `fields` needs id, title, createdAt, source, state and audioPath. */
export function createSessionRecord (fields) {
  return {
    frameCount: 0,
    durationMs: 0,
    sizeBytes: 0,
    sampleRate: SAMPLE_RATE,
    bitDepth: BIT_DEPTH,
    channels: CHANNEL_COUNT,
    deviceName: '',
    mixerModelId: null,
    videoPath: null,
    videoOffsetMs: 0,
    integratedLufs: null,
    waveform: null,
    ...Object.fromEntries(LIST_FIELDS.map(field => [field, []])),
    ...fields
  }
}

export function isSessionRecord (record) {
  return ['id', 'title', 'state', 'audioPath'].every(field => typeof record?.[field] === 'string') &&
    ['createdAt', 'durationMs'].every(field => Number.isFinite(record[field])) &&
    LIST_FIELDS.every(field => Array.isArray(record[field]))
}

/** The directory that holds every file of the Session. */
export function getSessionDirectory (session) {
  return getParentDirectory(session.audioPath)
}
