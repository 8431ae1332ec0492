import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import express from 'express'

const CHUNK_GRANULARITY_BYTES = 256 * 1024
const RESUME_INCOMPLETE = 308

/** The `Content-Range` convention: POST the metadata, PUT the chunks, and PUT an empty body to read the offset. */
export function createContentRangeServer ({ uploadDirectory, accounts, requireAccessToken }) {
  const getFilePath = upload => path.join(uploadDirectory, upload.id)

  async function createUpload (request, response) {
    const upload = { id: randomUUID(), sizeBytes: Number(request.get('x-upload-content-length')), metadata: request.body, completedAt: null }
    await fs.writeFile(getFilePath(upload), '')
    accounts.getAccount(request.accountId).uploads.set(upload.id, upload)
    response.location(`http://${request.get('host')}/uploads/${upload.id}`).sendStatus(200)
  }

  async function findUpload (request, response, next) {
    request.upload = accounts.getAccount(request.accountId).uploads.get(request.params.id)
    const stats = request.upload && await fs.stat(getFilePath(request.upload)).catch(() => null)
    if (!stats) return response.sendStatus(404)
    request.storedBytes = stats.size
    next()
  }

  async function storeChunk (request, response) {
    const { upload, body } = request
    let { storedBytes } = request
    const [, first, last, total] = /^bytes (?:(\d+)-(\d+)|\*)\/(\d+)$/.exec(request.get('content-range'))?.map(Number) ?? []
    if (total !== upload.sizeBytes) return response.sendStatus(400)

    if (first === storedBytes) {
      const isAligned = last + 1 === total || body.length % CHUNK_GRANULARITY_BYTES === 0
      if (!isAligned || body.length !== last - first + 1) return response.sendStatus(400)
      await fs.writeFile(getFilePath(upload), body, { flag: 'a' })
      storedBytes += body.length
    }
    if (storedBytes === upload.sizeBytes) {
      upload.completedAt ??= Date.now()
      return response.status(201).end()
    }
    if (storedBytes > 0) response.set('Range', `bytes=0-${storedBytes - 1}`)
    response.status(RESUME_INCOMPLETE).end()
  }

  const app = express()
  app.use(requireAccessToken, accounts.injectChunkFault)
  app.post('/uploads', express.json(), createUpload)
  app.put('/uploads/:id', express.raw({ type: () => true, limit: '32mb' }), findUpload, storeChunk)
  app.delete('/uploads/:id', findUpload, async (request, response) => {
    await fs.rm(getFilePath(request.upload))
    response.sendStatus(204)
  })
  return app
}
