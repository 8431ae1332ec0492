import { useEffect, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'
import { useObservable } from '#app/hooks/use-observable.js'

const FILL = { position: 'absolute', width: '100%', height: '100%' }
const LIGHTS_BY_POSITION = {
  back: 'linear-gradient(120deg, #130c09, #c22d14 35%, #2a1240 70%, #ffb938)',
  front: 'radial-gradient(circle at 50% 45%, #ffb938, #c22d14 25%, #2a1240 60%, #130c09)'
}

/** The CameraView of a fake camera: club lights, which differ by position. */
export function createLightsCameraView ({ camera }) {
  return function CameraView ({ style }) {
    const { position } = useObservable(camera.state)
    return <View style={style}><div style={{ ...FILL, background: LIGHTS_BY_POSITION[position] }} /></View>
  }
}

export function VideoView ({ ref, uri, isPlaying, style, onLoad, onProgress, onError }) {
  const videoRef = useRef(null)
  useImperativeHandle(ref, () => ({ seekTo: positionMs => { videoRef.current.currentTime = positionMs / 1000 } }), [])

  useEffect(() => {
    // A pause before playback has begun rejects `play`.
    if (isPlaying) videoRef.current.play().catch(() => {})
    else videoRef.current.pause()
  }, [isPlaying])

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        crossOrigin='anonymous'
        muted
        playsInline
        style={FILL}
        onLoadedMetadata={onLoad}
        onTimeUpdate={event => onProgress(event.target.currentTime * 1000)}
        onError={onError}
      />
    </View>
  )
}
