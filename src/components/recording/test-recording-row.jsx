import Mic from 'lucide-react-native/icons/mic'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useEffect } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { hasWrongFormat } from '#app/recording/start-blocker.js'
import { TEST_DURATION_MS, TEST_PREVIEW_KEY } from '#app/recording/test-recording.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { selectInput, selectTestStatus } from '#app/store/recording-slice.js'
import { SPACE } from '#app/styles/tokens.js'

const MIN_WIDTH_FOR_TWO_CONTROLS = 300

const SUBTITLES = {
  none: { text: '10 seconds, then listen. Do this before an important set.' },
  recording: { text: 'Recording', tone: 'accent' },
  recorded: { text: 'Ready to play' },
  silent: { text: 'It was silent. Play a track and test again.', tone: 'warning' }
}

const formatCountdown = elapsedMs => String(Math.ceil((TEST_DURATION_MS - elapsedMs) / 1000))

function selectCanRecordTest (state) {
  const { status, device } = selectInput(state)
  return status === 'open' && !hasWrongFormat(device)
}

const selectIsTestPlaying = state => selectPlayer(state).previewKey === TEST_PREVIEW_KEY && selectPlayer(state).isPlaying

export function TestRecordingRow () {
  const { testRecording } = useServices()
  const status = useSelector(selectTestStatus)
  const canRecord = useSelector(selectCanRecordTest)
  const isPlaying = useSelector(selectIsTestPlaying)
  const record = useAction(testRecording.record)
  const discard = useAction(testRecording.discard)
  const togglePlayback = useAction(isPlaying ? testRecording.stopPlayback : testRecording.play)

  useEffect(() => () => { testRecording.discard() }, [testRecording])

  return (
    <ListRow icon={Mic} title='Test recording' subtitle={SUBTITLES[status].text} subtitleTone={SUBTITLES[status].tone}>
      {status === 'recording' && (
        <ControlPair>
          <LiveText label='Seconds left' variant='figure' tone='accent' align='right' observable={testRecording.elapsedMs} formatValue={formatCountdown} characterCount={2} />
          <Button isCompact label='Cancel' accessibilityLabel='Cancel the test' onPress={discard.run} />
        </ControlPair>
      )}
      {status === 'recorded' && (
        <ControlPair>
          <IconButton icon={RotateCcw} label='Test again' isDisabled={!canRecord} onPress={record.run} />
          <Button isCompact variant={isPlaying ? 'selected' : 'outline'} label={isPlaying ? 'Stop' : 'Listen'} onPress={togglePlayback.run} />
        </ControlPair>
      )}
      {(status === 'none' || status === 'silent') && <Button isCompact label='Test' isDisabled={!canRecord} onPress={record.run} />}
    </ListRow>
  )
}

/** Stacks its controls when large text leaves no room for them beside the title. */
function ControlPair ({ children }) {
  const { width, fontScale } = useWindowDimensions()
  const flexDirection = width / fontScale >= MIN_WIDTH_FOR_TWO_CONTROLS ? 'row' : 'column'
  return <View style={{ flexDirection, alignItems: 'center', gap: SPACE.sm }}>{children}</View>
}
