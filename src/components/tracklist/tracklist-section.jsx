import { useNavigate } from 'react-router-native'
import ListMusic from 'lucide-react-native/icons/list-music'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { paths } from '#app/paths.js'
import { TrackRow } from './track-row.jsx'
import { useTrackPlayback } from './use-track-playback.js'

const VISIBLE_ROW_COUNT = 4

/** The first tracks of a Session, for Session Detail. */
export function TracklistSection ({ session }) {
  const navigate = useNavigate()
  const playback = useTrackPlayback(session)
  const { tracks } = session
  const openTracklist = () => navigate(paths.tracklist(session.id))

  return (
    <Section title={`Tracklist ${tracks.length}`} action={tracks.length > 0 && { label: 'Edit', accessibilityLabel: 'Edit tracklist', onPress: openTracklist }}>
      {tracks.slice(0, VISIBLE_ROW_COUNT).map(track => (
        <TrackRow
          key={track.id}
          track={track}
          isCurrent={track.id === playback.currentTrackId}
          onPress={track.atMs === null ? openTracklist : () => playback.playFrom(track.atMs)}
        />
      ))}
      {tracks.length > VISIBLE_ROW_COUNT && <ListRow title={`All ${tracks.length} tracks`} hasChevron onPress={openTracklist} />}
      {tracks.length === 0 && <ListRow icon={ListMusic} title='Add a tracklist' subtitle='Type it, paste it or use Track ID.' hasChevron onPress={openTracklist} />}
    </Section>
  )
}
