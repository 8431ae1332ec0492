import { once } from 'node:events'
import path from 'node:path'
import express from 'express'
import { createAccountRouter } from '#dev/account/router.js'
import { createDiskMediaStore } from '#cli/node/disk-media-store.js'
import { createMediaRouter } from '#dev/media/router.js'
import { createFileRouter } from './file-router.js'
import { admitLocalRequests } from './local-requests.js'

const PHONE_ID_PATTERN = /^[a-z0-9]{1,32}$/

/** Gives each preview phone a directory on disk, FFmpeg and the dev logins, under `/phones/<id>`. */
export async function startDevServer ({ ports, dataDirectory, mailServer }) {
  function attachMediaStore (request, response, next) {
    const { phoneId } = request.params
    if (!PHONE_ID_PATTERN.test(phoneId)) throw new RangeError(`phoneId "${phoneId}" must match ${PHONE_ID_PATTERN}`)
    request.mediaStore = createDiskMediaStore({ rootDirectory: path.join(dataDirectory, 'phones', phoneId) })
    next()
  }

  const app = express()
  app.use(admitLocalRequests({ ports }))
  app.use('/phones/:phoneId', attachMediaStore, createFileRouter(), createMediaRouter({ ports }), createAccountRouter({ ports, mailServer }))
  app.use(sendError)

  const server = app.listen(ports.devServer, '127.0.0.1')
  await once(server, 'listening')
  return {
    async stop () {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }
}

function sendError (error, request, response, next) {
  if (response.headersSent) return next(error)
  response.status(error instanceof RangeError ? 400 : 500).json({ message: error.message })
}
