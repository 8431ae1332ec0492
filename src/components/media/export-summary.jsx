import { useSelector } from 'react-redux'
import { Figure } from '#app/components/common/figure.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Skeleton } from '#app/components/common/skeleton.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Waveform, useBarCount } from '#app/components/waveform/waveform.jsx'
import { formatBytes, formatDuration } from '#app/common/format.js'
import { getAssetOutline } from '#app/media/asset-outline.js'
import { getExportFileName, getExportMetadata } from '#app/media/export-metadata.js'
import { selectSessionsById } from '#app/store/library-slice.js'

/** The file that an export makes. `sizeBytes` is undefined while it is worked out. */
export function ExportSummary ({ asset, durationMs, format, sizeBytes, isExact, isReady }) {
  const sessions = useSelector(selectSessionsById)
  const waveform = getAssetOutline({ sessions, asset, barCount: useBarCount() })
  const [size, sizeUnit] = sizeBytes === undefined ? [] : formatBytes(sizeBytes).split(' ')

  return (
    <Panel>
      <Row isSpread style={{ alignItems: 'flex-start' }}>
        <Text style={{ flex: 1 }} numberOfLines={3}>{getExportFileName({ sessions, asset, format })}</Text>
        {isReady && <Text variant='label' tone='success' style={{ lineHeight: 21 }}>Ready</Text>}
      </Row>
      <Waveform waveform={waveform} height={56} />
      <Row isSpread canWrap gap='lg'>
        <Figure label={isExact ? 'Size' : 'Size, about'} value={size} unit={sizeUnit}>{size ? null : <Skeleton width={72} height={28} />}</Figure>
        <Figure label='Length' value={formatDuration(durationMs)} />
        {format === 'wav'
          ? <Figure label='Quality' value='24' unit='bit' />
          : <Figure label='Chapters' value={getExportMetadata({ sessions, asset }).chapters.length} />}
      </Row>
    </Panel>
  )
}
