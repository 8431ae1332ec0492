import { HttpsError } from 'firebase-functions/https'
import { z } from 'zod'
import { createTokenRefusedError, parseResponse, requestService } from './service-request.js'

const tokenSchema = z.object({ access_token: z.string().min(1), refresh_token: z.string().optional() })
const errorSchema = z.object({ error: z.string() })

function postForm ({ service, url, fields }) {
  const { clientId, clientSecret } = service.oauth
  const body = new URLSearchParams({ ...fields, client_id: clientId, ...(clientSecret && { client_secret: clientSecret }) })
  return requestService({ service, url, method: 'POST', headers: { Accept: 'application/json' }, body, handledStatuses: [400, 401] })
}

async function requestTokens ({ service, fields }) {
  const response = await postForm({ service, url: service.oauth.tokenUrl, fields })
  if (response.status >= 400) {
    const { error } = parseResponse({ service, response, schema: errorSchema })
    if (error === 'invalid_grant') throw createTokenRefusedError(service)
    throw new HttpsError('failed-precondition', `${service.displayName} refused the sign-in (${error}). Try again later.`)
  }
  const tokens = parseResponse({ service, response, schema: tokenSchema })
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null }
}

export function exchangeCode ({ service, code, codeVerifier, redirectUri }) {
  return requestTokens({ service, fields: { grant_type: 'authorization_code', code, code_verifier: codeVerifier, redirect_uri: redirectUri } })
}

export function refreshTokens ({ service, refreshToken }) {
  return requestTokens({ service, fields: { grant_type: 'refresh_token', refresh_token: refreshToken } })
}

/** RFC 7009. Some providers answer 400 for a token that is already invalid, which is the requested outcome. */
export async function revokeToken ({ service, token }) {
  await postForm({ service, url: service.oauth.revocationUrl, fields: { token } })
}
