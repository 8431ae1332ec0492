import { useMemo } from 'react'
import { useSelector } from 'react-redux'
import { useAssetPlayback } from '#app/components/session/use-asset-playback.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { createPositionMapper } from '#app/player/position-mapper.js'
import { selectCurrentTrack, selectPlayer } from '#app/store/player-slice.js'

/**
 * The playback of a Session in the times of `session.tracks`, which are those of its original. The position and the
 * current track also follow a loaded Edit, Master or Clip. A jump plays the original, because only that has every track.
 */
export function useTrackPlayback (session) {
  const { library } = useServices()
  const loadedAsset = useSelector(state => selectPlayer(state).asset?.sessionId === session.id ? selectPlayer(state).asset : null)
  const currentTrackId = useSelector(state => loadedAsset && selectCurrentTrack(state)?.id)
  const { playFrom, seekTo } = useAssetPlayback(getOriginalAsset(session))
  const { isPlaying, togglePlayback, positionMs: assetPositionMs } = useAssetPlayback(loadedAsset ?? getOriginalAsset(session))

  const positionMs = useMemo(() => {
    if (!loadedAsset || loadedAsset.kind === 'original') return assetPositionMs
    const toAsset = getOriginalAsset({ id: loadedAsset.sessionId })
    const mapPositionMs = createPositionMapper({ sessions: library.getSessionsById(), fromAsset: loadedAsset, toAsset })
    return {
      get: () => mapPositionMs(assetPositionMs.get()),
      subscribe: listener => assetPositionMs.subscribe(atMs => listener(mapPositionMs(atMs)))
    }
  }, [library, loadedAsset, assetPositionMs])

  return { isPlaying, positionMs, currentTrackId, togglePlayback, playFrom, seekTo }
}
