import { StyleSheet, View } from 'react-native'
import { Banner } from '#app/components/common/banner.jsx'
import { Skeleton } from '#app/components/common/skeleton.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { MAX_GAIN_DB } from '#app/mastering/master-settings.js'
import { useTheme } from '#app/styles/theme.js'
import { formatLevel } from './format-level.js'

const METER_SEGMENTS = [1, 2, 3, 4]
const APPEARANCE_BY_EFFORT = {
  none: { label: 'Off', segmentCount: 0, tone: 'success' },
  light: { label: 'Light', segmentCount: 1, tone: 'success' },
  moderate: { label: 'Moderate', segmentCount: 2, tone: 'success' },
  heavy: { label: 'Heavy', segmentCount: 3, tone: 'warning' },
  extreme: { label: 'Extreme', segmentCount: 4, tone: 'accent' }
}

/** The loudness that a render will reach and how hard the limiter works, or the `progress` towards knowing. */
export function Prediction ({ plan, progress }) {
  const { colors } = useTheme()
  if (!plan) {
    return (
      <Column gap='xs' accessible role='progressbar' aria-label='Predicting the result'>
        <Text variant='label'>Predicting the result · {Math.round((progress ?? 0) * 100)}%</Text>
        <Skeleton width='70%' height={17} />
        <Skeleton height={18} />
      </Column>
    )
  }

  const { label, segmentCount, tone } = APPEARANCE_BY_EFFORT[plan.effort]
  return (
    <Column gap='xs' accessible>
      <Row canWrap>
        <View style={styles.column}>
          <Text variant='label'>Predicted</Text>
          <Text variant='strong'>{formatLevel(plan.predictedLufs)} LUFS</Text>
        </View>
        <View style={styles.column}>
          <Text variant='label'>Limiter</Text>
          <Row>
            <Row gap='xs' aria-hidden>
              {METER_SEGMENTS.map(segment => (
                <View key={segment} style={[styles.segment, { backgroundColor: colors[segment <= segmentCount ? tone : 'border'] }]} />
              ))}
            </Row>
            <Text variant='strong'>{label}</Text>
          </Row>
        </View>
      </Row>
      <Text variant='caption'>
        {plan.effort === 'none' ? 'No peak reaches the ceiling.' : `Turns peaks down by up to ${formatLevel(plan.peakReductionDb)} dB.`}
      </Text>
    </Column>
  )
}

/** Warns of a target that is out of reach or that overworks the limiter, and offers a lower one. */
export function TargetWarning ({ plan, isDisabled, onChooseTarget }) {
  const { isTargetReached, effort, predictedLufs, makeUpDb, lowerTargetLufs } = plan
  if (isTargetReached && effort !== 'extreme') return null

  const message = [
    !isTargetReached && `Gain stops at ${MAX_GAIN_DB} dB, so this master will reach ${formatLevel(predictedLufs)} LUFS.`,
    effort === 'extreme' && `The limiter takes back ${formatLevel(makeUpDb)} dB, which flattens kicks and breakdowns.`
  ].filter(Boolean).join(' ')
  const action = lowerTargetLufs !== null && { label: `Use ${formatLevel(lowerTargetLufs)} LUFS`, isDisabled, onPress: () => onChooseTarget(lowerTargetLufs) }

  return <Banner tone='warning' title={isTargetReached ? 'Very hard limiting' : 'Target out of reach'} message={message} action={action} />
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, minWidth: 124 },
  segment: { width: 8, height: 12 }
})
