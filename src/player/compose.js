import { createPlayer } from './player.js'

export function composePlayer ({ store, storage, library, notices, assetAudio, audioOutput }) {
  return { player: createPlayer({ store, storage, library, notices, assetAudio, audioOutput }) }
}
