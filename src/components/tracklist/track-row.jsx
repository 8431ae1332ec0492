import { useWindowDimensions } from 'react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { formatDuration } from '#app/common/format.js'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'

// Room for "1:02:03".
const TIME_COLUMN_WIDTH = 56
// From this text size, a time column would leave too little width for the title.
const STACKED_FONT_SCALE = 1.4

/** A time, title and artist. `note` is a warning that follows the artist; by default a track without a time has one. */
export function TrackRow ({ track, isCurrent = false, note = track.atMs === null && 'Needs a time', tone, children, ...touchableProps }) {
  const { fontScale } = useWindowDimensions()
  const isStacked = fontScale >= STACKED_FONT_SCALE
  const time = track.atMs === null ? '--:--' : formatDuration(track.atMs)
  const title = getTrackTitle(track)
  const artist = [isStacked && track.atMs !== null && time, track.artist].filter(Boolean).join(' · ')

  return (
    <ListRow
      {...touchableProps}
      label={[track.atMs !== null && time, title, track.artist, note].filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      leading={!isStacked && <Text variant='caption' style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{time}</Text>}
      title={title}
      titleLineCount={2}
      tone={isCurrent ? 'accent' : tone}
      subtitle={note ? <>{artist && `${artist} · `}<Text variant='caption' tone={tone ?? 'warning'}>{note}</Text></> : artist}
    >
      {isCurrent && <Icon source={AudioLines} size={18} tone='accent' />}
      {children}
    </ListRow>
  )
}
