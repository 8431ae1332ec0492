// A synthetic recording with a click in the sound and a flash in the picture at the same moments, and their detection.
import { getSessionDirectory } from '#app/library/session-record.js'
import { packFrames } from '#app/audio/pcm.js'
import { createWavWriter } from '#app/audio/wav-file.js'
import { runFfmpeg } from '#test/support/ffmpeg.js'

const FLASH_SECONDS = 0.1
const CLICK_FRAMES = 96

async function writeClickTrack ({ mediaStore, path, durationMs, eventsMs }) {
  const writer = createWavWriter({ mediaStore, path })
  for (let startMs = 0; startMs < durationMs; startMs += 1000) {
    const samples = new Float32Array(48 * Math.min(1000, durationMs - startMs))
    for (const eventMs of eventsMs.filter(eventMs => eventMs >= startMs)) samples.fill(0.8, 48 * (eventMs - startMs), 48 * (eventMs - startMs) + CLICK_FRAMES)
    await writer.append(packFrames(samples, samples))
  }
  return writer.finish()
}

/**
 * Adds a Session with a click and a flash at each of `eventsMs`. The camera started `videoOffsetMs` after the sound, and its clock
 * is slow by `videoDriftPpm`. The flash begins on the frame nearest to the event. Pass `videoMs: 0` for no video.
 */
export async function addFlashSession (services, { durationMs, eventsMs, videoOffsetMs = 0, videoDriftPpm = 0, videoMs, size = '64x36', frameRate = 30, ...fields }) {
  const { library, mediaStore } = services
  const { id, audioPath } = library.allocateSession()
  const { frameCount } = await writeClickTrack({ mediaStore, path: audioPath, durationMs, eventsMs })

  const videoPath = videoMs === 0 ? null : `${getSessionDirectory({ audioPath })}/video.mp4`
  if (videoPath) {
    const flashSeconds = eventsMs.map(eventMs => (eventMs - videoOffsetMs) / (1 + videoDriftPpm / 1e6) / 1000 - 0.5 / frameRate)
    const isFlashing = ['0', ...flashSeconds.map(seconds => `between(t,${seconds},${seconds + FLASH_SECONDS})`)].join('+')
    await runFfmpeg([
      '-f', 'lavfi', '-i', `color=black:s=${size}:r=${frameRate}:d=${(videoMs ?? durationMs - videoOffsetMs) / 1000}`,
      '-vf', `drawbox=c=white:t=fill:enable='${isFlashing}'`,
      '-c:v', 'libx264', '-preset', 'veryfast', '-g', String(frameRate), mediaStore.getAbsolutePath(videoPath)
    ])
  }
  return library.addSession({
    id, audioPath, videoPath, frameCount, durationMs, videoOffsetMs, videoDriftPpm, title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', ...fields
  })
}

/** The presentation time of each flash's first frame. */
export async function detectFlashesMs (filePath) {
  const filter = 'scale=16:16,signalstats,metadata=mode=print:key=lavfi.signalstats.YAVG:file=-'
  const { stdout } = await runFfmpeg(['-copyts', '-i', filePath, '-an', '-vf', filter, '-f', 'null', '-'])
  const frames = [...stdout.toString().matchAll(/pts_time:(\S+)\s+\S+YAVG=(\S+)/g)].map(([, seconds, luma]) => ({ atMs: seconds * 1000, isLit: luma > 100 }))
  return frames.filter((frame, index) => frame.isLit && !frames[index - 1]?.isLit).map(frame => frame.atMs)
}

/** The presentation time of each click. */
export async function detectClicksMs (filePath) {
  const { stderr } = await runFfmpeg(['-copyts', '-i', filePath, '-vn', '-af', 'silencedetect=n=0.3:d=0.05', '-f', 'null', '-'])
  // The last silence ends with the file.
  return [...stderr.matchAll(/silence_end: (\S+)/g)].slice(0, -1).map(([, seconds]) => seconds * 1000)
}
