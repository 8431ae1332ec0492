import * as fileSystem from '@dr.pogodin/react-native-fs'
import * as ffmpegKit from 'ffmpeg-kit-react-native'
import { AppState } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'
import { toByteArray } from 'react-native-quick-base64'
import Share from 'react-native-share'
import { VisionCamera } from 'react-native-vision-camera'
import { VIDEO_BITS_PER_SECOND } from '#app/media/video-capture.js'
import { DARK_COLORS } from '#app/styles/colors.js'
import { createCameraView } from './camera-view.jsx'
import { createFfmpegKitTranscoder } from './ffmpeg-kit-transcoder.js'
import { createMediaPicker } from './media-picker.js'
import { createShareSheet } from './share-sheet.js'
import { createSnapshotTitleRenderer } from './snapshot-title-renderer.js'
import { createTitleSnapshotView } from './title-snapshot-view.jsx'
import { VideoView } from './video-view.jsx'
import { createVisionCamera } from './vision-camera.js'

export function createMediaDevices ({ mediaStore, platform }) {
  const camera = createVisionCamera({ visionCamera: VisionCamera, appState: AppState, mediaStore, bitsPerSecond: VIDEO_BITS_PER_SECOND })
  const titleRenderer = createSnapshotTitleRenderer({ colors: DARK_COLORS, mediaStore, decodeBase64: toByteArray })

  return {
    transcoder: createFfmpegKitTranscoder({ ffmpegKit, mediaStore, platform }),
    mediaPicker: createMediaPicker({ fileSystem, launchImageLibrary, platform }),
    shareSheet: createShareSheet({ share: Share, mediaStore, platform }),
    camera,
    titleRenderer,
    CameraView: createCameraView({ camera }),
    TitleSnapshotView: createTitleSnapshotView({ titleRenderer }),
    VideoView
  }
}
