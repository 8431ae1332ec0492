import { createId } from '#app/common/create-id.js'
import { CancelledError } from '#app/common/errors.js'
import { TranscoderError } from '#app/media/transcoder.js'

/** The preview's Transcoder: the dev server (router.js) runs the same arguments on the system's FFmpeg. */
export function createHttpTranscoder ({ devServerUrl }) {
  async function postRequest (name, { id = '', body }) {
    const response = await fetch(`${devServerUrl}/transcoder/${name}?id=${id}`, { method: 'POST', body })
    if (response.ok) return response
    throw new TranscoderError({ exitCode: null, log: (await response.json()).message })
  }

  function startCommand ({ args, signal, onProgress, isStream }) {
    const id = createId()
    const started = postRequest('run', { id, body: JSON.stringify({ args, isStream }) })
    // `finished` reports whatever makes a control request fail.
    const sendControl = (name, body) => started.then(() => postRequest(name, { id, body })).then(response => response.text()).then(() => {}, () => {})
    const cancelCommand = () => sendControl('cancel')
    if (signal?.aborted) cancelCommand()
    signal?.addEventListener('abort', cancelCommand)

    async function readOutcome () {
      const outcome = await readMessages(await started, onProgress)
      if (signal?.aborted) throw new CancelledError()
      return unwrapOutcome(outcome)
    }

    return {
      write: bytes => sendControl('write', new Blob([bytes])),
      end: () => { sendControl('end') },
      finished: readOutcome().finally(() => signal?.removeEventListener('abort', cancelCommand))
    }
  }

  return {
    h264Encoder: 'libx264',
    runCommand: command => startCommand(command).finished,
    startStream: command => startCommand({ ...command, isStream: true }),
    probe: async ({ args }) => unwrapOutcome(await (await postRequest('probe', { body: JSON.stringify({ args }) })).json())
  }
}

/** Passes on each `{ statistics }` line, and resolves to the last line. */
async function readMessages (response, onProgress) {
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader()
  let partialLine = ''
  let message = { error: { name: 'Error', message: 'the dev server closed the connection' } }
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split('\n')
    partialLine = lines.pop()
    for (const parsedLine of lines.map(line => JSON.parse(line))) {
      if (parsedLine.statistics) onProgress?.(parsedLine.statistics)
      else message = parsedLine
    }
  }
  return message
}

function unwrapOutcome ({ result, error }) {
  if (!error) return result
  throw error.name === 'TranscoderError' ? new TranscoderError(error) : new Error(error.message)
}
