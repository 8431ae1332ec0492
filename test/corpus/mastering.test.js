import assert from 'node:assert/strict'
import fs from 'node:fs'
import path from 'node:path'
import { describe, test } from 'node:test'
import { planMaster } from '#app/mastering/master-plan.js'
import { assertNear } from '#test/support/audio/assert-near.js'
import { launchDiskMastering } from '#test/support/audio/launch-mastering.js'
import { WAV_OUTPUT_ARGS, measureLoudness, runFfmpeg } from '#test/support/ffmpeg.js'

const corpusDirectory = process.env.BOOTHTAPE_CORPUS
const { files } = JSON.parse(fs.readFileSync(path.join(corpusDirectory, 'manifest.json')))
const ceilingDb = -1

describe('each track, normalized to -14 LUFS', { concurrency: 2 }, () => {
  for (const { file, expected } of files.filter(({ file }) => file.startsWith('music/'))) {
    test(`${file} masters to -16, -14, -9 and -6 LUFS`, async t => {
      const { mastering, mediaStore, addSession } = await launchDiskMastering(t)
      const filter = `volume=${-14 - expected.ffmpeg_ebur128.integrated_lufs}dB`
      const { stdout } = await runFfmpeg(['-i', path.join(corpusDirectory, file), '-af', filter, ...WAV_OUTPUT_ARGS, '-f', 's24le', '-'])
      const { id: sessionId } = await addSession(stdout)
      const response = await mastering.getResponse(await mastering.openInput({ sessionId }))

      for (const targetLufs of [-16, -14, -9, -6]) {
        const { predictedLufs } = planMaster({ response, targetLufs, ceilingDb })
        const master = await mastering.createMaster({ sessionId, targetLufs, ceilingDb })
        const { integratedLufs, truePeakDb, lra } = await measureLoudness(mediaStore.getAbsolutePath(master.renderedPath))
        await mediaStore.remove(master.renderedPath)
        t.diagnostic(`target ${targetLufs}: predicted ${predictedLufs.toFixed(2)}, ffmpeg ${integratedLufs} LUFS, ${truePeakDb.toFixed(2)} dBTP`)

        if (targetLufs === -6) assertNear(integratedLufs, predictedLufs, 0.5, 'loudness for -6 LUFS')
        else assertNear(integratedLufs, targetLufs, 0.2, `loudness for ${targetLufs} LUFS`)
        assert.ok(truePeakDb <= ceilingDb, `true peak for ${targetLufs} LUFS is ${truePeakDb} dBTP`)
        assertNear(master.measuredLufs, integratedLufs, 0.2, 'stored loudness')
        assertNear(master.truePeakDb, truePeakDb, 0.2, 'stored true peak')
        assertNear(master.lra, lra, 0.5, 'stored loudness range')
      }
    })
  }
})
