import { isSameAsset, listAssets } from '#app/library/assets.js'

/** "Original", "Edit 2" or the title of a Clip. */
export const getVersionTitle = (session, asset) => listAssets(session).find(version => isSameAsset(version, asset))?.title
