import Radio from 'lucide-react-native/icons/radio'
import Settings from 'lucide-react-native/icons/settings'
import { useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { MAX_RETRY_COUNT } from '#app/live/broadcast.js'
import { paths } from '#app/paths.js'
import { selectLiveStatus } from '#app/store/live-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

const MAX_TWO_LINE_FONT_SCALE = 1.3
const OFFLINE_TEXT = 'Needs internet'

/** `summary` replaces `title` and `detail` where only one line fits. */
function describeStatus ({ phase, retryCount, bitrateKbps, isSlow }) {
  const bitrate = `${bitrateKbps} kbps`
  if (phase === 'connecting') return { tone: 'muted', title: 'Going live', detail: 'Connecting' }
  if (phase === 'retrying') return { tone: 'warning', title: `Retrying ${retryCount}/${MAX_RETRY_COUNT}`, detail: 'Still recording' }
  if (phase === 'failed') return { tone: 'accent', title: 'Stream failed', detail: 'Still recording' }
  if (isSlow) return { tone: 'warning', title: 'Live · Slow network', detail: bitrate, summary: `Slow ${bitrate}` }
  if (bitrateKbps === 0) return { tone: 'success', title: 'Live · Good', detail: 'Measuring bitrate' }
  return { tone: 'success', title: 'Live · Good', detail: bitrate, summary: `Live ${bitrate}` }
}

/** Bitrate and health while a stream runs. */
export function LiveStatus () {
  const { colors } = useTheme()
  const status = useSelector(selectLiveStatus)
  const isOnline = useSelector(selectIsOnline)
  const isOneLine = useWindowDimensions().fontScale > MAX_TWO_LINE_FONT_SCALE
  if (!status) return null

  const { tone, title, detail, summary = title } = describeStatus(status)
  const buttons = status.phase === 'failed' ? <RecoveryButtons /> : <EndButton />

  if (isOneLine) {
    return (
      <Row style={styles.oneLine}>
        <Text variant='label' tone={tone} style={styles.text}>{isOnline ? summary : OFFLINE_TEXT}</Text>
        {buttons}
      </Row>
    )
  }

  return (
    <Row gap='md' style={[styles.frame, { borderColor: tone === 'success' || tone === 'muted' ? colors.border : colors[tone] }]}>
      <Icon source={Radio} tone={tone} />
      <View style={styles.text}>
        <Text aria-live='polite' variant='action' tone={tone}>{title}</Text>
        <Text variant='caption'>{isOnline ? detail : OFFLINE_TEXT}</Text>
      </View>
      {buttons}
    </Row>
  )
}

function RecoveryButtons () {
  const { liveStream } = useServices()
  const navigate = useNavigate()
  const retry = useAction(liveStream.retry)

  return (
    <View style={styles.buttons}>
      <Button isCompact variant='plain' label='Retry' accessibilityLabel='Retry the stream' onPress={retry.run} />
      <IconButton icon={Settings} label='Change the event or key' onPress={() => navigate(paths.liveSetup)} />
    </View>
  )
}

function EndButton () {
  const { liveStream } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <>
      <Button isCompact variant='plain' label='End' accessibilityLabel='End the stream' onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title='End the stream?'
          message='The recording carries on.'
          confirmLabel='End stream'
          cancelLabel='Stay live'
          onConfirm={() => liveStream.turnOff()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { paddingLeft: SPACE.md, borderWidth: 1 },
  // The buttons' touch targets already leave space above the text.
  oneLine: { marginTop: -SPACE.md },
  text: { flex: 1, paddingVertical: SPACE.xs },
  buttons: { flexDirection: 'row' }
})
