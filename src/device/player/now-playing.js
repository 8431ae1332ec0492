import pLimit from 'p-limit'
import { createEmitter } from '#app/common/emitter.js'

// The library's values are seconds.
const COMMAND_FACTORIES = {
  playbackNotificationPlay: () => ({ type: 'play' }),
  playbackNotificationPause: () => ({ type: 'pause' }),
  playbackNotificationStop: () => ({ type: 'pause' }),
  playbackNotificationNextTrack: () => ({ type: 'nextTrack' }),
  playbackNotificationPreviousTrack: () => ({ type: 'previousTrack' }),
  playbackNotificationSkipForward: ({ value }) => ({ type: 'skip', offsetMs: value * 1000 }),
  playbackNotificationSkipBackward: ({ value }) => ({ type: 'skip', offsetMs: -value * 1000 }),
  playbackNotificationSeekTo: ({ value }) => ({ type: 'seek', atMs: value * 1000 })
}

/** The phone's NowPlaying (src/player/remote-controls.js), on react-native-audio-api's PlaybackNotificationManager. */
export function createNowPlaying ({ notificationManager }) {
  const commands = createEmitter()
  const runSerially = pLimit(1)
  let latestInfo = null
  /** The `hasTracks` that the controls were last set for. Android starts with no control, also after each `hide`. */
  let configuredHasTracks = null

  for (const [eventName, createCommand] of Object.entries(COMMAND_FACTORIES)) {
    notificationManager.addEventListener(eventName, event => commands.emit(createCommand(event)))
  }

  /** iOS has room for one pair of buttons, and hides Next and Previous when the skip commands are enabled. */
  async function configureControls (hasTracks) {
    const controls = { play: true, pause: true, seekTo: true, nextTrack: hasTracks, previousTrack: hasTracks, skipForward: !hasTracks, skipBackward: !hasTracks }
    for (const [name, isEnabled] of Object.entries(controls)) await notificationManager.enableControl(name, isEnabled)
    configuredHasTracks = hasTracks
  }

  async function publishInfo (info) {
    // Android drops notification updates that come too fast, and the dropped one could be the last.
    if (info !== latestInfo) return
    if (!info) {
      configuredHasTracks = null
      return notificationManager.hide()
    }
    if (info.hasTracks !== configuredHasTracks) await configureControls(info.hasTracks)
    await notificationManager.show({
      title: info.title,
      artist: info.artist,
      album: info.album,
      duration: info.durationMs / 1000,
      elapsedTime: info.positionMs / 1000,
      // iOS advances the time at `speed`, whatever the `state`.
      state: info.isPlaying ? 'playing' : 'paused',
      speed: info.isPlaying ? 1 : 0
    })
  }

  return {
    subscribe: commands.subscribe,
    setNowPlaying (info) {
      latestInfo = info
      return runSerially(publishInfo, info)
    }
  }
}
