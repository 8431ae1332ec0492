import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, useEffectEvent, useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { UserError } from '#app/common/errors.js'
import { formatPreciseDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { TextPromptSheet } from '#app/components/common/text-prompt-sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE, TOUCH_TARGET } from '#app/styles/tokens.js'
import { parseTime } from '#app/tracklist/parse-time.js'

const MIN_FIELD_WIDTH = 160
const REPEAT_INTERVAL_MS = 70
const SLOW_REPEAT_COUNT = 20
const FAST_STEP_MULTIPLE = 10

/** One end of a selection. It moves by steps (`onStep(direction, stepMs)`), or jumps to the playhead or a typed time (`onJump(atMs)`). */
export function EdgeField ({ label, atMs, durationMs, stepMs, positionMs, onStep, onJump }) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const [isTyping, setIsTyping] = useState(false)
  const name = label.toLowerCase()
  const timeText = formatPreciseDuration(atMs) + (stepMs < 100 ? Math.floor(atMs / 10) % 10 : '')

  async function saveTypedTime (text) {
    if (text === timeText) return
    const typedMs = parseTime(text)
    if (typedMs === null) throw new UserError('Type a time such as 41:15.5 or 1:02:30.')
    if (typedMs > durationMs) throw new UserError(`The audio ends at ${formatPreciseDuration(durationMs)}.`)
    onJump(typedMs)
  }

  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * Math.max(1, fontScale) }]}>
      <Row style={styles.heading}>
        <Text variant='label'>{label}</Text>
        <Touchable label={`Set ${name} at playhead`} onPress={() => onJump(positionMs.get())} style={styles.playheadAction}>
          <Text variant='label' tone='text' style={styles.link}>Set here</Text>
        </Touchable>
      </Row>
      <View style={styles.frame}>
        <RepeatButton icon={Minus} label={`Move ${name} earlier`} onStep={multiple => onStep(-1, multiple * stepMs)} />
        <Touchable label={`${label} ${timeText}`} accessibilityHint='Type a time' onPress={() => setIsTyping(true)} style={styles.value}>
          <Text variant={timeText.length > 8 ? 'caption' : 'body'} tone='text' numberOfLines={1} adjustsFontSizeToFit>{timeText}</Text>
        </Touchable>
        <RepeatButton icon={Plus} label={`Move ${name} later`} onStep={multiple => onStep(1, multiple * stepMs)} />
      </View>
      {isTyping && (
        <TextPromptSheet
          title={label}
          label='Time'
          hint={`From 0:00 to ${formatPreciseDuration(durationMs)}`}
          keyboardType='numbers-and-punctuation'
          initialText={timeText}
          onSave={saveTypedTime}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  )
}

/** Repeats while it is held, and then takes larger steps. `onStep` gets the multiple of one step. */
function RepeatButton ({ icon, label, onStep }) {
  const { clock } = useServices()
  const [isHeld, setIsHeld] = useState(false)
  const repeatStep = useEffectEvent(onStep)

  useEffect(() => {
    if (!isHeld) return
    let cancelTimer
    function scheduleStep (repeatCount) {
      cancelTimer = clock.schedule(() => {
        repeatStep(repeatCount < SLOW_REPEAT_COUNT ? 1 : FAST_STEP_MULTIPLE)
        scheduleStep(repeatCount + 1)
      }, REPEAT_INTERVAL_MS)
    }
    scheduleStep(0)
    return () => cancelTimer()
  }, [clock, isHeld])

  return <IconButton icon={icon} iconSize={16} label={label} delayLongPress={300} onPress={() => onStep(1)} onLongPress={() => setIsHeld(true)} onPressOut={() => setIsHeld(false)} />
}

const useStyles = createThemedStyles(colors => ({
  field: { flexGrow: 1, maxWidth: '100%' },
  heading: { gap: 0, marginBottom: -SPACE.xs },
  playheadAction: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.md },
  link: { textDecorationLine: 'underline' },
  frame: { flexDirection: 'row', alignItems: 'center', minHeight: 52, borderWidth: 1, borderColor: colors.border },
  value: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' }
}))
