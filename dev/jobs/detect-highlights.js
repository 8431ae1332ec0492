import { composeAnalysis } from '#app/analysis/compose.js'
import { composeEditing } from '#app/editing/compose.js'
import { runWithSession } from '#dev/job-session.js'

export const usage = '<input.wav>'
export const positionalCount = 1
export const options = {}

export function runJob ([inputPath]) {
  return runWithSession({ inputPath }, async ({ core, session }) => {
    const { highlights } = composeEditing({ ...core, ...composeAnalysis(core) })
    const found = await highlights.findHighlights(session.id)
    return { highlights: found.map(({ atMs, score }) => ({ atMs, score })) }
  })
}
