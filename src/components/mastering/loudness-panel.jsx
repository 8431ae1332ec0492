import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { Figure } from '#app/components/common/figure.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Skeleton } from '#app/components/common/skeleton.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Toggle } from '#app/components/common/toggle.jsx'
import { getLoudnessGraph } from '#app/mastering/loudness-graph.js'
import { createPreviewSource } from '#app/mastering/preview-source.js'
import { SPACE } from '#app/styles/tokens.js'
import { formatLevel } from './format-level.js'
import { GRAPH_HEIGHT, LoudnessGraph } from './loudness-graph.jsx'
import { useMasterPreview } from './use-master-preview.js'

/** The source's figures and graph, and the A/B preview. `plan` is undefined until the prediction is ready. */
export function LoudnessPanel ({ input, plan, targetLufs, sourceLabel }) {
  const { loudness, summary: { durationMs } } = input.analysis
  const [side, setSide] = useState('master')
  const [isLevelMatched, setIsLevelMatched] = useState(false)
  const sourceLufs = useMemo(() => getLoudnessGraph(input.analysis), [input])
  const source = useMemo(() => plan && createPreviewSource({ input, plan, side, isLevelMatched }), [input, plan, side, isLevelMatched])
  // The limiter is easiest to judge on the loudest passage.
  const loudestMs = Math.round(sourceLufs.indexOf(Math.max(...sourceLufs)) / sourceLufs.length * durationMs)
  const preview = useMasterPreview({ source, initialMs: loudestMs })
  const sideOptions = [{ value: 'source', label: `A ${sourceLabel}` }, { value: 'master', label: 'B Master' }]

  return (
    <Panel style={styles.panel}>
      <Row isSpread canWrap>
        <Figure label='Loudness' value={formatLevel(loudness.integratedLufs)} unit='LUFS' />
        <Figure label='True peak' value={formatLevel(loudness.truePeakDb)} unit='dBTP' />
        <Figure label='Range' value={formatLevel(loudness.lra)} unit='LU' />
      </Row>
      <Column gap='xs'>
        <LoudnessGraph
          sourceLufs={sourceLufs}
          masterLufs={plan?.graphLufs}
          targetLufs={targetLufs}
          durationMs={durationMs}
          positionMs={preview.positionMs}
          onSeek={preview.seekTo}
        />
        <Row isSpread>
          <LiveText observable={preview.positionMs} formatValue={formatDuration} characterCount={8} label='Preview position' variant='label' />
          <Text variant='label'>{formatDuration(durationMs)}</Text>
        </Row>
      </Column>
      <Column gap='xs'>
        <Row>
          <PlayButton subject='preview' isPlaying={preview.isPlaying} isDisabled={!plan} onPress={preview.togglePlayback} />
          <View style={styles.fill}>
            <SegmentedControl label='Listen to' options={sideOptions} value={side} onChange={setSide} />
          </View>
        </Row>
        <Row>
          <Text variant='caption' style={styles.fill}>Compare at the same loudness</Text>
          <Toggle label='Compare at the same loudness' value={isLevelMatched} onChange={setIsLevelMatched} />
        </Row>
      </Column>
    </Panel>
  )
}

export function LoudnessPanelSkeleton () {
  return (
    <Panel accessible role='progressbar' aria-label='Loading'>
      <Row isSpread>
        <Skeleton width='32%' height={44} />
        <Skeleton width='28%' height={44} />
        <Skeleton width='22%' height={44} />
      </Row>
      <Skeleton height={GRAPH_HEIGHT + 20} />
      <Skeleton height={48} />
      <Skeleton width='60%' height={28} />
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.xs },
  fill: { flex: 1 }
})
