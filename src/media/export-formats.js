export const EXPORT_FORMATS = {
  wav: { label: 'WAV', extension: 'wav', mimeType: 'audio/wav' },
  aac: { label: 'AAC', extension: 'm4a', mimeType: 'audio/mp4' },
  video: { label: 'Video', extension: 'mp4', mimeType: 'video/mp4' }
}

export const AAC_BITRATE_KBPS = 320
