import { useLayoutEffect, useRef, useState } from 'react'
import { callback } from 'react-native-nitro-modules'
import { NativePreviewView } from 'react-native-vision-camera'

export function createCameraView ({ camera }) {
  return function CameraView ({ style }) {
    const nativeViewRef = useRef(null)
    const [hybridRef] = useState(() => callback(nativeView => { nativeViewRef.current = nativeView }))

    // Android's view keeps its claim on the preview after it is removed, and the camera would wait for its surface.
    useLayoutEffect(() => () => {
      if (nativeViewRef.current) nativeViewRef.current.previewOutput = undefined
    }, [])

    // Only the `compatible` mode is clipped by a scrolling parent on Android.
    return <NativePreviewView hybridRef={hybridRef} previewOutput={camera.getPreviewOutput()} resizeMode='contain' implementationMode='compatible' style={style} />
  }
}
