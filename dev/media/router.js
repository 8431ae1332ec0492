import express from 'express'
import { assertConfinedCommand } from './command-guard.js'
import { createSystemTranscoder } from '#cli/node/system-transcoder.js'

const MAX_BODY_BYTES = 64 * 1024 * 1024

const describeError = ({ name, message, exitCode, log }) => ({ name, message, exitCode, log })

/** The system's FFmpeg for a preview phone (see http-transcoder.js), confined to that phone's own files. */
export function createMediaRouter ({ ports }) {
  const transcoder = createSystemTranscoder()
  const router = express.Router()
  const runningCommands = new Map()
  const parseJson = express.json({ type: () => true, limit: '1mb' })
  const getKey = ({ mediaStore, query }) => `${mediaStore.getAbsolutePath('')}/${query.id}`

  function readArgs ({ mediaStore, body }) {
    assertConfinedCommand({ args: body?.args, rootDirectory: mediaStore.getAbsolutePath(''), rtmpPort: ports.rtmp })
    return body.args
  }

  router.post('/transcoder/probe', parseJson, async (request, response) => {
    response.json(await transcoder.probe({ args: readArgs(request) }).then(result => ({ result }), error => ({ error: describeError(error) })))
  })

  // Answers with one JSON object per line: any number of `{ statistics }`, then `{ result }` or `{ error }`.
  router.post('/transcoder/run', parseJson, async (request, response) => {
    const abortController = new AbortController()
    const sendLine = message => response.write(`${JSON.stringify(message)}\n`)
    const command = { args: readArgs(request), signal: abortController.signal, onProgress: statistics => sendLine({ statistics }) }
    const stream = request.body.isStream ? transcoder.startStream(command) : null
    const finished = stream?.finished ?? transcoder.runCommand(command)

    runningCommands.set(getKey(request), { abortController, stream })
    response.on('close', () => abortController.abort())
    response.type('application/x-ndjson').flushHeaders()
    sendLine(await finished.then(result => ({ result }), error => ({ error: describeError(error) })))
    runningCommands.delete(getKey(request))
    response.end()
  })

  const addControlRoute = (name, control) => router.post(`/transcoder/${name}`, express.raw({ type: () => true, limit: MAX_BODY_BYTES }), async (request, response) => {
    const command = runningCommands.get(getKey(request))
    if (command) await control(command, request.body)
    response.json(null)
  })
  addControlRoute('write', ({ stream }, bytes) => bytes && stream?.write(bytes))
  addControlRoute('end', ({ stream }) => stream?.end())
  addControlRoute('cancel', ({ abortController }) => abortController.abort())

  return router
}
