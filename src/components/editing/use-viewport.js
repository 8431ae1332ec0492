import { useEffect, useMemo, useRef, useState } from 'react'
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clampViewport, fitViewportToRange } from '#app/editing/viewport.js'

const MAX_PINCH_STRETCH = 1.3

function isRedrawNeeded ({ viewport, drawnViewport, isPinching }) {
  'worklet'
  const stretch = Math.max(viewport.spanMs / drawnViewport.spanMs, drawnViewport.spanMs / viewport.spanMs)
  return stretch > (isPinching ? MAX_PINCH_STRETCH : 1) || Math.abs(viewport.startMs - drawnViewport.startMs) > drawnViewport.spanMs / 2
}

/**
 * Returns `[view, drawnViewport]`. Gestures change the shared values of `view` on the UI thread, which moves what is drawn.
 * `drawnViewport` follows in coarse steps, and tells React which range to draw next.
 */
export function useViewport ({ durationMs, initialRange }) {
  const [drawnViewport, setDrawnViewport] = useState(() => fitViewportToRange(initialRange, durationMs))
  const startMs = useSharedValue(drawnViewport.startMs)
  const spanMs = useSharedValue(drawnViewport.spanMs)
  const isPinching = useSharedValue(false)
  const requestedViewport = useSharedValue(drawnViewport)

  const view = useMemo(() => ({
    startMs,
    spanMs,
    isPinching,
    getViewport () {
      'worklet'
      return { startMs: startMs.get(), spanMs: spanMs.get() }
    },
    setViewport (viewport) {
      'worklet'
      startMs.set(viewport.startMs)
      spanMs.set(viewport.spanMs)
    }
  }), [startMs, spanMs, isPinching])

  useAnimatedReaction(() => ({ viewport: { startMs: startMs.get(), spanMs: spanMs.get() }, isPinching: isPinching.get() }), current => {
    if (!isRedrawNeeded({ ...current, drawnViewport: requestedViewport.get() })) return
    requestedViewport.set(current.viewport)
    scheduleOnRN(setDrawnViewport, current.viewport)
  })

  // A view of the whole timeline stays whole when an operation changes its length.
  const previousDurationMs = useRef(durationMs)
  useEffect(() => {
    const viewport = view.getViewport()
    view.setViewport(clampViewport(viewport.spanMs >= previousDurationMs.current ? { startMs: 0, spanMs: durationMs } : viewport, durationMs))
    previousDurationMs.current = durationMs
  }, [view, durationMs])

  return [view, drawnViewport]
}
