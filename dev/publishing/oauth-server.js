import { generateKeyPairSync } from 'node:crypto'
import express from 'express'
import Provider from 'oidc-provider'
import { REDIRECT_URI } from '#app/publishing/authorization.js'
import { getServiceConfigs } from './functions-config.js'

const HOUR_SECONDS = 3600
const MONTH_SECONDS = 30 * 24 * HOUR_SECONDS

const renderSignInPage = displayName => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${displayName}</title>
<style>
  body { margin: 0; padding: 48px 24px; background: white; font: 16px/1.5 system-ui, sans-serif }
  input, button { box-sizing: border-box; width: 100%; margin: 4px 0 12px; padding: 12px; font: inherit }
</style>
<h1>${displayName}</h1>
<p>This local test server accepts any account name. Boothtape asks to upload to your account.</p>
<form method="post">
  <label>Account name <input name="account" value="dj" required></label>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>`

// A desktop browser cannot open the app's scheme, so the page passes the redirect to the preview that embeds or opened it.
const renderRedirectPage = ({ redirectUrl, ports }) => `<!doctype html><script>
  const redirectUrl = ${JSON.stringify(redirectUrl).replaceAll('<', '\\u003c')}
  const preview = window.opener ?? window.parent
  if (preview === window) location.replace(redirectUrl)
  else preview.postMessage({ redirectUrl }, 'http://127.0.0.1:${ports.preview}')
</script>`

/** An OAuth 2 server with mandatory PKCE, rotating refresh tokens and revocation. */
export function createOAuthServer ({ ports, oauthRecords }) {
  const serviceConfigs = getServiceConfigs({ ports })
  const provider = new Provider(`http://127.0.0.1:${ports.oauth}`, {
    adapter: oauthRecords.Adapter,
    clients: Object.keys(serviceConfigs).map(clientId => ({
      client_id: clientId,
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      id_token_signed_response_alg: 'ES256',
      grant_types: ['authorization_code', 'refresh_token'],
      redirect_uris: [REDIRECT_URI]
    })),
    cookies: { keys: ['local'] },
    jwks: { keys: [generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' })] },
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    findAccount: (context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    // The default error page loads a font from the internet.
    renderError: (context, details) => { context.body = details },
    ttl: { AccessToken: HOUR_SECONDS, IdToken: HOUR_SECONDS, Interaction: HOUR_SECONDS, Session: HOUR_SECONDS, Grant: MONTH_SECONDS, RefreshToken: MONTH_SECONDS }
  })
  allowSchemeWithoutDomain(provider)

  provider.use(async (context, next) => {
    await next()
    const redirectUrl = context.response.get('location')
    if (!redirectUrl?.startsWith(REDIRECT_URI) || context.get('sec-fetch-mode') !== 'navigate') return
    context.status = 200
    context.type = 'html'
    context.body = renderRedirectPage({ redirectUrl, ports })
  })

  async function decideInteraction ({ params }, { account: accountId, decision }) {
    if (decision !== 'allow') return { error: 'access_denied' }
    const grant = new provider.Grant({ accountId, clientId: params.client_id })
    grant.addOIDCScope(params.scope)
    return { login: { accountId }, consent: { grantId: await grant.save() } }
  }

  const app = express()
  app.get('/interaction/:id', async (request, response) => {
    const { params } = await provider.interactionDetails(request, response)
    response.send(renderSignInPage(serviceConfigs[params.client_id].displayName))
  })
  app.post('/interaction/:id', express.urlencoded(), async (request, response) => {
    const interaction = await provider.interactionDetails(request, response)
    await provider.interactionFinished(request, response, await decideInteraction(interaction, request.body))
  })
  app.use(provider.callback())

  /** Express middleware for the other local servers: sets `request.accountId`, or answers 401. */
  async function requireAccessToken (request, response, next) {
    const accessToken = await provider.AccessToken.find(request.get('authorization')?.replace('Bearer ', ''))
    if (!accessToken) return response.sendStatus(401)
    request.accountId = accessToken.accountId
    next()
  }

  return { app, requireAccessToken }
}

// oidc-provider's documented way to relax one client metadata rule.
function allowSchemeWithoutDomain (provider) {
  const { invalidate } = provider.Client.Schema.prototype
  provider.Client.Schema.prototype.invalidate = function (message, code) {
    if (!message.includes('reverse domain name based scheme')) invalidate.call(this, message, code)
  }
}
