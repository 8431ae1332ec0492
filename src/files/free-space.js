import { UserError } from '#app/common/errors.js'
import { formatBytes } from '#app/common/format.js'

/** Space that the app always leaves free, so that the system and the record storage can still write. */
export const RESERVED_BYTES = 200e6

export async function assertFreeSpace ({ mediaStore, sizeBytes }) {
  const missingBytes = sizeBytes + RESERVED_BYTES - await mediaStore.getFreeBytes()
  if (missingBytes > 0) {
    throw new UserError(`Not enough space. Free up ${formatBytes(missingBytes)} and try again.`, { code: 'insufficient-space' })
  }
}
