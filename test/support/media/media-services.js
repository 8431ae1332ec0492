import fs from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { composeLibrary } from '#app/library/compose.js'
import { composeMastering } from '#app/mastering/compose.js'
import { createExporter } from '#app/media/exporter.js'
import { createImporter } from '#app/media/importer.js'
import { launchDiskCore } from '#dev/fakes/node-core.js'
import { createBoxTitleRenderer } from '#dev/media/box-title-renderer.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'
import { createMediaTestDevices, createRecordingShareSheet } from '#test/support/devices/media.js'
import { addEditingServices } from '#test/support/editing/editing-services.js'
import { runFfmpeg } from '#test/support/ffmpeg.js'
import { launchMemoryCore } from '#test/support/memory-core.js'
import { createTemporaryDirectory } from '#test/support/temporary-directory.js'

/** `core` with the importer, the exporter and the controllers that they use. `messages` lists the notices. */
export function addMediaServices (core, devices) {
  const services = { ...addEditingServices(core), canCreateSessions: () => true, ...devices, messages: [] }
  Object.assign(services, composeMastering(services))
  Object.assign(services, composeLibrary(services))
  services.notices.subscribe(({ message }) => services.messages.push(message))
  return { ...services, importer: createImporter(services), exporter: createExporter(services) }
}

/** The media services in memory, with no FFmpeg. */
export async function launchMemoryMedia () {
  const core = await launchMemoryCore()
  return addMediaServices(core, createMediaTestDevices({ ...core, platform: 'ios' }))
}

export function createSystemDevices ({ mediaStore }) {
  const transcoder = createSystemTranscoder()
  return { transcoder, titleRenderer: createBoxTitleRenderer({ transcoder, mediaStore }), shareSheet: createRecordingShareSheet({ platform: 'ios' }) }
}

export const describeFile = filePath => ({ uri: pathToFileURL(filePath).href, name: path.basename(filePath), sizeBytes: fs.statSync(filePath).size })

/** The media services on a temporary directory and the system's FFmpeg, with helpers for the user's files. */
export async function launchMedia (testContext, overrides = {}) {
  const directory = createTemporaryDirectory(testContext)
  const storeDirectory = path.join(directory, 'phone')
  const core = await launchDiskCore({ directory: storeDirectory })
  const services = addMediaServices(core, { ...createSystemDevices(core), ...overrides })
  const getUserPath = name => path.join(directory, name)

  return {
    ...services,
    getUserPath,
    importPath: filePath => services.importer.importFile(describeFile(filePath)),
    getAudioPath: session => core.mediaStore.getAbsolutePath(session.audioPath),

    /** Writes a user's file with ffmpeg. `args` are everything but the output. */
    async createFile (name, args) {
      await runFfmpeg([...args, getUserPath(name)])
      return getUserPath(name)
    },

    /** Resolves to the absolute path of the export. */
    async exportToFile (asset, format) {
      await services.exporter.exportAsset({ asset, format, outputPath: 'export' })
      return core.mediaStore.getAbsolutePath('export')
    },

    listStoredFiles: () => fs.readdirSync(storeDirectory, { recursive: true, withFileTypes: true }).filter(entry => entry.isFile()).map(entry => entry.name)
  }
}

/** Input arguments for a signal given as one ffmpeg expression per channel. */
export function createSignalInput (expressions, { sampleRate = 48000, durationSeconds = 1 } = {}) {
  return ['-f', 'lavfi', '-i', `aevalsrc='${expressions.join('|')}':s=${sampleRate}:d=${durationSeconds}`]
}

export const createSine = (frequencyHz, amplitude = 0.5) => `${amplitude}*sin(2*PI*${frequencyHz}*t)`

/** Each channel of a file as Float32Array, decoded by ffmpeg at 48 kHz with no mixing and no clipping. */
export async function decodeChannels (filePath, channelCount = 2) {
  const { stdout } = await runFfmpeg(['-i', filePath, '-vn', '-af', 'aresample=osr=48000:osf=flt', '-f', 'f32le', '-'])
  const samples = new Float32Array(new Uint8Array(stdout).buffer)
  return Array.from({ length: channelCount }, (_, channel) => samples.filter((sample, index) => index % channelCount === channel))
}

export const findPeak = samples => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)

export const findMaxDifference = (actual, expected, gain = 1) => findPeak(expected.map((sample, index) => sample * gain - actual[index]))
