import { createBrowserMediaPicker, createBrowserShareSheet } from './browser-files.js'
import { VideoView, createLightsCameraView } from './browser-views.jsx'
import { createCanvasTitleRenderer } from './canvas-title-renderer.js'
import { createFakeCamera, createLightsVideoWriter } from './fake-camera.js'
import { createHttpTranscoder } from './http-transcoder.js'

export function createMediaPreviewDevices ({ clock, mediaStore, platform, devServerUrl }) {
  const transcoder = createHttpTranscoder({ devServerUrl })
  const camera = createFakeCamera({ clock, mediaStore, writeVideo: createLightsVideoWriter({ transcoder, mediaStore }) })

  return {
    transcoder,
    camera,
    mediaPicker: createBrowserMediaPicker(),
    shareSheet: createBrowserShareSheet({ mediaStore, platform }),
    titleRenderer: createCanvasTitleRenderer({ mediaStore }),
    CameraView: createLightsCameraView({ camera }),
    VideoView
  }
}
