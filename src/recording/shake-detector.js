const GRAVITY_TIME_CONSTANT_MS = 400
const SMOOTHING_TIME_CONSTANT_MS = 30
const SWING_THRESHOLD_G = 0.8
const MIN_SWING_INTERVAL_MS = 60
const MAX_SWING_INTERVAL_MS = 400
const SWINGS_PER_SHAKE = 4

/**
 * Returns a function that takes `{ x, y, z, timeMs }` in g and is true once per shake.
 *
 * A shake is four strong swings in alternating directions at the pace of a hand (1.25 to 8 Hz). Bass through the
 * booth is faster, so the low-pass filter removes it; a knock on the table has too few swings.
 */
export function createShakeDetector () {
  let previousTimeMs = null
  let gravity = null
  let motion = [0, 0, 0]
  let lastSwing = { timeMs: -Infinity, motion }
  let swingCount = 0

  return function detectShake ({ x, y, z, timeMs }) {
    const acceleration = [x, y, z]
    const elapsedMs = timeMs - (previousTimeMs ?? timeMs)
    previousTimeMs = timeMs
    gravity = applyLowPass(gravity ?? acceleration, acceleration, elapsedMs, GRAVITY_TIME_CONSTANT_MS)
    motion = applyLowPass(motion, acceleration.map((value, axis) => value - gravity[axis]), elapsedMs, SMOOTHING_TIME_CONSTANT_MS)
    if (Math.hypot(...motion) < SWING_THRESHOLD_G) return false

    const intervalMs = timeMs - lastSwing.timeMs
    const isReversal = motion.reduce((sum, value, axis) => sum + value * lastSwing.motion[axis], 0) < 0
    if (intervalMs > MAX_SWING_INTERVAL_MS) swingCount = 1
    else if (isReversal && intervalMs >= MIN_SWING_INTERVAL_MS) swingCount += 1
    else return false

    lastSwing = { timeMs, motion }
    return swingCount === SWINGS_PER_SHAKE
  }
}

function applyLowPass (previous, input, elapsedMs, timeConstantMs) {
  const weight = 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs)
  return previous.map((value, axis) => value + weight * (input[axis] - value))
}
