import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'
import { clampNumber } from '#app/common/numbers.js'

/**
 * A tap or a horizontal drag across `width`, reported as a fraction from 0 to 1.
 * A vertical drag is left to the enclosing scroll view.
 */
export function useScrubGesture ({ width, inset = 0, isEnabled = true, onMove, onRelease }) {
  const getFraction = event => clampNumber((event.x - inset) / Math.max(1, width - 2 * inset), 0, 1)

  const pan = usePanGesture({
    enabled: isEnabled,
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onUpdate: event => onMove(getFraction(event)),
    onDeactivate: event => onRelease(getFraction(event))
  })
  const tap = useTapGesture({
    enabled: isEnabled,
    runOnJS: true,
    maxDistance: 8,
    onActivate: event => onRelease(getFraction(event))
  })

  return useCompetingGestures(pan, tap)
}
