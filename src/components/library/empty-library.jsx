import CircleDot from 'lucide-react-native/icons/circle-dot'
import { useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { ILLUSTRATION_WAVEFORM } from '#app/components/waveform/illustration-waveform.js'
import { Waveform } from '#app/components/waveform/waveform.jsx'
import { useOpenRecordPage } from '#app/hooks/use-open-record-page.js'
import { paths } from '#app/paths.js'

export function EmptyLibrary () {
  const navigate = useNavigate()
  const openRecordPage = useOpenRecordPage()

  return (
    <EmptyState
      illustration={<Waveform waveform={ILLUSTRATION_WAVEFORM} height={64} peakTone='divider' bassTone='waveformPeak' />}
      title='No sessions yet'
      message='Plug in your mixer and make a test recording before your first set.'
    >
      <Button variant='primary' icon={CircleDot} label='Record' onPress={openRecordPage} />
      <Button label='How to connect your mixer' onPress={() => navigate(paths.guides)} />
    </EmptyState>
  )
}
