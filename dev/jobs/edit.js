import { composeEditing } from '#app/editing/compose.js'
import { runWithSession } from '#dev/job-session.js'

export const usage = '<input.wav> <output.wav> --ops=<JSON>'
export const positionalCount = 2
export const options = { ops: { type: 'string' } }

function parseOperations (json) {
  const message = '--ops must be a JSON array, for example [{"type":"cut","startMs":0,"endMs":1000}]'
  let operations
  try {
    operations = JSON.parse(json)
  } catch (cause) {
    throw new Error(message, { cause })
  }
  if (!Array.isArray(operations)) throw new Error(message)
  return operations
}

export function runJob ([inputPath, outputPath], values) {
  const operations = parseOperations(values.ops)
  return runWithSession({ inputPath, outputPath }, async ({ core, session, moveToOutput }) => {
    const { editor } = composeEditing(core)
    await editor.applyOperations({ sessionId: session.id }, operations)
    await moveToOutput(await editor.renderEdit(await editor.saveEdit({ sessionId: session.id })))
    return { durationMs: core.library.getSession(session.id).edits[0].durationMs }
  })
}
