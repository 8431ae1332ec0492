import { FileStore } from '@tus/file-store'
import { Server } from '@tus/server'
import express from 'express'

export function createTusServer ({ uploadDirectory, accounts, requireAccessToken }) {
  const getUploads = request => accounts.getAccount(request.runtime.node.req.accountId).uploads
  const tusServer = new Server({
    path: '/files',
    datastore: new FileStore({ directory: uploadDirectory }),
    async onUploadCreate (request, { id, size, metadata }) {
      getUploads(request).set(id, { id, sizeBytes: size, metadata: { ...metadata, tags: JSON.parse(metadata.tags) }, completedAt: null })
      return {}
    },
    async onUploadFinish (request, { id }) {
      getUploads(request).get(id).completedAt = Date.now()
      return {}
    }
  })

  const app = express()
  app.use(requireAccessToken, accounts.injectChunkFault)
  app.post('/files', (request, response) => tusServer.handle(request, response))
  app.all('/files/:id', (request, response) => {
    if (!accounts.getAccount(request.accountId).uploads.has(request.params.id)) return response.sendStatus(404)
    return tusServer.handle(request, response)
  })
  return app
}
