import { useImperativeHandle, useRef } from 'react'
import Video from 'react-native-video'

const NO_AUDIO_TRACK = { type: 'disabled' }

/** A VideoView. It takes neither the audio session nor the audio focus, which belong to the player and the recorder. */
export function VideoView ({ ref, uri, isPlaying, style, onLoad, onProgress, onError }) {
  const videoRef = useRef(null)
  useImperativeHandle(ref, () => ({ seekTo: positionMs => videoRef.current?.seek(positionMs / 1000) }), [])

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      paused={!isPlaying}
      muted
      selectedAudioTrack={NO_AUDIO_TRACK}
      disableAudioSessionManagement
      disableFocus
      resizeMode='contain'
      style={style}
      onLoad={onLoad}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onError={onError}
    />
  )
}
