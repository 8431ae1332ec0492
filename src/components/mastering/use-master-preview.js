import { useCallback, useEffect, useState } from 'react'
import { useSelector } from 'react-redux'
import { convertFramesToMs } from '#app/audio/format.js'
import { getUserMessage } from '#app/common/errors.js'
import { createObservable } from '#app/common/observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer } from '#app/store/player-slice.js'

const PREVIEW_KEY = 'mastering'

const selectIsPreviewPlaying = state => selectPlayer(state).previewKey === PREVIEW_KEY && selectPlayer(state).isPlaying

/** Plays the AudioSource `source` from `initialMs`. When `source` changes, the sound continues from the same position. */
export function useMasterPreview ({ source, initialMs }) {
  const { player, store, notices } = useServices()
  const [positionMs] = useState(() => createObservable(initialMs))
  const isPlaying = useSelector(selectIsPreviewPlaying)

  // Not useAction: a switch must replace a start that is still pending, and not be ignored.
  const play = useCallback(() => {
    const atMs = positionMs.get() < convertFramesToMs(source.frameCount) ? positionMs.get() : 0
    player.playPreview({ key: PREVIEW_KEY, source, atMs }).catch(error => notices.emit({ tone: 'error', message: getUserMessage(error) }))
  }, [player, notices, positionMs, source])

  useEffect(() => {
    if (source && selectIsPreviewPlaying(store.getState())) play()
  }, [store, source, play])

  useEffect(() => {
    const unsubscribe = player.positionMs.subscribe(atMs => {
      if (selectIsPreviewPlaying(store.getState())) positionMs.set(atMs)
    })
    return () => {
      unsubscribe()
      player.stopPreview(PREVIEW_KEY)
    }
  }, [player, store, positionMs])

  function seekTo (atMs) {
    positionMs.set(atMs)
    if (isPlaying) play()
  }

  return { positionMs, isPlaying, seekTo, togglePlayback: () => isPlaying ? player.pause() : play() }
}
