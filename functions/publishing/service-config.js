import * as logger from 'firebase-functions/logger'
import { z } from 'zod'

export const SERVICE_IDS = ['videoPlatform', 'mixPlatform', 'driveA', 'driveB']

// Tokens travel to these addresses, so plain HTTP is accepted only where it cannot leave the machine.
const secureUrl = z.url({ abort: true }).refine(text => {
  const { protocol, hostname } = new URL(text)
  return protocol === 'https:' || (protocol === 'http:' && hostname === '127.0.0.1')
}, 'must use https')
const limit = z.number().int().positive().optional()

const serviceSchema = z.strictObject({
  displayName: z.string().min(1),
  oauth: z.strictObject({
    authorizationUrl: secureUrl,
    tokenUrl: secureUrl,
    revocationUrl: secureUrl,
    clientId: z.string().min(1),
    clientSecret: z.string().optional(),
    scope: z.string(),
    authorizationParameters: z.record(z.string(), z.string()).default({}),
    browser: z.enum(['webView', 'system']).default('webView')
  }),
  upload: z.strictObject({
    protocol: z.enum(['tus', 'contentRange']),
    url: secureUrl,
    extraOrigins: z.array(secureUrl).default([])
  }),
  apiUrl: secureUrl,
  formats: z.array(z.enum(['wav', 'aac', 'video'])).min(1),
  hasChapters: z.boolean().default(false),
  hasLiveEvents: z.boolean().default(false),
  limits: z.strictObject({
    maxSizeBytes: limit,
    maxDurationMs: limit,
    maxTitleLength: limit,
    maxDescriptionBytes: limit,
    maxTagCount: limit,
    maxTagsLength: limit,
    forbiddenCharacters: z.string().optional()
  }).default({})
})

/** The valid services of the `PUBLISHING_SERVICES` secret. An invalid one is logged and left out, so that the others keep working. */
export function parseServices (configsById) {
  return SERVICE_IDS.filter(id => configsById[id]).flatMap(id => {
    const { data, error } = serviceSchema.safeParse(configsById[id])
    if (error) logger.error(`PUBLISHING_SERVICES.${id} is invalid: ${z.prettifyError(error)}`)
    return error ? [] : [{ id, ...data }]
  })
}

/** What the app may know of a service. */
export function getPublicService ({ id, displayName, oauth, formats, hasChapters, hasLiveEvents, limits }) {
  const authorizationUrl = new URL(oauth.authorizationUrl)
  const parameters = { ...oauth.authorizationParameters, client_id: oauth.clientId, scope: oauth.scope }
  for (const [name, value] of Object.entries(parameters)) authorizationUrl.searchParams.set(name, value)
  return { id, displayName, authorizationUrl: authorizationUrl.href, browser: oauth.browser, formats, hasChapters, hasLiveEvents, limits }
}

export function isConfiguredUrl ({ oauth, upload, apiUrl }, url) {
  const { origin } = new URL(url)
  return [oauth.tokenUrl, oauth.revocationUrl, upload.url, ...upload.extraOrigins, apiUrl].some(configuredUrl => new URL(configuredUrl).origin === origin)
}
