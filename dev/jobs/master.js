import { composeAnalysis } from '#app/analysis/compose.js'
import { composeMastering } from '#app/mastering/compose.js'
import { CEILING_DB, TARGET_LUFS } from '#app/mastering/master-settings.js'
import { runWithSession } from '#dev/job-session.js'

export const usage = '<input.wav> <output.wav> --target-lufs=N --ceiling-db=N'
export const positionalCount = 2
export const options = {
  'target-lufs': { type: 'string', default: String(TARGET_LUFS.initial) },
  'ceiling-db': { type: 'string', default: String(CEILING_DB.initial) }
}

export function runJob ([inputPath, outputPath], values) {
  return runWithSession({ inputPath, outputPath }, async ({ core, session, moveToOutput }) => {
    const { mastering } = composeMastering({ ...core, ...composeAnalysis(core) })
    const { measuredLufs, truePeakDb, lra, renderedPath } = await mastering.createMaster({
      sessionId: session.id, targetLufs: Number(values['target-lufs']), ceilingDb: Number(values['ceiling-db'])
    })
    await moveToOutput(renderedPath)
    return { measuredLufs, truePeakDb, lra }
  })
}
