import { createPlayer } from './player.js'
import { createRemoteControls } from './remote-controls.js'

export function composePlayer ({ store, storage, library, notices, clock, assetAudio, audioOutput, nowPlaying, carDisplay }) {
  const player = createPlayer({ store, storage, library, notices, assetAudio, audioOutput })
  return { player, remoteControls: createRemoteControls({ store, library, notices, clock, player, nowPlaying, carDisplay }) }
}
