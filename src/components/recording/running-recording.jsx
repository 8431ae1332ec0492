import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { LiveStatus } from '#app/components/live/live-status.jsx'
import { FilmingStatus } from '#app/components/media/filming-status.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { ALERTS } from '#app/recording/messages.js'
import { selectAlerts, selectIsSaving } from '#app/store/recording-slice.js'
import { BoothLayout } from './booth-layout.jsx'
import { BoothNotice } from './booth-notice.jsx'
import { ElapsedTime } from './elapsed-time.jsx'
import { GrowingWaveform } from './growing-waveform.jsx'
import { HoldToStopButton } from './hold-to-stop-button.jsx'
import { LevelMeters } from './level-meters.jsx'
import { MarkButton } from './mark-button.jsx'
import { RecordingFigures } from './recording-figures.jsx'

const MIN_TALL_HEIGHT = 700

export function RunningRecording ({ session }) {
  const { recorder, marker } = useServices()
  const navigate = useNavigate()
  const alerts = useSelector(selectAlerts)
  const isSaving = useSelector(selectIsSaving)
  const stop = useAction(recorder.stop)
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT

  // The capture phase sees every touch on the page. Returning false leaves the touch to its target.
  function observeTouch ({ nativeEvent }) {
    if (nativeEvent.touches.length === 1) marker.touchScreen()
    return false
  }

  const controls = (
    <>
      <MarkButton markCount={session.marks.length} />
      <HoldToStopButton isSaving={isSaving} onStop={stop.run} />
    </>
  )

  return (
    <BoothLayout
      isLive={!isSaving}
      title={isSaving ? 'Saving' : 'Recording'}
      controls={controls}
      onLeave={() => navigate(paths.library, { replace: true })}
      onStartShouldSetResponderCapture={observeTouch}
    >
      {alerts.map(alert => <BoothNotice key={alert} tone='warning' {...ALERTS[alert]} />)}
      <ElapsedTime />
      <GrowingWaveform marks={session.marks} height={isTall ? 68 : 36} />
      <LevelMeters barHeight={isTall ? 24 : 14} />
      <RecordingFigures markCount={session.marks.length} />
      <FilmingStatus />
      <LiveStatus />
    </BoothLayout>
  )
}
