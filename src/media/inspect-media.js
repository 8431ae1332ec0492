import { UserError } from '#app/common/errors.js'
import { TranscoderError } from './transcoder.js'
import { findUnfinalizedDataSize } from './unfinalized-wav.js'

// Demuxer names. `mov` covers MP4 and M4A; `wav` covers BWF and RF64.
const CONTAINERS = ['wav', 'aiff', 'flac', 'mp3', 'aac', 'ogg', 'mov']

// FFmpeg checks the whitelist before a demuxer reads anything, so a playlist never opens what it names.
const WHITELIST_ARGS = ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS.join(',')]

/**
 * Detects the format of a file by its content. Rejects with a UserError whose code is `unreadable-media`.
 *
 * @returns {Promise<MediaInfo>}
 *
 * @typedef {object} MediaInfo
 * @property {string} container One of CONTAINERS.
 * @property {number} durationMs Of the audio track if there is one. An estimate for MP3 and AAC, and 0 when unknown.
 * @property {number} sizeBytes
 * @property {Record<string, string>} tags By lower-case name, for example `title` and `artist`.
 * @property {{ index: number, codec: string, sampleRate: number, channelCount: number, isFloat: boolean }|null} audio
 * @property {{ index: number, codec: string, width: number, height: number, frameRate: number, bitrateKbps: number, endMs: number }|null} video
 *   The size is as displayed, after rotation. Cover art is not video.
 * @property {string[]} inputArgs The FFmpeg arguments that open this file and nothing else. Select the track with `-map 0:<index>`.
 */
export async function inspectMedia ({ transcoder, mediaStore, path }) {
  const sizeBytes = (await mediaStore.get(path))?.sizeBytes
  if (!sizeBytes) throw createUnreadableError('This file is empty. Download or copy it again, then try once more.')

  const absolutePath = mediaStore.getAbsolutePath(path)
  const { format, streams } = await probeFile({ transcoder, absolutePath })
  const container = format.format_name.split(',')[0]
  const audioStream = selectAudioStream(streams)
  const videoStream = container === 'mov' ? streams.find(isMovingPicture) : undefined

  const dataSizeBytes = container === 'wav' ? await findUnfinalizedDataSize({ mediaStore, path, sizeBytes }) : null
  const isUnfinalized = dataSizeBytes !== null
  const durationSeconds = isUnfinalized ? dataSizeBytes * 8 / audioStream?.bit_rate : (audioStream ?? videoStream)?.duration ?? format.duration

  return {
    container,
    durationMs: convertSecondsToMs(durationSeconds),
    sizeBytes,
    // Ogg keeps its tags on the stream.
    tags: Object.fromEntries(Object.entries({ ...audioStream?.tags, ...format.tags }).map(([name, value]) => [name.toLowerCase(), value])),
    audio: audioStream ? describeAudio(audioStream) : null,
    video: videoStream ? describeVideo(videoStream, format) : null,
    inputArgs: [...WHITELIST_ARGS, '-f', container, ...(isUnfinalized ? ['-ignore_length', '1'] : []), '-i', absolutePath]
  }
}

export function createDamagedFileError (cause) {
  return createUnreadableError('This file is damaged or incomplete. Download or copy it again, then try once more.', cause)
}

function createUnreadableError (message, cause) {
  return new UserError(message, { code: 'unreadable-media', cause })
}

async function probeFile ({ transcoder, absolutePath }) {
  try {
    return await transcoder.probe({ args: [...WHITELIST_ARGS, '-show_format', '-show_streams', '-i', absolutePath] })
  } catch (error) {
    if (!(error instanceof TranscoderError)) throw error
    const demuxerName = error.log.match(/\[(\w+)[^\]]* @ /)?.[1]
    if (CONTAINERS.includes(demuxerName)) throw createDamagedFileError(error)
    throw createUnreadableError('This file is damaged, or is not in a format Boothtape opens. Choose a WAV, AIFF, FLAC, MP3, AAC, ALAC, Ogg, MP4 or MOV file.', error)
  }
}

// An iPhone video can carry a spatial audio track, which FFmpeg cannot decode, beside its stereo track.
function selectAudioStream (streams) {
  const audioStreams = streams.filter(stream => stream.codec_type === 'audio')
  const decodableStreams = audioStreams.filter(stream => stream.codec_name)
  return decodableStreams.find(stream => stream.disposition.default) ?? decodableStreams[0] ?? audioStreams[0]
}

function isMovingPicture (stream) {
  return stream.codec_type === 'video' && !stream.disposition.attached_pic && stream.width > 0
}

function describeAudio (stream) {
  return {
    index: stream.index,
    codec: stream.codec_name ?? 'unknown',
    sampleRate: Number(stream.sample_rate),
    channelCount: stream.channels,
    isFloat: /^(flt|dbl)/.test(stream.sample_fmt)
  }
}

function describeVideo (stream, format) {
  const rotationDegrees = stream.side_data_list?.find(sideData => 'rotation' in sideData)?.rotation ?? 0
  const isSideways = Math.abs(rotationDegrees) % 180 === 90
  const displayWidth = Math.round(stream.width * (parseRatio(stream.sample_aspect_ratio) || 1))
  return {
    index: stream.index,
    codec: stream.codec_name ?? 'unknown',
    width: isSideways ? stream.height : displayWidth,
    height: isSideways ? displayWidth : stream.height,
    frameRate: parseRatio(stream.avg_frame_rate),
    bitrateKbps: Number(stream.bit_rate ?? format.bit_rate ?? 0) / 1000,
    endMs: convertSecondsToMs(stream.start_time - format.start_time) + convertSecondsToMs(stream.duration ?? format.duration)
  }
}

function parseRatio (ratio = '') {
  const [numerator, denominator] = ratio.split(/[/:]/).map(Number)
  return denominator ? numerator / denominator : 0
}

function convertSecondsToMs (seconds) {
  return Number.isFinite(Number(seconds)) ? seconds * 1000 : 0
}
