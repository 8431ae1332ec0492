import CircleDot from 'lucide-react-native/icons/circle-dot'
import { useSelector } from 'react-redux'
import { Navigate, useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { LiveRow } from '#app/components/live/live-row.jsx'
import { FilmingRows } from '#app/components/media/filming-rows.jsx'
import { BlockerBanner } from '#app/components/recording/blocker-banner.jsx'
import { InputPanel } from '#app/components/recording/input-panel.jsx'
import { ChannelPairRow, SpaceRow } from '#app/components/recording/setup-rows.jsx'
import { TestRecordingRow } from '#app/components/recording/test-recording-row.jsx'
import { useHeldInput } from '#app/components/recording/use-held-input.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { selectCanCreateSessions } from '#app/store/account-slice.js'
import { selectIsRecording } from '#app/store/recording-slice.js'

export function RecordSetupPage () {
  const isRecording = useSelector(selectIsRecording)
  const canCreateSessions = useSelector(selectCanCreateSessions)
  if (isRecording) return <Navigate replace to={paths.recording} />
  if (!canCreateSessions) return <Navigate replace to={paths.purchase} />
  return <RecordSetup />
}

function RecordSetup () {
  const { recorder } = useServices()
  const navigate = useNavigate()
  const blocker = useSelector(selectStartBlocker)
  const start = useAction(recorder.start)
  useHeldInput()

  return (
    <Page
      title='Record'
      exit='none'
      actions={<Button isCompact label='Mixer guides' onPress={() => navigate(paths.guides)} />}
      footer={<Button variant='primary' icon={CircleDot} label='Start recording' isDisabled={blocker !== null} isBusy={start.isPending} onPress={start.run} />}
    >
      <InputPanel hasFigures />
      <BlockerBanner blocker={blocker} />
      <Section title='Before you start'>
        <TestRecordingRow />
        <ChannelPairRow />
        <SpaceRow />
      </Section>
      <Section title='Also'>
        <FilmingRows />
        <LiveRow />
      </Section>
    </Page>
  )
}
