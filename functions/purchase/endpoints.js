import { onSchedule } from 'firebase-functions/scheduler'
import { z } from 'zod'
import { readAccount } from '../account/users.js'
import { defineEndpoint } from '../http/endpoint.js'
import { enforceRateLimit } from '../http/rate-limit.js'
import { acknowledgePurchase, retryAcknowledgements } from './acknowledgements.js'
import { bindReceipt, revokeReceipt } from './receipts.js'
import { createConfiguredAppStore, createConfiguredPlayStore, isPlayConfigured, playServiceAccount } from './store-config.js'

const MAX_TOKEN_LENGTH = 32768
const CHECKS_PER_HOUR = 60

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH)

const limitChecks = uid => enforceRateLimit({ name: 'receiptChecks', key: uid, limit: CHECKS_PER_HOUR, windowMs: 3600000 })

export const verifyPurchase = defineEndpoint({
  options: { secrets: [playServiceAccount] },
  schema: z.object({ store: z.enum(['appStore', 'play']), token: tokenSchema }),
  async handler ({ uid, body: { store, token } }) {
    await limitChecks(uid)
    const storeClient = store === 'appStore' ? createConfiguredAppStore() : createConfiguredPlayStore()
    const { receiptId, signedAtMs, isPending, needsAcknowledgement } = await storeClient.verifyPurchase(token)
    if (isPending) return { status: 'pending' }

    await bindReceipt({ uid, receiptId, signedAtMs })
    if (needsAcknowledgement) await acknowledgePurchase({ playStore: storeClient, receiptId, token })
    return { status: 'unlocked', ...await readAccount(uid) }
  }
})

export const reportAppStoreRefund = defineEndpoint({
  schema: z.object({ token: tokenSchema }),
  async handler ({ uid, body: { token } }) {
    await limitChecks(uid)
    await revokeReceipt(await createConfiguredAppStore().verifyRefund(token))
    return readAccount(uid)
  }
})

function definePlaySchedule (schedule, handler) {
  return onSchedule({ schedule, secrets: [playServiceAccount], timeoutSeconds: 540 }, async () => {
    if (isPlayConfigured()) await handler({ playStore: createConfiguredPlayStore() })
  })
}

export const retryPlayAcknowledgements = definePlaySchedule('every 60 minutes', retryAcknowledgements)

export const applyPlayRefunds = definePlaySchedule('every 6 hours', async ({ playStore }) => {
  for (const refund of await playStore.listRefunds()) await revokeReceipt(refund)
})
