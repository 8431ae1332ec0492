import { formatDuration } from '#app/common/format.js'
import { LiveText } from '#app/components/common/live-text.jsx'

/** The play position at the end of a compact bar. */
export function PositionText ({ positionMs, durationMs }) {
  const characterCount = formatDuration(durationMs).length
  return <LiveText label='Position' variant='caption' tone='accent' align='right' observable={positionMs} formatValue={formatDuration} characterCount={characterCount} />
}
