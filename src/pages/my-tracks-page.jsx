import Disc3 from 'lucide-react-native/icons/disc-3'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { getUserMessage } from '#app/common/errors.js'
import { formatCount } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { OfflineBanner } from '#app/components/common/offline-banner.jsx'
import { QueryPlaceholder } from '#app/components/common/query-placeholder.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { BatchReport } from '#app/components/track-id/batch-report.jsx'
import { MyTrackList } from '#app/components/track-id/my-track-list.jsx'
import { useMyTracks } from '#app/components/track-id/use-my-tracks.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { selectTask } from '#app/store/tasks-slice.js'
import { ADD_TRACKS_TASK } from '#app/track-id/my-tracks.js'

export function MyTracksPage () {
  const { myTracks, mediaPicker } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const isAdding = useSelector(state => Boolean(selectTask(state, { kind: ADD_TRACKS_TASK })))
  const { query, removeTrack } = useMyTracks()
  const [trackToRemove, setTrackToRemove] = useState(null)
  const addTracks = useAction(async () => myTracks.addFiles(await mediaPicker.pickAudio({ multiple: true })))
  const confirmRemoval = useAction(() => removeTrack(trackToRemove.id), { onSuccess: () => setTrackToRemove(null) })

  const list = query.data
  const hasTracks = list?.tracks.length > 0
  const footer = <Button variant='primary' icon={Plus} label='Add tracks' isBusy={isAdding} isDisabled={!isOnline} onPress={addTracks.run} />
  const status = (
    <>
      {list && !isOnline && <OfflineBanner message='Go online to add or remove tracks.' />}
      {list && isOnline && query.isError && (
        <Banner tone='error' title='This list may be out of date' message={getUserMessage(query.error)} action={{ label: 'Try again', onPress: query.refetch }} />
      )}
      <TaskPanels kinds={[ADD_TRACKS_TASK]} />
      <BatchReport />
    </>
  )

  return (
    <Page title='My tracks' footer={footer} isScrollable={!hasTracks} contentStyle={hasTracks && styles.listPage}>
      {hasTracks ? <MyTrackList {...list} status={status} isReadOnly={!isOnline} onRemove={setTrackToRemove} /> : status}
      {!list && <QueryPlaceholder query={query} subject='your tracks' rowCount={5} />}
      {list && !hasTracks && <EmptyTracks catalogueTrackCount={list.catalogueTrackCount} />}
      {trackToRemove && (
        <ConfirmSheet
          title='Remove this track?'
          message={`Track ID will stop finding "${trackToRemove.title}". Your file and your tracklists stay as they are.`}
          confirmLabel='Remove'
          isBusy={confirmRemoval.isPending}
          onConfirm={confirmRemoval.run}
          onClose={() => setTrackToRemove(null)}
        />
      )}
    </Page>
  )
}

function EmptyTracks ({ catalogueTrackCount }) {
  return (
    <EmptyState icon={Disc3} title='Teach it your music' message='Add the tracks you play, unreleased edits too, and Track ID finds them in your sets.'>
      <Text variant='caption'>
        Boothtape keeps a fingerprint and the name of each track, never the audio. They match only for you.
        {catalogueTrackCount > 0 && ` It already knows ${formatCount(catalogueTrackCount, 'track')} from the shared catalogue.`}
      </Text>
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  listPage: { paddingHorizontal: 0, gap: 0 }
})
