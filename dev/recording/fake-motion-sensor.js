import { createEmitter } from '#app/common/emitter.js'

const SAMPLE_INTERVAL_MS = 10
const REST_MS = 1000

/** A MotionSensor for a phone that lies face up. Each movement is delivered at once, between two periods of rest. */
export function createFakeMotionSensor () {
  const samples = createEmitter()
  const errors = createEmitter()
  let timeMs = 0

  /** `getAcceleration(seconds)` gives the sideways acceleration in g. */
  function move ({ durationMs, getAcceleration }) {
    for (let elapsedMs = -REST_MS; elapsedMs < durationMs + REST_MS; elapsedMs += SAMPLE_INTERVAL_MS) {
      const isMoving = elapsedMs >= 0 && elapsedMs < durationMs
      timeMs += SAMPLE_INTERVAL_MS
      samples.emit({ x: isMoving ? getAcceleration(elapsedMs / 1000) : 0, y: 0, z: -1, timeMs })
    }
  }

  function oscillate ({ frequencyHz, amplitudeG, durationMs }) {
    move({ durationMs, getAcceleration: seconds => amplitudeG * Math.sin(2 * Math.PI * frequencyHz * seconds) })
  }

  return {
    subscribe ({ onSample, onError }) {
      const unsubscribers = [samples.subscribe(onSample), errors.subscribe(onError)]
      return () => unsubscribers.forEach(unsubscribe => unsubscribe())
    },
    move,
    oscillate,
    shake: () => oscillate({ frequencyHz: 4, amplitudeG: 2, durationMs: 800 }),
    vibrateWithBass: () => oscillate({ frequencyHz: 45, amplitudeG: 1.5, durationMs: 5000 }),
    fail: () => errors.emit(new Error('the accelerometer is not available'))
  }
}
