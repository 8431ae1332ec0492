import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { formatDateTime } from '#app/common/format.js'
import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { selectCurrentTrack, selectPlayer, selectPlayerCues } from '#app/store/player-slice.js'
import { MAX_FONT_SCALE, PAGE_MARGIN, TEXT_STYLES } from '#app/styles/tokens.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'

// Departure Mono advances 7 of its 11 grid units per character. Other scripts fall back to glyphs up to an em wide.
const DISPLAY_CHARACTER_WIDTH = TEXT_STYLES.display.fontSize * 7 / 11
const measureDisplayWidth = text => [...text].reduce((width, character) => width + (character < '\u0530' ? DISPLAY_CHARACTER_WIDTH : TEXT_STYLES.display.fontSize), 0)

/** The current track. Its height is the same for every title, so that the controls stay under the thumb. */
export function TrackHeading ({ session }) {
  const { clock } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const track = useSelector(selectCurrentTrack)
  const trackIndex = useSelector(state => selectPlayer(state).trackIndex)
  const trackCount = useSelector(state => selectPlayerCues(state).tracks.length)

  const title = track ? getTrackTitle(track) : session.title
  const displayScale = Math.min(fontScale, MAX_FONT_SCALE.display)
  const fitsOneLine = measureDisplayWidth(title) * displayScale <= width - 2 * PAGE_MARGIN

  return (
    <Column gap='xs'>
      <View style={styles.context}>
        <Text variant='label' numberOfLines={1} style={styles.sessionTitle}>{track ? session.title : 'Now playing'}</Text>
        {track && <Text variant='label' numberOfLines={1} style={styles.trackNumber}>{`\u00a0· Track ${trackIndex + 1} of ${trackCount}`}</Text>}
      </View>
      <View style={[styles.title, { height: 2 * TEXT_STYLES.heading.lineHeight * displayScale }]}>
        <Text role='heading' variant={fitsOneLine ? 'display' : 'heading'} tone='accent' hasGlow numberOfLines={2} style={styles.glowArea}>{title}</Text>
      </View>
      <Text tone='muted' numberOfLines={1}>{track ? track.artist || '\u00a0' : formatDateTime(session.createdAt, clock.getTimeMs())}</Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  context: { flexDirection: 'row' },
  sessionTitle: { flexShrink: 1 },
  trackNumber: { flexShrink: 0 },
  title: { justifyContent: 'center' },
  // Truncated text clips its shadow at its own edges.
  glowArea: { marginHorizontal: -PAGE_MARGIN, paddingHorizontal: PAGE_MARGIN }
})
