/**
 * The media devices besides the Transcoder (transcoder.js) and the TitleRenderer (title-card.js).
 *
 * @typedef {object} MediaPicker
 * @property {(options?: { multiple?: boolean }) => Promise<PickedFile[]>} pickAudio Empty when the user cancels.
 * @property {() => Promise<PickedFile|null>} pickVideo
 * @property {() => Promise<PickedFile|null>} pickDocument
 *
 * @typedef {object} PickedFile
 * @property {string} uri For `mediaStore.put`.
 * @property {string} name Empty when the system gives none.
 * @property {number|null} sizeBytes
 * @property {() => Promise<void>} [release] Removes the picker's own temporary copy, never the user's file.
 *
 * @typedef {object} ShareSheet Dismissing the sheet is no error.
 * @property {boolean} canSaveToFiles
 * @property {(file: { path: string, mimeType: string, saveToFiles?: boolean }) => Promise<void>} shareFile
 *   The file must be under the temporary root, and must outlive the call: on Android the receiver reads it later.
 * @property {(text: string) => Promise<void>} shareText
 *
 * @typedef {object} Camera Records no sound and leaves the audio session alone.
 * @property {() => boolean} hasPermission
 * @property {() => Promise<boolean>} requestPermission
 * @property {(options: { position: 'front'|'back' }) => Promise<void>} open Also changes the position of an open camera.
 * @property {() => Promise<void>} close
 * @property {(options: { path: string }) => Promise<CameraRecording>} startRecording Rejects until the previous recording has finished.
 * @property {(listener: (event: 'error'|'background'|'foreground') => void) => () => void} subscribe
 *
 * @typedef {object} CameraRecording
 * @property {() => number} getRecordedMs Can lag behind the picture, and is 0 when unknown.
 * @property {() => Promise<void>} stop
 * @property {Promise<void>} finished Resolves when the file is closed, whatever ended the recording.
 *
 * @typedef {(props: { style: object }) => object} CameraView The picture of the Camera. Mount it only while that is open.
 *
 * @typedef {(props: VideoViewProps) => object} VideoView Always muted. Its ref has `seekTo(positionMs)`.
 *
 * @typedef {object} VideoViewProps
 * @property {string} uri
 * @property {boolean} isPlaying
 * @property {object} style
 * @property {() => void} onLoad
 * @property {(positionMs: number) => void} onProgress
 * @property {() => void} onError
 */
