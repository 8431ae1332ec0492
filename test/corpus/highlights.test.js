import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { findSourceHighlights } from '#test/support/editing/drop-trials.js'
import { WAV_OUTPUT_ARGS, runFfmpeg } from '#test/support/ffmpeg.js'

const corpusDirectory = process.env.BOOTHTAPE_CORPUS
const { files } = JSON.parse(fs.readFileSync(path.join(corpusDirectory, 'manifest.json')))
const trackPaths = files.filter(({ file }) => file.startsWith('music/')).map(({ file }) => path.join(corpusDirectory, file))

const BASS_RETURN_S = 50

async function findTrackHighlights (trackPath, { filter = 'anull', args = [] } = {}) {
  const { stdout } = await runFfmpeg(['-i', trackPath, '-vn', ...args, '-af', `volume=-6dB,${filter}`, ...WAV_OUTPUT_ARGS, '-f', 's24le', '-'])
  const readFrames = async (startFrame, frameCount) => new Uint8Array(stdout.subarray(startFrame * 6, (startFrame + frameCount) * 6))
  return findSourceHighlights({ frameCount: stdout.length / 6, readFrames })
}

async function measureMeanDb (trackPath, { startS, lengthS, filter }) {
  const { stderr } = await runFfmpeg(['-ss', String(startS), '-t', String(lengthS), '-i', trackPath, '-vn', '-af', `${filter},volumedetect`, '-f', 'null', '-'])
  return Number(/mean_volume: (\S+)/.exec(stderr)[1])
}

/** ffmpeg's own measure of how much the level rises at a Highlight: of the bass for a drop, and of the whole mix for a peak. */
async function measureRiseDb (trackPath, { atMs, kind }) {
  const { lengthS, filter } = kind === 'drop' ? { lengthS: 4, filter: 'lowpass=120,lowpass=120' } : { lengthS: 8, filter: 'highpass=40,treble=g=4:f=1700' }
  const [beforeDb, afterDb] = await Promise.all([atMs / 1000 - lengthS, atMs / 1000].map(startS => measureMeanDb(trackPath, { startS, lengthS, filter })))
  return afterDb - beforeDb
}

test('ffmpeg measures a rise in level at every highlight of the real tracks', async t => {
  let highlightCount = 0
  for (const trackPath of trackPaths) {
    for (const highlight of await findTrackHighlights(trackPath)) {
      const riseDb = await measureRiseDb(trackPath, highlight)
      const description = `${path.basename(trackPath)}: ${highlight.kind} at ${highlight.atMs} ms rises ${riseDb.toFixed(1)} dB`
      t.diagnostic(description)
      assert.ok(riseDb >= (highlight.kind === 'drop' ? 3 : 0.5), description)
      highlightCount++
    }
  }
  assert.ok(highlightCount >= trackPaths.length / 2)
})

test('the end of a 16 s bass cut is found within 2 s in at least 90% of the real tracks', async t => {
  const highpass = `highpass=f=300:enable='between(t,${BASS_RETURN_S - 16},${BASS_RETURN_S})'`
  const missedNames = []
  for (const trackPath of trackPaths) {
    const highlights = await findTrackHighlights(trackPath, { filter: `${highpass},${highpass}`, args: ['-t', '80'] })
    if (!highlights.some(({ atMs }) => Math.abs(atMs - BASS_RETURN_S * 1000) <= 2000)) missedNames.push(path.basename(trackPath))
  }
  t.diagnostic(`found in ${trackPaths.length - missedNames.length} of ${trackPaths.length} tracks`)
  assert.ok(missedNames.length <= 0.1 * trackPaths.length, `missed in ${missedNames}`)
})
