import path from 'node:path'
import express from 'express'
import { STREAM_KEY, getRtmpUrl } from './rtmp-address.js'

const PROCESSING_MS = 1000

/** The JSON contract of docs/publishing.md under /api, the uploaded files under /published, and test controls under /control. */
export function createServiceApi ({ ports, uploadDirectory, accounts, oauthRecords, requireAccessToken }) {
  const app = express()

  app.use('/api', requireAccessToken)
  app.get('/api/account', (request, response) => response.json({ label: request.accountId }))
  app.get('/api/upload-status', (request, response) => {
    const upload = accounts.getAccount(request.accountId).uploads.get(request.query.uploadUrl.split('/').at(-1))
    if (!upload?.completedAt) return response.sendStatus(404)
    if (Date.now() - upload.completedAt < PROCESSING_MS) return response.json({ state: 'processing' })
    response.json({ state: 'done', url: `http://127.0.0.1:${ports.serviceApi}/published/${upload.id}/${encodeURIComponent(upload.metadata.filename)}` })
  })
  app.get('/api/live-events', (request, response) => response.json({
    events: [
      { id: 'default', title: 'Default stream key' },
      { id: 'scheduled', title: 'Scheduled stream', startsAt: new Date(new Date().setHours(22, 0, 0, 0)).toISOString() }
    ]
  }))
  app.get('/api/live-events/:id/ingest', (request, response) => response.json({ url: getRtmpUrl(ports.rtmp), streamKey: STREAM_KEY }))

  app.get('/published/:id/:filename', ({ params }, response) => {
    response.type(path.extname(params.filename)).sendFile(params.id, { root: uploadDirectory })
  })

  app.get('/control/:accountId', ({ params }, response) => {
    const { uploads, receivedBytes } = accounts.getAccount(params.accountId)
    response.json({ uploads: [...uploads.values()], receivedBytes, refreshTokenCount: oauthRecords.countRefreshTokens(params.accountId) })
  })
  app.post('/control/:accountId', express.json(), ({ params, body }, response) => {
    if (body.faults) accounts.getAccount(params.accountId).faults = body.faults
    if (body.forgetUploads) accounts.getAccount(params.accountId).uploads.clear()
    if (body.expireAccessTokens) oauthRecords.expireAccessTokens(params.accountId)
    if (body.revokeAccess) oauthRecords.revokeAccess(params.accountId)
    response.sendStatus(204)
  })

  return app
}
