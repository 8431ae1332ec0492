import MoveHorizontal from 'lucide-react-native/icons/move-horizontal'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useImperativeHandle } from 'react'
import { StyleSheet, View } from 'react-native'
import { convertFramesToMs } from '#app/audio/format.js'
import { formatPreciseDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { jumpEdge, stepEdge } from '#app/editing/selection.js'
import { MIN_SPAN_MS, anchorViewport, fitViewportToRange, getStepMs, isTimeVisible } from '#app/editing/viewport.js'
import { useLayoutWidth } from '#app/hooks/use-layout-width.js'
import { useObservableSharedValue } from '#app/hooks/use-observable.js'
import { SPACE } from '#app/styles/tokens.js'
import { EdgeField } from './edge-field.jsx'
import { TimelineOverview } from './timeline-overview.jsx'
import { TimelineRuler } from './timeline-ruler.jsx'
import { TimelineTile } from './timeline-tile.jsx'
import { TimelineTrack } from './timeline-track.jsx'
import { useViewport } from './use-viewport.js'

const ZOOM_FACTOR = 3
const EDGE_LABELS = { startMs: 'Start', endMs: 'End' }

/**
 * Selects a range of `timeline` on a waveform that zooms and scrolls. `playback` comes from useTimelinePlayback.
 * `ref` receives `showRange(range)` and `revealTime(atMs)`.
 */
export function RangeEditor ({ ref, timeline, marks, selection, minLengthMs = 10, maxLengthMs = Infinity, playback, height, onSelect }) {
  const durationMs = convertFramesToMs(timeline.frameCount)
  const limits = { durationMs, minLengthMs, maxLengthMs }
  const [width, onLayout] = useLayoutWidth()
  const [view, drawnViewport] = useViewport({ durationMs, initialRange: selection })
  const playheadMs = useObservableSharedValue(playback.positionMs)

  const showRange = range => view.setViewport(fitViewportToRange(range, durationMs))

  function revealTime (atMs) {
    const viewport = view.getViewport()
    if (!isTimeVisible(viewport, atMs)) view.setViewport(anchorViewport({ anchorMs: atMs, anchorFraction: 0.5, spanMs: viewport.spanMs }, durationMs))
  }

  useImperativeHandle(ref, () => ({ showRange, revealTime }))

  /** Zooms around the playhead when it is visible, else around the centre. */
  function zoomBy (factor) {
    const viewport = view.getViewport()
    const anchorMs = isTimeVisible(viewport, playback.positionMs.get()) ? playback.positionMs.get() : viewport.startMs + viewport.spanMs / 2
    view.setViewport(anchorViewport({ anchorMs, anchorFraction: 0.5, spanMs: viewport.spanMs / factor }, durationMs))
  }

  function selectEdge (edge, nextSelection) {
    onSelect(nextSelection)
    revealTime(nextSelection[edge])
  }

  return (
    <View onLayout={onLayout}>
      <Column>
        <TimelineOverview {...{ timeline, durationMs, view, playheadMs, width }} />
        <TimelineRuler {...{ view, drawnViewport, durationMs, width }} />
        <TimelineTrack {...{ view, selection, limits, playback, playheadMs, width, height, onSelect }}>
          <TimelineTile {...{ timeline, marks, durationMs, view, drawnViewport, width, height }} />
        </TimelineTrack>
      </Column>
      <Row style={styles.toolbar}>
        <Text variant='label' style={styles.length}>Selected {formatPreciseDuration(selection.endMs - selection.startMs)}</Text>
        <IconButton icon={ZoomOut} label='Zoom out' isDisabled={drawnViewport.spanMs >= durationMs} onPress={() => zoomBy(1 / ZOOM_FACTOR)} />
        <IconButton icon={MoveHorizontal} label='Zoom to selection' onPress={() => showRange(selection)} />
        <IconButton icon={ZoomIn} label='Zoom in' isDisabled={drawnViewport.spanMs <= MIN_SPAN_MS} onPress={() => zoomBy(ZOOM_FACTOR)} />
      </Row>
      <Row canWrap>
        {Object.entries(EDGE_LABELS).map(([edge, label]) => (
          <EdgeField
            key={edge}
            label={label}
            atMs={selection[edge]}
            durationMs={durationMs}
            stepMs={getStepMs(drawnViewport.spanMs)}
            positionMs={playback.positionMs}
            onStep={(direction, stepMs) => selectEdge(edge, stepEdge({ selection, edge, direction, stepMs, limits }))}
            onJump={atMs => selectEdge(edge, jumpEdge({ selection, edge, atMs, limits }))}
          />
        ))}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { gap: 0, marginRight: -SPACE.sm },
  length: { flex: 1 }
})
