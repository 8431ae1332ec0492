import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { createObservable } from '#app/common/observable.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { isSameAsset } from '#app/library/assets.js'
import { selectPlayer } from '#app/store/player-slice.js'

/** Playback controls for one Asset, whether or not the player has it loaded. */
export function useAssetPlayback ({ sessionId, kind, id }) {
  const { player } = useServices()
  const asset = useMemo(() => ({ sessionId, kind, id }), [sessionId, kind, id])
  const isLoaded = useSelector(state => isSameAsset(selectPlayer(state).asset, asset))
  const isPlaying = useSelector(state => isLoaded && selectPlayer(state).isPlaying)
  const positionMs = useMemo(() => isLoaded ? player.positionMs : createObservable(player.getResumePositionMs(asset)), [isLoaded, player, asset])

  return {
    isLoaded,
    isPlaying,
    positionMs,
    togglePlayback: useAction(() => isLoaded ? player.togglePlayback() : player.playAsset(asset)).run,
    playFrom: useAction(atMs => player.playAsset(asset, { atMs })).run,
    seekTo: useAction(atMs => isLoaded ? player.seekTo(atMs) : player.playAsset(asset, { atMs })).run
  }
}
