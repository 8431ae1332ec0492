import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { getUserMessage } from '#app/common/errors.js'
import { formatDuration } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useAssetPlayback } from '#app/components/session/use-asset-playback.js'
import { getClipRange } from '#app/editing/clip-range.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { HIGHLIGHT_LABELS, useHighlights } from './use-highlights.js'

const FIRST_ROW_COUNT = 3
const MORE_ROW_COUNT = 10
const PRE_ROLL_MS = 4000

export function HighlightsSection ({ session }) {
  const { data: highlights = [], error, isPending, isSuccess, refetch } = useHighlights(session)
  const playback = useAssetPlayback(getOriginalAsset(session))
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT)
  const expandAction = rowCount < highlights.length
    ? { label: 'Show more', accessibilityLabel: 'Show more highlights', onPress: () => setRowCount(rowCount + MORE_ROW_COUNT) }
    : { label: 'Show fewer', accessibilityLabel: 'Show fewer highlights', onPress: () => setRowCount(FIRST_ROW_COUNT) }

  return (
    <Section title={isSuccess ? `Highlights ${highlights.length}` : 'Highlights'} action={highlights.length > FIRST_ROW_COUNT && expandAction}>
      {isPending && <ListRow title='Finding the big moments…' tone='muted' />}
      {error && (
        <ListRow title='Could not look for highlights' subtitle={getUserMessage(error)}>
          <Button isCompact label='Retry' accessibilityLabel='Look for highlights again' onPress={refetch} />
        </ListRow>
      )}
      {isSuccess && highlights.length === 0 && <ListRow title='No drops or peaks stand out' subtitle='You can still clip any moment yourself.' />}
      {highlights.slice(0, rowCount).map((highlight, index) => (
        <HighlightRow key={highlight.atMs} session={session} highlight={highlight} rank={index + 1} onPlay={() => playback.playFrom(Math.max(0, highlight.atMs - PRE_ROLL_MS))} />
      ))}
    </Section>
  )
}

function HighlightRow ({ session, highlight: { atMs, kind }, rank, onPlay }) {
  const { clips, notices } = useServices()
  const title = `${HIGHLIGHT_LABELS[kind]} at ${formatDuration(atMs)}`
  const range = getClipRange({ atMs, source: 'highlight', durationMs: session.durationMs })
  const creation = useAction(() => clips.createClip({ sessionId: session.id, title, ...range }), {
    onSuccess: () => notices.emit({ tone: 'success', message: `“${title}” is in Clips.` })
  })
  const isClipped = !creation.isPending && session.clips.some(clip => clip.startMs === range.startMs && clip.endMs === range.endMs)

  return (
    <ListRow title={title} subtitle={`#${rank} · ${kind === 'drop' ? 'The bass comes in' : 'The energy lifts'}`} label={`Play ${title}`} onPress={onPlay}>
      <Button
        isCompact
        icon={isClipped ? Check : undefined}
        label='Clip'
        accessibilityLabel={isClipped ? `${title} is in Clips` : `Clip ${title}`}
        isBusy={creation.isPending}
        isDisabled={isClipped}
        onPress={creation.run}
      />
    </ListRow>
  )
}
