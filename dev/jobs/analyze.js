import { composeAnalysis } from '#app/analysis/compose.js'
import { runWithSession } from '#dev/job-session.js'

export const usage = '<input.wav>'
export const positionalCount = 1
export const options = {}

export function runJob ([inputPath]) {
  return runWithSession({ inputPath }, async ({ core, session }) => {
    const { analyses } = composeAnalysis(core)
    return (await analyses.open(session.audioPath)).loudness
  })
}
