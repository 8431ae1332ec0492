import { useEffect, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import ListMusic from 'lucide-react-native/icons/list-music'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { TrackRow } from '#app/components/tracklist/track-row.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectPlayer, selectPlayerCues } from '#app/store/player-slice.js'
import { SPACE } from '#app/styles/tokens.js'

// The legend and the borders of a Section.
const SECTION_FRAME_HEIGHT = 20

/** With `isScrollable`, it fills the rest of the page, scrolls inside its frame and keeps the current track in view. */
export function PlayerTracklist ({ asset, isScrollable }) {
  const { player } = useServices()
  const navigate = useNavigate()
  const { tracks } = useSelector(selectPlayerCues)
  const trackIndex = useSelector(state => selectPlayer(state).trackIndex)
  const jump = useAction(atMs => player.playAsset(asset, { atMs }))
  const { scrollView, setRowTop } = useCurrentRowScroll(trackIndex)
  const [height, setHeight] = useState(0)
  const openTracklist = () => navigate(paths.tracklist(asset.sessionId))

  const rows = tracks.map((track, index) => (
    <View key={track.id} onLayout={event => setRowTop(index, event.nativeEvent.layout.y)}>
      <TrackRow track={track} isCurrent={index === trackIndex} onPress={track.atMs === null ? undefined : () => jump.run(track.atMs)} />
    </View>
  ))

  return (
    <View style={isScrollable && styles.remainingSpace} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <Section title='Tracklist' action={tracks.length > 0 && { label: 'Edit', accessibilityLabel: 'Edit tracklist', onPress: openTracklist }}>
        {isScrollable ? <ScrollView ref={scrollView} style={{ maxHeight: Math.max(0, height - SECTION_FRAME_HEIGHT) }}>{rows}</ScrollView> : rows}
        {tracks.length === 0 && <ListRow icon={ListMusic} title='Add a tracklist' subtitle='Then jump from track to track, also in the car.' hasChevron onPress={openTracklist} />}
      </Section>
    </View>
  )
}

/** Scrolls so that the row before the current one is at the top. */
function useCurrentRowScroll (trackIndex) {
  const scrollView = useRef(null)
  const rowTops = useRef([])
  const isAnimated = !useReducedMotion()
  const topIndex = trackIndex - 1

  useEffect(() => {
    scrollView.current?.scrollTo({ y: rowTops.current[topIndex] ?? 0, animated: isAnimated })
  }, [topIndex, isAnimated])

  function setRowTop (index, y) {
    rowTops.current[index] = y
    if (index === topIndex) scrollView.current?.scrollTo({ y, animated: false })
  }

  return { scrollView, setRowTop }
}

const styles = StyleSheet.create({
  remainingSpace: { flex: 1, marginBottom: SPACE.sm }
})
