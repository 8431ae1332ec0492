import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { FULL_SCALE, packFrames } from '#app/audio/pcm.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { createAssetAudio } from '#app/library/asset-audio.js'
import { composePlayer } from '#app/player/compose.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { createPlayerTestDevices } from '#test/support/devices/player.js'
import { addEditingServices } from '#test/support/editing/editing-services.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

export const TRACKS = [
  { id: 'first', atMs: 0, artist: 'Sample Artist', title: 'Low Orbit' },
  { id: 'second', atMs: 6000, artist: 'Second Artist', title: 'Night Bus' },
  { id: 'third', atMs: 12000, artist: 'Third Artist', title: 'Glasshouse' }
]

/** An AudioSource whose samples hold their own frame index, so that a test can tell which frames were played. */
export function createCounterSource ({ durationMs }) {
  async function readFrames (startFrame, frameCount) {
    const left = new Float32Array(frameCount)
    for (let index = 0; index < frameCount; index++) left[index] = (startFrame + index) / FULL_SCALE
    return packFrames(left, left)
  }
  return { frameCount: convertMsToFrames(durationMs), readFrames }
}

export const listPlayedFrames = ({ left }) => Array.from(left, sample => sample * FULL_SCALE)

const counterBytes = await createCounterSource({ durationMs: 20000 }).readFrames(0, convertMsToFrames(20000))

/** The player on `core` and fake devices. */
export async function startPlayer (core) {
  const services = { ...addEditingServices(core), ...createPlayerTestDevices() }
  const assetAudio = createAssetAudio({ ...services, mastering: {} })
  const { player, remoteControls } = composePlayer({ ...services, assetAudio })
  await player.activate()
  remoteControls.activate()
  const messages = []
  core.notices.subscribe(({ message }) => messages.push(message))

  return {
    ...services,
    assetAudio,
    player,
    remoteControls,
    messages,
    getState: () => selectPlayer(core.store.getState()),
    /** Plays one buffer, and resolves to the time in the counter audio at which it started. */
    readPlayedPositionMs: async () => convertFramesToMs((await services.audioOutput.advance(100)).left[0] * FULL_SCALE)
  }
}

/** Adds a Session of 20 s of counter audio with `TRACKS`. */
export async function addCounterSession ({ library, mediaStore }, fields) {
  const { id, audioPath } = library.allocateSession()
  const writer = createWavWriter({ mediaStore, path: audioPath })
  await writer.append(counterBytes)
  const { frameCount } = await writer.finish()
  return library.addSession({
    id, audioPath, frameCount, durationMs: 20000, title: 'Radio show', createdAt: 0, source: 'recorded', state: 'saved', tracks: TRACKS, ...fields
  })
}

/** `startPlayer` in memory, with one counter `session` and its original `asset`. */
export async function launchPlayer (fields) {
  const services = await startPlayer(await launchMemoryCore())
  const session = await addCounterSession(services, fields)
  return { ...services, session, asset: getOriginalAsset(session) }
}
