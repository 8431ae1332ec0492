import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import X from 'lucide-react-native/icons/x'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectCurrentTrack, selectPlayer, selectPlayerSession } from '#app/store/player-slice.js'
import { PAGE_MARGIN, SPACE, TOUCH_TARGET } from '#app/styles/tokens.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'
import { PlayerButton } from './player-button.jsx'
import { PositionText } from './position-text.jsx'
import { getVersionTitle } from './version-title.js'

export function MiniPlayer () {
  const { player } = useServices()
  const navigate = useNavigate()
  const { asset, durationMs, isPlaying } = useSelector(selectPlayer)
  const session = useSelector(selectPlayerSession)
  const track = useSelector(selectCurrentTrack)
  if (!session) return null

  const title = track ? getTrackTitle(track) : session.title

  return (
    <Panel style={styles.bar}>
      <PlayerButton size={TOUCH_TARGET} />
      <Touchable label={`Open player: ${title}`} onPress={() => navigate(paths.player)} style={styles.summary}>
        <View style={styles.names}>
          <Text numberOfLines={1}>{title}</Text>
          <Text variant='caption' numberOfLines={1}>{track ? session.title : getVersionTitle(session, asset)}</Text>
        </View>
        <PositionText positionMs={player.positionMs} durationMs={durationMs} />
      </Touchable>
      {!isPlaying && <IconButton icon={X} iconSize={18} tone='muted' label='Close player' onPress={player.stop} style={styles.close} />}
    </Panel>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingLeft: PAGE_MARGIN, paddingRight: PAGE_MARGIN, borderLeftWidth: 0, borderRightWidth: 0, borderBottomWidth: 0 },
  summary: { flex: 1, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  names: { flex: 1 },
  close: { marginHorizontal: -SPACE.md }
})
