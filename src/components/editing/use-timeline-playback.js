import { useEffect, useId, useRef, useState } from 'react'
import { useSelector, useStore } from 'react-redux'
import { convertFramesToMs } from '#app/audio/format.js'
import { createObservable } from '#app/common/observable.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer } from '#app/store/player-slice.js'

/**
 * Plays `timeline` without a render, and stops when it changes. `positionMs` is an observable playhead that
 * also exists while nothing plays. It counts in the displayed timeline, where `timeline` begins at `offsetMs`.
 */
export function useTimelinePlayback ({ timeline, offsetMs = 0 }) {
  const { player, timelinePreviews } = useServices()
  const store = useStore()
  const key = useId()
  const [positionMs] = useState(() => createObservable(Math.max(0, offsetMs)))
  const currentTimeline = useRef(null)
  const selectIsPlaying = state => selectPlayer(state).previewKey === key && selectPlayer(state).isPlaying
  const isPlaying = useSelector(selectIsPlaying)

  useEffect(() => {
    currentTimeline.current = timeline
    const unsubscribe = player.positionMs.subscribe(atMs => {
      if (selectPlayer(store.getState()).previewKey === key) positionMs.set(atMs + offsetMs)
    })
    return () => {
      currentTimeline.current = null
      unsubscribe()
      player.stopPreview(key)
    }
  }, [player, store, key, positionMs, timeline, offsetMs])

  const isPlayable = atMs => atMs >= offsetMs && atMs < offsetMs + convertFramesToMs(timeline.frameCount)

  const start = useAction(async atMs => {
    const source = await timelinePreviews.openSource(timeline)
    if (currentTimeline.current === timeline) await player.playPreview({ key, source, atMs: isPlayable(atMs) ? atMs - offsetMs : 0 })
  })

  // It reads the store, since a preview that has just stopped leaves the user's own Asset loaded in the player.
  function seekTo (atMs) {
    if (selectIsPlaying(store.getState()) && isPlayable(atMs)) player.seekTo(atMs - offsetMs)
    else player.stopPreview(key)
    positionMs.set(atMs)
  }

  return { positionMs, isPlaying, seekTo, togglePlayback: (atMs = positionMs.get()) => isPlaying ? player.pause() : start.run(atMs) }
}
