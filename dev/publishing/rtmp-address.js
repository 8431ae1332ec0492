export const STREAM_KEY = 'local-stream-key'

export const getRtmpUrl = port => `rtmp://127.0.0.1:${port}/live`
