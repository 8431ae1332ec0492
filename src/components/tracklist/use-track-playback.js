import { useSelector } from 'react-redux'
import { useAssetPlayback } from '#app/components/session/use-asset-playback.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { selectPlayer } from '#app/store/player-slice.js'

/** The playback of a Session's original, whose times are those of `session.tracks`, with the index of the current track. */
export function useTrackPlayback (session) {
  const playback = useAssetPlayback(getOriginalAsset(session))
  const trackIndex = useSelector(state => playback.isLoaded ? selectPlayer(state).trackIndex : -1)
  return { ...playback, trackIndex }
}
