import { formatBytes } from '#app/common/format.js'
import { ASSET_KIND_LABELS } from '#app/library/assets.js'
import { EXPORT_FORMATS } from '#app/media/export-formats.js'

/** `Master · AAC · 298 MB` */
export function describeJobFile ({ assetKind, format, sizeBytes }) {
  return [ASSET_KIND_LABELS[assetKind], EXPORT_FORMATS[format].label, formatBytes(sizeBytes)].join(' · ')
}

const NOTE_BY_WAIT_REASON = {
  offline: 'Needs internet. It continues when you are back online.',
  metered: 'Waiting for Wi-Fi.',
  recording: 'It continues when the recording ends.'
}

/** The `label`, `progress` and optional `note` of an active job. */
export function describeActiveJob ({ job, serviceName, activity, waitReason }) {
  const { state, progress } = job
  const waitNote = NOTE_BY_WAIT_REASON[waitReason] ?? (activity?.step === 'backoff' ? `${activity.reason} It will be retried shortly.` : undefined)

  if (activity?.step === 'preparing') return { label: `Preparing for ${serviceName}`, progress: activity.progress }
  if (state === 'uploading') return { label: `Uploading to ${serviceName}`, progress }
  if (state === 'processing') return { label: `Processing on ${serviceName}`, progress, note: waitNote ?? 'Uploaded. The link appears here when it is ready.' }
  return { label: `Queued for ${serviceName}`, progress, note: waitNote ?? 'It starts after the current upload.' }
}
