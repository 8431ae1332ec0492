import { onSchedule } from 'firebase-functions/scheduler'
import { z } from 'zod'
import { readAccount } from '../account/users.js'
import { defineEndpoint } from '../http/endpoint.js'
import { enforceRateLimit } from '../http/rate-limit.js'
import { acknowledgePurchase, retryAcknowledgements } from './acknowledgements.js'
import { bindReceipt } from './receipts.js'
import { createConfiguredAppStore, createConfiguredPlayStore, playServiceAccount } from './store-config.js'

const MAX_TOKEN_LENGTH = 32768
const CHECKS_PER_HOUR = 60

export const verifyPurchase = defineEndpoint({
  options: { secrets: [playServiceAccount] },
  schema: z.object({ store: z.enum(['appStore', 'play']), token: z.string().min(1).max(MAX_TOKEN_LENGTH) }),
  async handler ({ uid, body: { store, token } }) {
    await enforceRateLimit({ name: 'verifyPurchase', key: uid, limit: CHECKS_PER_HOUR, windowMs: 3600000 })
    const storeClient = store === 'appStore' ? createConfiguredAppStore() : createConfiguredPlayStore()
    const { receiptId, isPending, needsAcknowledgement } = await storeClient.verifyPurchase(token)
    if (isPending) return { status: 'pending' }

    await bindReceipt({ uid, receiptId })
    if (needsAcknowledgement) await acknowledgePurchase({ playStore: storeClient, receiptId, token })
    return { status: 'unlocked', ...await readAccount(uid) }
  }
})

export const retryPlayAcknowledgements = onSchedule(
  { schedule: 'every 60 minutes', secrets: [playServiceAccount], timeoutSeconds: 540 },
  () => retryAcknowledgements({ playStore: createConfiguredPlayStore() })
)
