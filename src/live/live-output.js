import { utf8ToBytes } from '@noble/hashes/utils.js'
import { TITLE_CARD_BITRATE_KBPS, TITLE_CARD_FRAME_RATE, createTitleCard } from '#app/media/title-card.js'
import { createH264Args } from '#app/media/transcoder.js'
import { splitIngestUrl } from './ingest.js'

const AUDIO_BITRATE_KBPS = 256
const NETWORK_TIMEOUT_MICROSECONDS = 10e6

/**
 * @typedef {object} LiveOutput
 * @property {({ title: string, subtitle: string }) => Promise<LiveEncoder>} open Prepares the picture for one recording.
 *
 * @typedef {object} LiveEncoder
 * @property {({ ingest, signal, onProgress }) => import('#app/media/transcoder.js').PcmStream} connect
 *   One connection to `ingest` (`{ url, streamKey }`). `finished` settles when it ends for any reason.
 * @property {() => Promise<void>} close
 */

/**
 * H.264 and 48 kHz stereo AAC over RTMP or RTMPS. The picture is the title card with a live waveform.
 * An RTMPS server must have a certificate for its host name that leads to one of `rootCertificates` (PEM strings).
 * @returns {LiveOutput}
 */
export function createLiveOutput ({ transcoder, titleRenderer, mediaStore, temporaryFiles, rootCertificates }) {
  // FFmpeg logs its output address, so the stream key and the path, which can hold a secret too, are passed as options.
  function createDestinationArgs ({ ingest, caFilePath }) {
    const { serverUrl, applicationName } = splitIngestUrl(ingest.url)
    const tlsArgs = serverUrl.startsWith('rtmps:') ? ['-tls_verify', '1', '-ca_file', mediaStore.getAbsolutePath(caFilePath)] : []
    return [...tlsArgs, '-rtmp_app', applicationName, '-rtmp_playpath', ingest.streamKey, serverUrl]
  }

  function createArgs ({ card, ingest, caFilePath }) {
    return [
      ...card.inputArgs, '-filter_complex', card.filterGraph, '-map', '[card]', '-map', '0:a',
      ...createH264Args({ h264Encoder: transcoder.h264Encoder, bitrateKbps: TITLE_CARD_BITRATE_KBPS, frameRate: TITLE_CARD_FRAME_RATE }),
      '-c:a', 'aac', '-b:a', `${AUDIO_BITRATE_KBPS}k`,
      '-rw_timeout', String(NETWORK_TIMEOUT_MICROSECONDS), '-flvflags', 'no_duration_filesize', '-f', 'flv', ...createDestinationArgs({ ingest, caFilePath })
    ]
  }

  async function open ({ title, subtitle }) {
    const directory = await temporaryFiles.createDirectory()
    const close = () => mediaStore.remove(directory)
    try {
      const card = await createTitleCard({ titleRenderer, mediaStore, directory, title, subtitle })
      const caFilePath = `${directory}/root-certificates.pem`
      await mediaStore.write(caFilePath, 0, utf8ToBytes(rootCertificates.join('\n')))
      return { close, connect: ({ ingest, signal, onProgress }) => transcoder.startStream({ args: createArgs({ card, ingest, caFilePath }), signal, onProgress }) }
    } catch (error) {
      await close()
      throw error
    }
  }

  return { open }
}
