import { clampNumber } from '#app/common/numbers.js'

export const HANDLE_SIZE = { width: 14, height: 56 }

export function convertTimeToX ({ atMs, startMs, spanMs, width }) {
  'worklet'
  return (atMs - startMs) / spanMs * width
}

/** The centre of an Edge's handle. When the Edge is out of view, its handle waits at the side of the view that it bounds. */
export function getHandleX ({ selection, edge, startMs, spanMs, width }) {
  'worklet'
  const x = convertTimeToX({ atMs: selection[edge], startMs, spanMs, width })
  const isVisible = x > -1 && x < width + 1
  const sideX = edge === 'startMs' ? 0 : width
  return { isVisible, x: clampNumber(isVisible ? x : sideX, HANDLE_SIZE.width / 2, width - HANDLE_SIZE.width / 2) }
}
