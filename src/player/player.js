import { createEmitter } from '#app/common/emitter.js'
import { UserError } from '#app/common/errors.js'
import { clampNumber } from '#app/common/numbers.js'
import { createObservable } from '#app/common/observable.js'
import { convertFramesToMs } from '#app/audio/format.js'
import { getAssetCues } from '#app/editing/asset-timeline.js'
import { findAssetRecord } from '#app/library/assets.js'
import { observeStore } from '#app/store/observe-store.js'
import {
  currentTrackChanged, playbackStatusChanged, playerLoaded, playerUnloaded, selectPlayer, selectPlayerCues
} from '#app/store/player-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { watchOutput } from './output-watcher.js'
import { createPositionMapper } from './position-mapper.js'
import { createResumePositions } from './resume-positions.js'
import { findNextTrackMs, findPreviousTrackMs, findTrackIndex } from './track-navigation.js'
import { createTransport } from './transport.js'

const SAVE_INTERVAL_MS = 10000

/** The one controller behind the Player page, the mini player, previews, the lock screen and the car. */
export function createPlayer ({ store, storage, library, notices, assetAudio, audioOutput }) {
  const positionMs = createObservable(0)
  const seekEvents = createEmitter()
  const resumePositions = createResumePositions({ storage })
  const transport = createTransport({
    audioOutput,
    onStatus: status => store.dispatch(playbackStatusChanged(status)),
    onPosition: handleProgress,
    onEnded: handleEnded,
    onError: handleError
  })
  /** `{ openSource, startMs, endMs }` of the loaded Asset or preview. */
  let playable = null
  let assetBeforePreview = null
  let unsubscribers = []

  const getState = () => selectPlayer(store.getState())
  const getTracks = () => selectPlayerCues(store.getState()).tracks
  const findRecord = asset => findAssetRecord(library.getSession(asset.sessionId), asset)
  const reportError = error => notices.emit({ tone: 'error', message: error.message })

  function updateCurrentTrack () {
    const trackIndex = findTrackIndex(getTracks(), positionMs.get())
    if (trackIndex !== getState().trackIndex) store.dispatch(currentTrackChanged(trackIndex))
  }

  function setPosition (atMs) {
    positionMs.set(clampNumber(Math.ceil(atMs), 0, playable.endMs))
    updateCurrentTrack()
  }

  async function savePosition () {
    const { asset } = getState()
    if (asset) await resumePositions.set(asset, positionMs.get())
  }

  function handleProgress (atMs) {
    setPosition(atMs)
    const { asset } = getState()
    if (asset && Math.abs(atMs - resumePositions.get(asset)) >= SAVE_INTERVAL_MS) savePosition()
  }

  function handleEnded () {
    setPosition(playable.startMs)
    pause()
  }

  function handleError (error) {
    pause()
    reportError(error)
  }

  function assertNotRecording () {
    if (selectIsRecording(store.getState())) throw new UserError('Stop the recording first. Nothing plays while you record.', { code: 'recording' })
  }

  function loadPlayable ({ state, atMs, ...nextPlayable }) {
    savePosition()
    playable = nextPlayable
    store.dispatch(playerLoaded(state))
    setPosition(atMs)
    seekEvents.emit()
  }

  function loadAsset (asset, atMs = resumePositions.get(asset)) {
    // This throws for an Edit that joins a missing Session, before a selector can meet it.
    getAssetCues({ sessions: library.getSessionsById(), asset })
    const { durationMs } = findRecord(asset)
    const { sessionId, kind, id } = asset
    assetBeforePreview = null
    // Settings can remove a rendered file during a pause, so the source is opened for each start.
    loadPlayable({ state: { asset: { sessionId, kind, id }, durationMs }, atMs, openSource: () => assetAudio.openSource(asset), startMs: 0, endMs: durationMs })
  }

  const playFromPosition = () => transport.play({ ...playable, startMs: positionMs.get() })

  function playOrReplay () {
    if (positionMs.get() >= playable.endMs) setPosition(0)
    return playFromPosition()
  }

  /** Without `atMs`, it continues where the listener stopped. */
  async function playAsset (asset, { atMs } = {}) {
    assertNotRecording()
    savePosition()
    loadAsset(asset, atMs)
    await playOrReplay()
  }

  /** Changes between Original, Edit and Master at the same point of the music, playing or paused as before. */
  async function switchAsset (toAsset) {
    const { asset: fromAsset, isPlaying } = getState()
    const mapPositionMs = createPositionMapper({ sessions: library.getSessionsById(), fromAsset, toAsset })
    loadAsset(toAsset, mapPositionMs(positionMs.get()))
    if (isPlaying) await playFromPosition()
  }

  async function playPreview ({ key, source, atMs = 0, endMs = Infinity }) {
    assertNotRecording()
    const durationMs = convertFramesToMs(source.frameCount)
    assetBeforePreview ??= getState().asset
    loadPlayable({ state: { previewKey: key, durationMs }, atMs, openSource: () => source, startMs: atMs, endMs: Math.min(endMs, durationMs) })
    await playFromPosition()
  }

  async function resume () {
    assertNotRecording()
    if (playable && !getState().isPlaying) await playOrReplay()
  }

  async function pause () {
    await Promise.all([transport.pause(), savePosition()])
  }

  async function seekTo (atMs) {
    if (!playable) return
    setPosition(atMs)
    seekEvents.emit()
    await Promise.all([savePosition(), getState().isPlaying && playFromPosition()])
  }

  async function stop () {
    const paused = pause()
    playable = null
    assetBeforePreview = null
    store.dispatch(playerUnloaded())
    positionMs.set(0)
    await paused
  }

  /** The Asset that the preview displaced returns to the mini player, paused. */
  async function stopPreview (key) {
    if (getState().previewKey !== key) return
    const asset = assetBeforePreview
    const stopped = stop()
    if (asset && findRecord(asset)) loadAsset(asset)
    await stopped
  }

  function isAssetMissing () {
    const { asset } = getState()
    return asset !== null && !findRecord(asset)
  }

  async function activate () {
    await resumePositions.load()
    library.addDeleteHook({ release: session => getState().asset?.sessionId === session.id && stop() })
    unsubscribers = [
      observeStore(store, selectIsRecording, isRecording => isRecording && stop()),
      observeStore(store, isAssetMissing, isMissing => isMissing && stop()),
      observeStore(store, selectPlayerCues, updateCurrentTrack),
      watchOutput({ store, audioOutput, transport, pause, resume, restart: playFromPosition, onError: reportError })
    ]
  }

  async function dispose () {
    for (const unsubscribe of unsubscribers) unsubscribe()
    await stop()
  }

  return {
    activate,
    dispose,
    positionMs,
    /** Emits when the position jumps. */
    seekEvents,
    getResumePositionMs: resumePositions.get,
    playAsset,
    switchAsset,
    playPreview,
    pause,
    resume,
    togglePlayback: () => getState().isPlaying ? pause() : resume(),
    seekTo,
    skipBy: offsetMs => seekTo(positionMs.get() + offsetMs),
    seekToPreviousTrack: () => seekTo(findPreviousTrackMs(getTracks(), positionMs.get())),
    async seekToNextTrack () {
      const atMs = findNextTrackMs(getTracks(), positionMs.get())
      if (atMs !== undefined) await seekTo(atMs)
    },
    stop,
    stopPreview
  }
}
