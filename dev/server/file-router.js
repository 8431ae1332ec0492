import express from 'express'

const MAX_WRITE_BYTES = 64 * 1024 * 1024

/** `request.mediaStore` over HTTP. Arguments travel in the query, so that no request needs a CORS preflight. */
export function createFileRouter () {
  const router = express.Router()
  const addJsonRoute = (name, callStore) => router.post(`/files/${name}`, async (request, response) => {
    response.json(await callStore(request.mediaStore, request.query, request.body) ?? null)
  })

  router.use('/files/write', express.raw({ type: () => true, limit: MAX_WRITE_BYTES }))
  addJsonRoute('root', store => store.getAbsolutePath(''))
  addJsonRoute('get', (store, { path }) => store.get(path))
  addJsonRoute('list', (store, { path }) => store.list(path))
  addJsonRoute('remove', (store, { path }) => store.remove(path))
  addJsonRoute('move', (store, { path, toPath }) => store.move(path, toPath))
  addJsonRoute('create-directory', (store, { path }) => store.createDirectory(path))
  addJsonRoute('free-bytes', store => store.getFreeBytes())
  addJsonRoute('write', (store, { path, offset }, body) => store.write(path, Number(offset), body ?? new Uint8Array(0)))

  router.post('/files/read', async ({ mediaStore, query }, response) => {
    response.end(await mediaStore.read(query.path, Number(query.offset), Number(query.length)))
  })
  router.get('/files/content', ({ mediaStore, query }, response) => {
    response.sendFile(mediaStore.getAbsolutePath(query.path), { dotfiles: 'allow' })
  })
  return router
}
