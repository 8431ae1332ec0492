import { memo } from 'react'
import { formatDateTime, formatDuration } from '#app/common/format.js'
import { Badge } from '#app/components/common/badge.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { Waveform } from '#app/components/waveform/waveform.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { findMatchingTrack } from '#app/library/search.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { SessionMenuButton } from './session-menu.jsx'

function listBadges (session) {
  return [
    session.state === 'interrupted' && 'Interrupted',
    session.videoPath && 'Video',
    session.publishJobs.some(job => job.state === 'done') && 'Published'
  ].filter(Boolean)
}

export const SessionRow = memo(function SessionRow ({ session, query, onOpen }) {
  const styles = useStyles()
  const { clock } = useServices()
  const duration = formatDuration(session.durationMs)
  const date = formatDateTime(session.createdAt, clock.getTimeMs())
  const badges = listBadges(session)
  const matchingTrack = findMatchingTrack(session, query)

  return (
    <Row style={styles.row}>
      <Touchable label={[session.title, duration, date, ...badges].join(', ')} onPress={() => onOpen(session)} style={styles.content}>
        <Row isSpread style={styles.heading}>
          <Text variant='strong' numberOfLines={1} style={styles.title}>{session.title}</Text>
          <Text variant='caption' tone='text'>{duration}</Text>
        </Row>
        <Waveform waveform={session.waveform} height={28} />
        <Row isSpread canWrap gap='xs'>
          <Text variant='caption'>{date}</Text>
          <Row canWrap gap='xs' style={styles.badges}>{badges.map(label => <Badge key={label} label={label} />)}</Row>
        </Row>
        {matchingTrack && (
          <Text variant='caption' tone='accent' numberOfLines={1}>{[matchingTrack.artist, matchingTrack.title].filter(Boolean).join(' – ')}</Text>
        )}
      </Touchable>
      <SessionMenuButton session={session} tone='muted' style={styles.menu} />
    </Row>
  )
})

const useStyles = createThemedStyles(colors => ({
  row: { marginHorizontal: PAGE_MARGIN, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { flex: 1, gap: 6, paddingVertical: SPACE.md },
  heading: { paddingRight: SPACE.xxl },
  title: { flex: 1 },
  badges: { flexShrink: 1 },
  menu: { position: 'absolute', top: 0, right: -SPACE.md }
}))
