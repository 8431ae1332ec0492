import { filmingStarted, filmingStopped, selectFilmingStopReason, selectIsFilming } from '#app/store/media-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { createCameraAccess } from './camera-access.js'
import { createSessionVideos } from './session-videos.js'
import { VIDEO_BITS_PER_SECOND, startVideoCapture } from './video-capture.js'

export const FILMING_STOP_MESSAGES = {
  permission: 'Boothtape is not allowed to use the camera.',
  camera: 'The camera stopped working.',
  background: 'Filming stopped when Boothtape left the screen.',
  space: 'Filming stopped to leave space for the sound.'
}

/** Films each recording while the setting is on. It only listens to the recorder, so it can never cost audio. */
export function createFilming ({ camera, recorder, spaceEstimator, transcoder, mediaStore, library, settings, notices, store, clock }) {
  const cameraAccess = createCameraAccess({ camera, store })
  const sessionVideos = createSessionVideos({ transcoder, mediaStore, library })
  const unsubscribers = []
  let capture = null
  let previousCaptureFinished = null
  let videosAttached = Promise.resolve()

  const isEnabled = () => selectSettings(store.getState()).isFilmingEnabled

  // A failure leaves `pendingVideoPath` set, and the next launch tries again.
  function attachVideo (sessionId, fileClosed) {
    videosAttached = Promise.all([videosAttached, fileClosed]).then(() => sessionVideos.attachPendingVideo(sessionId)).catch(() => {})
  }

  function handleCaptureStop (reason) {
    store.dispatch(filmingStopped(reason))
    if (reason) notices.emit({ tone: 'info', message: `${FILMING_STOP_MESSAGES[reason]} The sound is still recording.` })
  }

  function handleRecorderEvent (event) {
    if (event.type === 'started' && isEnabled()) {
      store.dispatch(filmingStarted())
      capture = startVideoCapture({ sessionId: event.sessionId, previousCaptureFinished, camera, cameraAccess, mediaStore, library, clock, onStop: handleCaptureStop })
      previousCaptureFinished = capture.finished
      attachVideo(event.sessionId, capture.finished)
    } else if (event.type === 'audio') {
      capture?.handleAudio(event)
    } else if (event.type === 'ended') {
      capture?.stop(null)
      capture = null
      store.dispatch(filmingStopped(null))
    }
  }

  function handleCameraEvent (event) {
    if (event === 'error') cameraAccess.reportFailure()
    // The user may be back from granting the permission in the system's settings.
    if (event === 'foreground') cameraAccess.refresh().then(spaceEstimator.measureRemainingMs)
    else capture?.stop(event === 'background' ? 'background' : 'camera')
  }

  function getVideoBytesPerSecond () {
    const state = store.getState()
    const willFilm = isEnabled() && camera.hasPermission() && !selectFilmingStopReason(state)
    return selectIsFilming(state) || willFilm ? VIDEO_BITS_PER_SECOND / 8 : 0
  }

  async function activate () {
    unsubscribers.push(recorder.events.subscribe(handleRecorderEvent), camera.subscribe(handleCameraEvent))
    recorder.setExtraBytesPerSecond(getVideoBytesPerSecond)
    for (const session of Object.values(library.getSessionsById())) {
      if (session.pendingVideoPath) attachVideo(session.id)
    }
  }

  async function dispose () {
    for (const unsubscribe of unsubscribers.splice(0)) unsubscribe()
    capture?.stop(null)
    await videosAttached
    await cameraAccess.releaseAll()
  }

  async function setEnabled (isFilmingEnabled) {
    if (isFilmingEnabled && !camera.hasPermission()) await camera.requestPermission()
    await settings.update({ isFilmingEnabled })
    await spaceEstimator.measureRemainingMs()
  }

  /** The position cannot change during a recording, because that would end the video file. */
  async function setCameraPosition (cameraPosition) {
    if (selectIsFilming(store.getState())) return
    await settings.update({ cameraPosition })
    await cameraAccess.refresh()
  }

  return {
    activate,
    dispose,
    setEnabled,
    setCameraPosition,
    /** Opens the camera for a preview. Returns the function that releases it. */
    startPreview: () => cameraAccess.hold().release,
    retryCamera: cameraAccess.refresh,
    inspectSessionVideo: sessionVideos.inspectSessionVideo,
    adjustVideoSync: sessionVideos.adjustVideoSync,
    removeDamagedVideo: sessionVideos.removeDamagedVideo
  }
}
