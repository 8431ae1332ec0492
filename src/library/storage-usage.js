import { listAssets, findAssetRecord, isAssetBeingPublished } from './assets.js'

/** The Edits, Masters and Clips that have a file on disk, each with its Session's title and whether an upload uses it. */
function listRenderedAssets (session) {
  return listAssets(session)
    .filter(asset => asset.kind !== 'original')
    .map(asset => {
      const { renderedPath, path } = findAssetRecord(session, asset)
      return { ...asset, sessionTitle: session.title, paths: [renderedPath, path].filter(Boolean), isBeingPublished: isAssetBeingPublished(session, asset) }
    })
    .filter(asset => asset.paths.length > 0)
}

/** What the Sessions occupy on the phone. `renderedAssets` are the largest first. */
export async function measureStorageUsage ({ sessions, mediaStore }) {
  async function sumFileSizes (paths) {
    let totalBytes = 0
    for (const path of paths) totalBytes += (await mediaStore.get(path))?.sizeBytes ?? 0
    return totalBytes
  }

  const renderedAssets = []
  for (const asset of sessions.flatMap(listRenderedAssets)) renderedAssets.push({ ...asset, sizeBytes: await sumFileSizes(asset.paths) })

  return {
    originalBytes: sessions.reduce((totalBytes, session) => totalBytes + session.sizeBytes, 0),
    videoBytes: await sumFileSizes(sessions.flatMap(session => [session.videoPath, session.damagedVideoPath]).filter(Boolean)),
    renderedBytes: renderedAssets.reduce((totalBytes, asset) => totalBytes + asset.sizeBytes, 0),
    freeBytes: await mediaStore.getFreeBytes(),
    renderedAssets: renderedAssets.sort((first, second) => second.sizeBytes - first.sizeBytes)
  }
}
