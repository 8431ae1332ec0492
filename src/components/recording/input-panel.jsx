import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { Badge } from '#app/components/common/badge.jsx'
import { Figure } from '#app/components/common/figure.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { formatChannelPair, isFormatUnconfirmed, isMultichannel } from '#app/recording/device-settings.js'
import { FLOOR_DB } from '#app/recording/levels.js'
import { hasWrongFormat } from '#app/recording/start-blocker.js'
import { selectInput } from '#app/store/recording-slice.js'
import { LevelMeters } from './level-meters.jsx'
import { StatusLight } from './status-light.jsx'

const SIGNAL_LABELS = {
  good: { text: 'Signal good', tone: 'success' },
  low: { text: 'Signal low', tone: 'warning' },
  clipping: { text: 'Too loud', tone: 'accent' },
  none: { text: 'No signal', tone: 'muted' }
}

const formatLevel = levelDb => levelDb > FLOOR_DB ? levelDb.toFixed(1).replace('-0.0', '0.0') : '---.-'
const formatPeak = readings => formatLevel(readings.peakDb)
const formatRms = readings => formatLevel(readings.rmsDb)

function describeChannels (device, firstChannel) {
  if (isMultichannel(device)) return `${device.channelCount} channels · using ${formatChannelPair(firstChannel)}`
  return device.channelCount === 1 ? 'mono' : 'stereo'
}

function describeFormat ({ device, firstChannel }) {
  if (!device) return 'Waiting for a USB input'
  return [
    device.sampleRate !== null && `${device.sampleRate / 1000} kHz`,
    device.channelCount !== null && describeChannels(device, firstChannel),
    isFormatUnconfirmed(device) && 'Format unconfirmed',
    !hasWrongFormat(device) && !isMultichannel(device) && '24-bit WAV'
  ].filter(Boolean).join(' · ')
}

function getFormatTone (device) {
  if (device && hasWrongFormat(device)) return 'accent'
  return device && isFormatUnconfirmed(device) ? 'warning' : 'muted'
}

/** The connected device, its true format and its levels. `hasFigures` adds the peak and RMS values and the clip light. */
export function InputPanel ({ hasFigures }) {
  const { readings } = useServices().inputMonitor
  const input = useSelector(selectInput)
  const signalLabel = input.device && SIGNAL_LABELS[input.signal]
  const isClipping = input.signal === 'clipping'

  return (
    <Panel>
      <Column gap='xs'>
        <Row isSpread canWrap gap='xs'>
          <Text variant='heading' tone={input.device ? 'text' : 'muted'} numberOfLines={2} style={styles.name}>{input.device?.name ?? 'No input'}</Text>
          {signalLabel && (
            <Row>
              <StatusLight tone={signalLabel.tone} />
              <Text variant='label' tone={signalLabel.tone}>{signalLabel.text}</Text>
            </Row>
          )}
        </Row>
        <Text variant='caption' tone={getFormatTone(input.device)}>{describeFormat(input)}</Text>
      </Column>
      <LevelMeters barHeight={18} />
      {hasFigures && (
        <Row isSpread canWrap>
          <Figure label='Peak' unit='dB'>
            <LiveText label='Peak level' variant='figure' align='right' observable={readings} formatValue={formatPeak} characterCount={5} />
          </Figure>
          <Figure label='RMS' unit='dB'>
            <LiveText label='RMS level' variant='figure' align='right' observable={readings} formatValue={formatRms} characterCount={5} />
          </Figure>
          <Row accessible aria-label={isClipping ? 'Clipping' : 'Not clipping'}>
            <Badge label='Clip' tone={isClipping ? 'accent' : 'muted'} />
          </Row>
        </Row>
      )}
    </Panel>
  )
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 }
})
