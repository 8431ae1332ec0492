import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatCount } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { OfflineBanner } from '#app/components/common/offline-banner.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { listPlays } from '#app/track-id/plays.js'
import { isRejection } from '#app/track-id/suggestions.js'
import { getTrackIdProgress } from '#app/track-id/track-id.js'
import { ListeningPanel } from './listening-panel.jsx'

const countRejections = session => session.trackId.decisions.filter(isRejection).length

/** The state of Track ID while it is not running, with the way to start, resume or repeat it. */
export function TrackIdStatus ({ session, suggestionCount, onStart }) {
  const { trackId } = useServices()
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const failure = useObservable(trackId.failures, failures => failures[session.id])
  const restoreRejected = useAction(() => trackId.restoreRejected(session.id))

  const progress = getTrackIdProgress(session)
  const isPaused = progress > 0 && progress < 1
  const isComplete = progress === 1
  const rejectedCount = isComplete ? countRejections(session) : 0
  const openMyTracks = () => navigate(paths.myTracks)

  if (isOnline && failure?.code === 'no-references') {
    return (
      <Section title='Track ID' isPadded>
        <Text variant='strong'>Add your tracks first</Text>
        <Text variant='caption'>Track ID can only name music it has heard. Add the files you play to My tracks, unreleased edits too, then run it again.</Text>
        <ButtonRow>
          <Button variant='selected' label='Add tracks' onPress={openMyTracks} />
          <Button label='Try again' onPress={onStart} />
        </ButtonRow>
      </Section>
    )
  }

  const banners = (
    <>
      {!isOnline && !isComplete && <OfflineBanner message={`Go online to ${isPaused ? 'resume' : 'run'} Track ID.`} />}
      {isOnline && failure && failure.code !== 'offline' && <Banner tone='error' title='Track ID stopped' message={failure.message} />}
    </>
  )

  if (isPaused) {
    const action = { label: 'Resume', accessibilityLabel: 'Resume Track ID', isDisabled: !isOnline, onPress: onStart }
    return <><ListeningPanel label='Track ID paused' waveform={session.waveform} progress={progress} action={action} />{banners}</>
  }
  if (!isOnline && !isComplete) return banners

  const startLabel = isComplete ? 'Run again' : 'Find tracks'
  return (
    <>
      {banners}
      <Section title='Track ID' isPadded action={rejectedCount > 0 ? { label: `Restore ${rejectedCount}`, accessibilityLabel: `Restore ${formatCount(rejectedCount, 'rejected suggestion')}`, onPress: restoreRejected.run } : undefined}>
        <Text variant='caption'>{isComplete ? describeResult({ session, suggestionCount }) : 'Listens to the set and names what it knows from My tracks, with start times.'}</Text>
        <ButtonRow>
          <Button isCompact variant={isComplete ? 'outline' : 'selected'} icon={isComplete ? undefined : AudioLines} label={isOnline ? startLabel : 'Needs internet'} isDisabled={!isOnline} onPress={onStart} />
          <Button isCompact label='My tracks' onPress={openMyTracks} />
        </ButtonRow>
      </Section>
    </>
  )
}

function describeResult ({ session, suggestionCount }) {
  const playCount = listPlays(session.trackId.matches).length
  if (playCount === 0) return 'No tracks recognised. Add the ones you played to My tracks, then run it again.'
  const rejectedCount = countRejections(session)
  const advice = suggestionCount > 0 ? 'Tap one to hear it.' : 'Nothing is left to review.'
  return `Recognised ${formatCount(playCount, 'track')}${rejectedCount > 0 ? `, and you rejected ${rejectedCount}` : ''}. ${advice}`
}
