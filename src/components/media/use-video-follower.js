import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { createSeekPlanner, findVideoPositionMs, getPlayingSegments } from '#app/media/video-playback.js'
import { selectSessionsById } from '#app/store/library-slice.js'
import { selectPlayer } from '#app/store/player-slice.js'

/**
 * Makes a VideoView show what `player` plays of the Session, through any Edit, Master or Clip.
 * Returns the view's props, and `isOutside`: the play position is before or after the video.
 */
export function useVideoFollower ({ session, videoEndMs }) {
  const { player, clock } = useServices()
  const { asset, isPlaying: isAudioPlaying, isLoading } = useSelector(selectPlayer)
  const segments = useSelector(state => getPlayingSegments(selectSessionsById(state), asset))
  const videoRef = useRef(null)
  const [planner] = useState(() => createSeekPlanner({ clock }))
  const [isLoaded, setIsLoaded] = useState(false)

  const isFollowing = segments.some(segment => segment.sessionId === session.id)
  const getTargetMs = positionMs => isFollowing ? findVideoPositionMs({ session, segments, positionMs, videoEndMs }) : null
  const hasTarget = useObservable(player.positionMs, positionMs => getTargetMs(positionMs) !== null)
  const isPlaying = hasTarget && isAudioPlaying && !isLoading

  // It runs after every render, because a new sync adjustment or play state also moves the target.
  useEffect(() => {
    if (!isLoaded) return
    function followPosition (positionMs) {
      const seekMs = planner.planSeek({ targetMs: getTargetMs(positionMs), isPlaying })
      if (seekMs !== null) videoRef.current?.seekTo(seekMs)
    }
    followPosition(player.positionMs.get())
    return player.positionMs.subscribe(followPosition)
  })

  return {
    isOutside: isFollowing && !hasTarget,
    viewProps: { ref: videoRef, isPlaying, onLoad: () => setIsLoaded(true), onProgress: planner.reportPosition }
  }
}
