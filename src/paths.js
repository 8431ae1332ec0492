const createAssetQuery = ({ kind, id }) => `?kind=${kind}&id=${id}`

/** Every address in the app. A page for an Asset reads `kind` and `id` from the query. */
export const paths = {
  library: '/',
  record: '/record',
  routingCheck: '/record/routing-check',
  liveSetup: '/record/live',
  recording: '/recording',
  player: '/player',
  purchase: '/purchase',
  guides: '/guides',
  guide: modelId => `/guides/${modelId}`,

  session: sessionId => `/sessions/${sessionId}`,
  tracklist: sessionId => `/sessions/${sessionId}/tracklist`,
  trackId: sessionId => `/sessions/${sessionId}/tracklist?identify=1`,
  tracklistImport: sessionId => `/sessions/${sessionId}/tracklist/import`,
  editor: (sessionId, editId) => `/sessions/${sessionId}/edit${editId ? `?editId=${editId}` : ''}`,
  mastering: (sessionId, editId) => `/sessions/${sessionId}/master${editId ? `?editId=${editId}` : ''}`,
  clipMaker: (sessionId, atMs) => `/sessions/${sessionId}/clip?atMs=${atMs}`,
  export: asset => `/sessions/${asset.sessionId}/export${createAssetQuery(asset)}`,
  publish: (sessionId, asset) => `/sessions/${sessionId}/publish${asset ? createAssetQuery(asset) : ''}`,

  settings: '/settings',
  connections: '/settings/connections',
  myTracks: '/settings/tracks',
  storage: '/settings/storage',
  privacy: '/settings/privacy',
  licences: '/settings/licences',
  deleteAccount: '/settings/delete-account'
}
