import { getUserMessage } from '#app/common/errors.js'
import { selectFinishedSessions } from '#app/store/library-slice.js'
import { observeStore } from '#app/store/observe-store.js'
import { selectCurrentTrack, selectPlayer, selectPlayerCues, selectPlayerSession } from '#app/store/player-slice.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'
import { createBrowseList, hasSameBrowseList, parseItemId } from './browse-list.js'

/**
 * @typedef {object} NowPlayingInfo The system advances `positionMs` by itself while `isPlaying`.
 * @property {string} title
 * @property {string} artist
 * @property {string} album
 * @property {number} durationMs
 * @property {number} positionMs
 * @property {boolean} isPlaying
 * @property {boolean} hasTracks
 *
 * @typedef {{ type: 'play'|'pause'|'nextTrack'|'previousTrack' }|{ type: 'skip', offsetMs: number }
 *   |{ type: 'seek', atMs: number }|{ type: 'selectItem', itemId: string }} RemoteCommand
 *
 * @typedef {object} NowPlaying The lock screen, the notification and headset buttons.
 * @property {(info: NowPlayingInfo|null) => Promise<void>} setNowPlaying Null hides it.
 * @property {(listener: (command: RemoteCommand) => void) => () => void} subscribe
 *
 * @typedef {object} CarDisplay CarPlay or Android Auto. It keeps its content until a car connects.
 * @property {(browseList: import('./browse-list.js').BrowseList) => void} setBrowseList
 * @property {(info: NowPlayingInfo|null) => void} setNowPlaying
 * @property {(message: string) => void} showMessage
 * @property {(listener: (command: RemoteCommand) => void) => () => void} subscribe
 */

/** Connects the lock screen and the car to the player. */
export function createRemoteControls ({ store, library, notices, clock, player, nowPlaying, carDisplay }) {
  let unsubscribers = []

  function getNowPlayingInfo () {
    const state = store.getState()
    const session = selectPlayerSession(state)
    if (!session) return null
    const track = selectCurrentTrack(state)
    const { durationMs, isPlaying } = selectPlayer(state)
    return {
      title: track ? getTrackTitle(track) : session.title,
      artist: track?.artist ?? '',
      album: session.title,
      durationMs,
      positionMs: player.positionMs.get(),
      isPlaying,
      hasTracks: selectPlayerCues(state).tracks.some(({ atMs }) => atMs !== null)
    }
  }

  function publishNowPlaying () {
    const info = getNowPlayingInfo()
    carDisplay.setNowPlaying(info)
    // The sound does not depend on the notification, and the next change publishes it again.
    nowPlaying.setNowPlaying(info).catch(() => {})
  }

  function publishBrowseList (sessions) {
    carDisplay.setBrowseList(createBrowseList({ sessions, nowMs: clock.getTimeMs() }))
  }

  /** The Edit or Master that is loaded stays loaded when it has the chosen track. */
  async function playItem (itemId) {
    const { sessionId, trackId } = parseItemId(itemId)
    const { asset } = selectPlayer(store.getState())
    const findTrack = tracks => tracks?.find(({ id }) => id === trackId)
    const loadedTrack = findTrack(selectPlayerCues(store.getState()).tracks)
    if (asset?.sessionId === sessionId && (loadedTrack || !trackId)) return player.playAsset(asset, { atMs: loadedTrack?.atMs ?? undefined })

    const track = findTrack(library.getSession(sessionId)?.tracks)
    await player.playAsset(getOriginalAsset({ id: sessionId }), { atMs: track?.atMs ?? undefined })
  }

  const commandHandlers = {
    play: player.resume,
    pause: player.pause,
    nextTrack: player.seekToNextTrack,
    previousTrack: player.seekToPreviousTrack,
    skip: ({ offsetMs }) => player.skipBy(offsetMs),
    seek: ({ atMs }) => player.seekTo(atMs),
    selectItem: ({ itemId }) => playItem(itemId)
  }

  const createCommandListener = showMessage => command =>
    commandHandlers[command.type](command).catch(error => showMessage(getUserMessage(error)))

  return {
    activate () {
      publishBrowseList(selectFinishedSessions(store.getState()))
      unsubscribers = [
        nowPlaying.subscribe(createCommandListener(message => notices.emit({ tone: 'error', message }))),
        carDisplay.subscribe(createCommandListener(carDisplay.showMessage)),
        player.seekEvents.subscribe(publishNowPlaying),
        observeStore(store, selectPlayer, publishNowPlaying),
        observeStore(store, selectCurrentTrack, publishNowPlaying),
        observeStore(store, state => selectPlayerSession(state)?.title, publishNowPlaying),
        observeStore(store, selectFinishedSessions, (sessions, previousSessions) => {
          if (!hasSameBrowseList(sessions, previousSessions)) publishBrowseList(sessions)
        })
      ]
    },

    /** The next account, or a passenger, must not see this account's Sessions. */
    async dispose () {
      for (const unsubscribe of unsubscribers) unsubscribe()
      publishBrowseList([])
      carDisplay.setNowPlaying(null)
      await nowPlaying.setNowPlaying(null).catch(() => {})
    }
  }
}
