import Radio from 'lucide-react-native/icons/radio'
import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { MAX_RETRY_COUNT } from '#app/live/broadcast.js'
import { selectLiveStatus } from '#app/store/live-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

function describeStatus ({ phase, retryCount, bitrateKbps, isSlow }) {
  if (phase === 'connecting') return { tone: 'muted', title: 'Going live', detail: 'Connecting' }
  if (phase === 'retrying') return { tone: 'warning', title: `Retrying ${retryCount}/${MAX_RETRY_COUNT}`, detail: 'Still recording' }
  if (phase === 'failed') return { tone: 'accent', title: 'Stream failed', detail: 'Still recording' }
  if (isSlow) return { tone: 'warning', title: 'Live · Slow network', detail: `${bitrateKbps} kbps` }
  return { tone: 'success', title: 'Live · Good', detail: bitrateKbps > 0 ? `${bitrateKbps} kbps` : 'Measuring bitrate' }
}

/** Bitrate and health while a stream runs. */
export function LiveStatus () {
  const { liveStream } = useServices()
  const { colors } = useTheme()
  const status = useSelector(selectLiveStatus)
  const isOnline = useSelector(selectIsOnline)
  const [isConfirming, setIsConfirming] = useState(false)
  const retry = useAction(liveStream.retry)
  if (!status) return null

  const { tone, title, detail } = describeStatus(status)
  function endStream () {
    setIsConfirming(false)
    liveStream.turnOff()
  }

  return (
    <Row gap='md' style={{ paddingLeft: SPACE.md, borderWidth: 1, borderColor: tone === 'success' || tone === 'muted' ? colors.border : colors[tone] }}>
      <Icon source={Radio} tone={tone} />
      <View style={{ flex: 1, paddingVertical: SPACE.xs }}>
        <Text aria-live='polite' variant='action' tone={tone}>{title}</Text>
        <Text variant='caption'>{isOnline ? detail : 'Needs internet'}</Text>
      </View>
      {status.phase === 'failed'
        ? <Button isCompact variant='plain' label='Retry' accessibilityLabel='Retry the stream' onPress={retry.run} />
        : <Button isCompact variant='plain' label='End' accessibilityLabel='End the stream' onPress={() => setIsConfirming(true)} />}
      {isConfirming && (
        <ConfirmSheet
          title='End the stream?'
          message='The recording carries on.'
          confirmLabel='End stream'
          cancelLabel='Stay live'
          onConfirm={endStream}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  )
}
