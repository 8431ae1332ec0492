import { View, useWindowDimensions } from 'react-native'
import { formatCount } from '#app/common/format.js'
import { Panel } from '#app/components/common/panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { TRIAL_DAYS } from '#app/store/account-slice.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

const LARGE_HEADLINE = { fontSize: 44, lineHeight: 52 }
const LARGE_CHARACTER_WIDTH = 28
const HORIZONTAL_INSET = 66

function getHeadline ({ daysLeft, isUnlocked }) {
  if (isUnlocked) return 'Unlocked'
  return daysLeft > 0 ? `${formatCount(daysLeft, 'day')} left` : 'Trial ended'
}

export function TrialPanel ({ daysLeft, isUnlocked }) {
  const { width, fontScale } = useWindowDimensions()
  const headline = getHeadline({ daysLeft, isUnlocked })
  const canFitLarge = headline.length * LARGE_CHARACTER_WIDTH * fontScale <= width - HORIZONTAL_INSET

  return (
    <Panel style={{ padding: SPACE.lg, gap: SPACE.sm }}>
      <Text variant='label'>{isUnlocked ? 'Yours to keep' : 'Free trial'}</Text>
      <Text role='heading' variant='display' tone='accent' hasGlow style={canFitLarge && LARGE_HEADLINE}>{headline}</Text>
      <DayMeter litCount={isUnlocked ? TRIAL_DAYS : daysLeft} />
    </Panel>
  )
}

function DayMeter ({ litCount }) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: TRIAL_DAYS }, (_, index) => <View key={index} style={[styles.day, index < litCount && styles.litDay]} />)}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  meter: { flexDirection: 'row', gap: SPACE.xs },
  day: { flex: 1, height: 18, backgroundColor: colors.accentWash },
  litDay: { backgroundColor: colors.accent }
}))
