import { useCompetingGestures, usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler'
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clampNumber } from '#app/common/numbers.js'
import { moveEdge } from '#app/editing/selection.js'
import { anchorViewport, clampViewport, getStepMs } from '#app/editing/viewport.js'
import { HANDLE_SIZE, getHandleX } from './timeline-geometry.js'

const HANDLE_HIT_MARGIN = 26

/** The handle under a touch, as `{ edge, selection, atMs }` at the start of its drag, or null. */
function findHandle ({ x, y, selection, viewport, width, height }) {
  'worklet'
  const start = getHandleX({ selection, edge: 'startMs', ...viewport, width })
  const end = getHandleX({ selection, edge: 'endMs', ...viewport, width })
  const isStartNearer = start.x === end.x ? x < start.x : Math.abs(x - start.x) < Math.abs(x - end.x)
  const handle = isStartNearer ? start : end
  if (Math.abs(x - handle.x) > HANDLE_HIT_MARGIN || Math.abs(y - height / 2) > HANDLE_SIZE.height / 2 + HANDLE_HIT_MARGIN) return null

  const edge = isStartNearer ? 'startMs' : 'endMs'
  const visibleRange = { startMs: Math.round(viewport.startMs), endMs: Math.round(viewport.startMs + viewport.spanMs) }
  const isSelectionHidden = selection.endMs < visibleRange.startMs || selection.startMs > visibleRange.endMs
  return { edge, selection: isSelectionHidden ? visibleRange : selection, atMs: (handle.isVisible ? selection : visibleRange)[edge] }
}

/**
 * A drag moves a handle or scrolls with momentum, a pinch zooms around the fingers, and a tap calls `onSeek`.
 * A dragged selection is written to `shownSelection` at once, and reported through `onSelect`.
 */
export function useTimelineGesture ({ view, shownSelection, draggedHandle, limits, width, height, onSelect, onSeek }) {
  const { durationMs } = limits
  const touch = useSharedValue({ x: 0, y: 0, startMs: 0 })
  const pinchStart = useSharedValue({ anchorMs: 0, spanMs: 1, scale: 1 })

  const pan = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-4, 4],
    failOffsetY: [-14, 14],
    onBegin: event => {
      cancelAnimation(view.startMs)
      touch.set({ x: event.x, y: event.y, startMs: view.startMs.get() })
    },
    onActivate: () => {
      draggedHandle.set(findHandle({ ...touch.get(), selection: shownSelection.get(), viewport: view.getViewport(), width, height }))
    },
    onUpdate: event => {
      if (view.isPinching.get()) return
      const spanMs = view.spanMs.get()
      const offsetMs = (clampNumber(event.x, 0, width) - touch.get().x) / width * spanMs
      const handle = draggedHandle.get()
      if (!handle) return view.setViewport(clampViewport({ startMs: touch.get().startMs - offsetMs, spanMs }, durationMs))

      // A finger at the side of the view takes the edge all the way there, wherever it holds the handle.
      const sideOffsetMs = event.x <= 0 ? -spanMs : event.x >= width ? spanMs : 0
      const stepMs = getStepMs(spanMs)
      const atMs = clampNumber(Math.round((handle.atMs + offsetMs + sideOffsetMs) / stepMs) * stepMs, view.startMs.get(), view.startMs.get() + spanMs)
      const selection = moveEdge({ selection: handle.selection, edge: handle.edge, atMs, limits })
      if (selection.startMs === shownSelection.get().startMs && selection.endMs === shownSelection.get().endMs) return
      shownSelection.set(selection)
      scheduleOnRN(onSelect, selection)
    },
    onDeactivate: event => {
      if (draggedHandle.get() || view.isPinching.get() || event.canceled) return
      const spanMs = view.spanMs.get()
      view.startMs.set(withDecay({ velocity: -event.velocityX / width * spanMs, clamp: [0, durationMs - spanMs] }))
    },
    onFinalize: () => {
      draggedHandle.set(null)
    }
  })

  const pinch = usePinchGesture({
    onActivate: event => {
      cancelAnimation(view.startMs)
      view.isPinching.set(true)
      pinchStart.set({ anchorMs: view.startMs.get() + event.focalX / width * view.spanMs.get(), spanMs: view.spanMs.get(), scale: event.scale })
    },
    onUpdate: event => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (event.numberOfPointers < 2) return
      const { anchorMs, spanMs, scale } = pinchStart.get()
      view.setViewport(anchorViewport({ anchorMs, anchorFraction: event.focalX / width, spanMs: spanMs * scale / event.scale }, durationMs))
    },
    onFinalize: () => {
      view.isPinching.set(false)
    }
  })

  const tap = useTapGesture({
    maxDistance: 8,
    onActivate: event => {
      scheduleOnRN(onSeek, Math.round(view.startMs.get() + event.x / width * view.spanMs.get()))
    }
  })

  return useCompetingGestures(useSimultaneousGestures(pan, pinch), tap)
}
