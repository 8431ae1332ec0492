import { useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useNavigate, useSearchParams } from 'react-router-native'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import { createId } from '#app/common/create-id.js'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { TrackIdPanel } from '#app/components/track-id/track-id-panel.jsx'
import { PlaybackStrip } from '#app/components/tracklist/playback-strip.jsx'
import { ShareTracklistSheet } from '#app/components/tracklist/share-tracklist-sheet.jsx'
import { TrackRow } from '#app/components/tracklist/track-row.jsx'
import { TrackSheet } from '#app/components/tracklist/track-sheet.jsx'
import { TracklistMenu } from '#app/components/tracklist/tracklist-menu.jsx'
import { useTrackPlayback } from '#app/components/tracklist/use-track-playback.js'
import { paths } from '#app/paths.js'
import { SPACE } from '#app/styles/tokens.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'

// With less room, the label would truncate the page title.
const MIN_WIDTH_FOR_ADD_LABEL = 240

export function TracklistPage ({ session }) {
  const navigate = useNavigate()
  const [searchParams] = useSearchParams()
  const playback = useTrackPlayback(session)
  /** `{ track, isNew }` while a row is being edited. */
  const [draft, setDraft] = useState(null)
  const [isSharing, setIsSharing] = useState(false)
  const { width, fontScale } = useWindowDimensions()
  const { tracks } = session

  const addTrack = () => setDraft({ track: { id: createId(), atMs: playback.positionMs.get(), artist: '', title: '' }, isNew: true })
  const editTrack = track => setDraft({ track, isNew: false })

  const actions = (
    <>
      {width / fontScale >= MIN_WIDTH_FOR_ADD_LABEL
        ? <Button isCompact icon={Plus} label='Add' accessibilityLabel='Add track' onPress={addTrack} />
        : <IconButton variant='outline' icon={Plus} label='Add track' onPress={addTrack} />}
      <TracklistMenu session={session} />
    </>
  )
  const footer = (
    <>
      <PlaybackStrip session={session} playback={playback} />
      <ButtonRow>
        <Button label='Paste a list' onPress={() => navigate(paths.tracklistImport(session.id))} />
        {tracks.length > 0 && <Button icon={Share} label='Share' onPress={() => setIsSharing(true)} />}
      </ButtonRow>
    </>
  )

  return (
    <Page title='Tracklist' actions={actions} footer={footer}>
      <TrackIdPanel session={session} shouldStart={searchParams.get('identify') === '1'} />
      {tracks.length > 0
        ? (
          <Section title={`Tracks ${tracks.length}`}>
            {tracks.map(track => (
              <TrackRow
                key={track.id}
                track={track}
                isCurrent={track.id === playback.currentTrackId}
                onPress={() => track.atMs === null ? editTrack(track) : playback.playFrom(track.atMs)}
              >
                <IconButton icon={Pencil} iconSize={18} tone='muted' label={`Edit ${getTrackTitle(track)}`} onPress={() => editTrack(track)} style={styles.edit} />
              </TrackRow>
            ))}
          </Section>
          )
        : (
          <Section title='No tracks yet' isPadded>
            <Text tone='muted'>Play the set and add each track as it comes in, or bring in the history from your DJ software.</Text>
            <Button icon={Plus} label='Add the first track' onPress={addTrack} />
          </Section>
          )}
      {draft && <TrackSheet {...draft} session={session} positionMs={playback.positionMs} onClose={() => setDraft(null)} />}
      {isSharing && <ShareTracklistSheet session={session} onClose={() => setIsSharing(false)} />}
    </Page>
  )
}

const styles = StyleSheet.create({
  edit: { alignItems: 'flex-end', paddingRight: SPACE.xs }
})
