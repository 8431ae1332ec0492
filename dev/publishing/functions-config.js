const GIGABYTE = 1e9
const HOUR_MS = 3600e3

/** The four services as the local servers offer them: two by tus and two by Content-Range. */
export function getServiceConfigs ({ ports }) {
  const getUrl = (port, path) => `http://127.0.0.1:${port}${path}`
  const tusUpload = { protocol: 'tus', url: getUrl(ports.tus, '/files') }
  const contentRangeUpload = { protocol: 'contentRange', url: getUrl(ports.contentRange, '/uploads') }

  const createConfig = (clientId, { browser = 'webView', ...fields }) => ({
    oauth: {
      clientId,
      browser,
      authorizationUrl: getUrl(ports.oauth, '/auth'),
      tokenUrl: getUrl(ports.oauth, '/token'),
      revocationUrl: getUrl(ports.oauth, '/token/revocation'),
      scope: 'openid offline_access',
      authorizationParameters: { prompt: 'login consent' }
    },
    apiUrl: getUrl(ports.serviceApi, '/api'),
    ...fields
  })

  return {
    videoPlatform: createConfig('videoPlatform', {
      displayName: 'Video platform',
      upload: contentRangeUpload,
      formats: ['video'],
      hasChapters: true,
      hasLiveEvents: true,
      limits: { maxDurationMs: 12 * HOUR_MS, maxTitleLength: 100, maxDescriptionBytes: 5000, maxTagsLength: 500, forbiddenCharacters: '<>' }
    }),
    mixPlatform: createConfig('mixPlatform', {
      displayName: 'Mix platform',
      upload: tusUpload,
      formats: ['aac', 'wav'],
      limits: { maxSizeBytes: 4 * GIGABYTE, maxTitleLength: 100, maxDescriptionBytes: 4000, maxTagCount: 5 }
    }),
    driveA: createConfig('driveA', { displayName: 'Cloud drive A', upload: contentRangeUpload, formats: ['wav', 'aac', 'video'] }),
    driveB: createConfig('driveB', { displayName: 'Cloud drive B', upload: tusUpload, formats: ['wav', 'aac', 'video'], browser: 'system' })
  }
}

export function getFunctionsConfig ({ ports }) {
  return { params: {}, secrets: { PUBLISHING_SERVICES: JSON.stringify(getServiceConfigs({ ports })) } }
}
