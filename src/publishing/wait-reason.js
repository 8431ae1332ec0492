import { selectIsMetered, selectIsOnline } from '#app/store/network-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'
import { LARGE_UPLOAD_BYTES, isUploaded } from './publish-job.js'

/** Why an active job may not run now: `'recording'`, `'offline'`, `'metered'` or null. */
export function selectWaitReason (state, job) {
  // An export competes with the recorder for the processor and the disk, and an upload with a live stream.
  if (!isUploaded(job) && selectIsRecording(state)) return 'recording'
  if (!selectIsOnline(state)) return 'offline'
  if (!isUploaded(job) && selectIsMetered(state) && job.sizeBytes > LARGE_UPLOAD_BYTES && !job.isMeteredAllowed) return 'metered'
  return null
}
