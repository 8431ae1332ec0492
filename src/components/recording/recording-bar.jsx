import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Icon } from '#app/components/common/icon.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { ALERTS } from '#app/recording/messages.js'
import { hasEndedEarly } from '#app/recording/recorded-session.js'
import { selectAlerts, selectEndedSession, selectIsRecording } from '#app/store/recording-slice.js'
import { DARK_THEME, ThemeContext } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { formatElapsedTime } from './elapsed-time.jsx'
import { StatusLight } from './status-light.jsx'

/** 'recording', the most serious alert, 'stopped', or null. */
function selectBarState (state) {
  if (selectIsRecording(state)) return selectAlerts(state)[0] ?? 'recording'
  const endedSession = selectEndedSession(state)
  return endedSession && hasEndedEarly(endedSession) ? 'stopped' : null
}

function getAppearance (barState) {
  if (barState === 'recording') return { title: 'Recording', fill: 'accentWash', titleTone: 'accent', tone: 'text' }
  if (barState === 'stopped') return { title: 'Recording stopped', fill: 'accent', titleTone: 'onAccent', tone: 'onAccent' }
  return { title: ALERTS[barState].title, fill: 'warning', titleTone: 'onAccent', tone: 'onAccent' }
}

/** Leads back to Recording from every other page, and repeats its alerts. */
export function RecordingBar () {
  const { recorder } = useServices()
  const navigate = useNavigate()
  const barState = useSelector(selectBarState)
  if (!barState) return null
  const { title, fill, titleTone, tone } = getAppearance(barState)

  return (
    <ThemeContext value={DARK_THEME}>
      <Touchable label={`${title}. Return to the recording`} onPress={() => navigate(paths.recording)} style={[styles.bar, { backgroundColor: DARK_THEME.colors[fill] }]}>
        <StatusLight tone={titleTone} size={8} />
        <Text variant='action' tone={titleTone} numberOfLines={2} style={styles.title}>{title}</Text>
        <LiveText variant='figure' tone={tone} align='right' observable={recorder.progress} formatValue={formatElapsedTime} characterCount={8} />
        <Icon source={ChevronUp} tone={tone} />
      </Touchable>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.xs },
  title: { flex: 1 }
})
