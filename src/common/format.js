import moment from 'moment'

/** `8:40` or `2:04:31`. A worklet, and so without moment: the UI thread formats the play position. */
export function formatDuration (durationMs) {
  'worklet'
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`
}

/** `41:15.3` */
export function formatPreciseDuration (durationMs) {
  'worklet'
  return `${formatDuration(durationMs)}.${Math.floor(Math.max(0, durationMs) / 100) % 10}`
}

/** `38 h 20 min` or `12 min` */
export function formatHoursAndMinutes (durationMs) {
  const duration = moment.duration(Math.max(0, durationMs))
  const hours = Math.floor(duration.asHours())
  return hours > 0 ? `${hours} h ${duration.minutes()} min` : `${duration.minutes()} min`
}

/** `Sat 9 Jan, 03:02`. The year is added when the date is over 11 months before `nowMs`. */
export function formatDateTime (timeMs, nowMs = timeMs) {
  const isRecent = moment(nowMs).diff(timeMs, 'months') < 11
  return moment(timeMs).format(isRecent ? 'ddd D MMM, HH:mm' : 'D MMM YYYY, HH:mm')
}

/** Decimal units, as the phone's own storage settings use. */
export function formatBytes (sizeBytes) {
  if (sizeBytes >= 999.5e6) return `${(sizeBytes / 1e9).toFixed(1)} GB`
  if (sizeBytes >= 999.5e3) return `${Math.round(sizeBytes / 1e6)} MB`
  return `${Math.ceil(sizeBytes / 1e3)} kB`
}

/** `1 mark`, `3 marks` */
export function formatCount (count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}
