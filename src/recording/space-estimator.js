import { BYTES_PER_SECOND } from '#app/audio/format.js'
import { RESERVED_BYTES } from '#app/files/free-space.js'
import { selectRemainingMs, spaceMeasured } from '#app/store/recording-slice.js'

const LOW_SPACE_MS = 30 * 60_000

export const selectIsSpaceLow = state => (selectRemainingMs(state) ?? Infinity) < LOW_SPACE_MS

/** Converts free space into recording time. */
export function createSpaceEstimator ({ store, mediaStore }) {
  let getExtraBytesPerSecond = () => 0

  return {
    /** Resolves to the time until only the reserve is left. A failed reading keeps the previous estimate, which may be null. */
    async measureRemainingMs () {
      const freeBytes = await mediaStore.getFreeBytes().catch(() => null)
      if (freeBytes !== null) {
        const bytesPerSecond = BYTES_PER_SECOND + getExtraBytesPerSecond()
        store.dispatch(spaceMeasured(Math.max(0, Math.floor((freeBytes - RESERVED_BYTES) / bytesPerSecond) * 1000)))
      }
      return selectRemainingMs(store.getState())
    },
    setExtraBytesPerSecond: getRate => { getExtraBytesPerSecond = getRate }
  }
}
