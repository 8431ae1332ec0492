import { createId } from '#app/common/create-id.js'
import { observeStore } from '#app/store/observe-store.js'
import { motionSensorFailed, selectIsRecording, selectRecordingSession } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { createShakeDetector } from './shake-detector.js'

const DOUBLE_TAP_MS = 350
// Hitting the screen hard can also jolt the phone.
const SHAKE_LOCKOUT_MS = 1000

const selectIsShakeWatched = state => selectIsRecording(state) && selectSettings(state).isShakeEnabled

/**
 * Turns taps and shakes into Marks. Touches that follow each other quickly form one gesture, which makes at most
 * one Mark, also when they land on the Mark button.
 *
 * `motionSensor.subscribe({ onSample, onError })` delivers `{ x, y, z, timeMs }` in g, gravity included, and
 * returns the function that unsubscribes.
 */
export function createMarker ({ store, clock, library, notices, haptics, motionSensor, recorder }) {
  let gesture = { lastEventMs: -Infinity }
  let lastMarkMs = -Infinity
  let unsubscribeFromSensor = null
  let unsubscribeFromStore = null

  async function changeMarks (changeDraft) {
    const { id: sessionId } = selectRecordingSession(store.getState())
    const saveChange = change => library.updateSession(sessionId, draft => change(draft.marks))
    // After a failed save the change is already in the store, so the second attempt only writes it.
    await saveChange(changeDraft).catch(() => saveChange(() => {})).catch(() => {
      notices.emit({ tone: 'error', message: 'That mark is not saved yet. It will be saved with the set.' })
    })
  }

  function addMark (method, id = createId()) {
    const atMs = recorder.progress.get().elapsedMs
    lastMarkMs = clock.getMonotonicMs()
    haptics.trigger('impactHeavy')
    return changeMarks(marks => { marks.push({ id, atMs, method, note: '' }) })
  }

  function extendGesture () {
    const monotonicMs = clock.getMonotonicMs()
    if (monotonicMs - gesture.lastEventMs > DOUBLE_TAP_MS) gesture = { touchCount: 0, markId: null }
    gesture.lastEventMs = monotonicMs
  }

  const isRecording = () => selectRecordingSession(store.getState())?.state === 'recording'

  async function pressMarkButton () {
    if (!isRecording()) return
    extendGesture()
    if (gesture.markId) return
    gesture.markId = createId()
    await addMark('tap', gesture.markId)
  }

  /** Call when a finger lands anywhere on the Recording page, the Mark button included. */
  async function touchScreen () {
    if (!isRecording()) return
    extendGesture()
    gesture.touchCount += 1
    if (gesture.touchCount !== 2 || !selectSettings(store.getState()).isDoubleTapEnabled) return

    const firstTapMarkId = gesture.markId
    gesture.markId ??= createId()
    if (!firstTapMarkId) return addMark('gesture', gesture.markId)
    await changeMarks(marks => { marks.find(mark => mark.id === firstTapMarkId).method = 'gesture' })
  }

  function watchShakes () {
    const detectShake = createShakeDetector()
    return motionSensor.subscribe({
      onSample (sample) {
        if (detectShake(sample) && isRecording() && clock.getMonotonicMs() - lastMarkMs > SHAKE_LOCKOUT_MS) addMark('gesture')
      },
      onError: () => store.dispatch(motionSensorFailed())
    })
  }

  function setShakeWatched (isWatched) {
    unsubscribeFromSensor?.()
    unsubscribeFromSensor = isWatched ? watchShakes() : null
  }

  return {
    pressMarkButton,
    touchScreen,
    async activate () {
      unsubscribeFromStore = observeStore(store, selectIsShakeWatched, setShakeWatched)
    },
    async dispose () {
      unsubscribeFromStore?.()
      setShakeWatched(false)
    }
  }
}
