// At a lower rate, bass from 30 to 60 Hz would alias into the range of a shaking hand.
const SAMPLE_INTERVAL_MS = 10
const STANDARD_GRAVITY = 9.80665

/** The MotionSensor (src/recording/marker.js) on react-native-sensors. iOS reports g, and Android m/s². */
export function createMotionSensor ({ sensors: { accelerometer, setUpdateIntervalForType }, platform }) {
  const unitsPerG = platform === 'android' ? STANDARD_GRAVITY : 1

  return {
    subscribe ({ onSample, onError }) {
      setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS)
      const subscription = accelerometer.subscribe({
        next: ({ x, y, z, timestamp }) => onSample({ x: x / unitsPerG, y: y / unitsPerG, z: z / unitsPerG, timeMs: timestamp }),
        error: onError
      })
      return () => subscription.unsubscribe()
    }
  }
}
