import { createId } from '#app/common/create-id.js'
import { createEmitter } from '#app/common/emitter.js'
import { createObservable } from '#app/common/observable.js'
import { createBillingError } from '#app/purchase/billing.js'

const STORAGE_KEY = 'fake-billing/purchase'

export const STORE_OUTCOMES = ['success', 'cancel', 'pending', 'failure', 'unreachable']

/**
 * A Billing whose next result is `outcome`. `storage` stands for the user's store account, and
 * `issueReceipt({ store, id, state })` returns the Receipt of a purchase.
 */
export function createFakeBilling ({ storage, issueReceipt, platform }) {
  const outcome = createObservable('success')
  const changes = createEmitter()

  const loadPurchase = async () => JSON.parse(await storage.getItem(STORAGE_KEY))
  const savePurchase = purchase => storage.setItem(STORAGE_KEY, JSON.stringify(purchase))
  const saveFinishedPurchase = ({ id }) => savePurchase({ id, state: 'finished' })
  const store = platform === 'android' ? 'play' : 'appStore'
  const createReceipt = ({ id, state }) => issueReceipt({ store, id, state: state === 'refunded' ? 'revoked' : 'purchased' })

  function assertReachable () {
    if (outcome.get() === 'unreachable') throw createBillingError('storeUnreachable')
  }

  async function listReceipts (states) {
    assertReachable()
    const purchase = await loadPurchase()
    return states.includes(purchase?.state) ? [await createReceipt(purchase)] : []
  }

  async function changePurchaseState ({ fromState, toState }) {
    const purchase = await loadPurchase()
    if (purchase?.state !== fromState) return
    await savePurchase({ ...purchase, state: toState })
    changes.emit()
  }

  return {
    async getProduct () {
      assertReachable()
      return { price: '£19.99' }
    },

    async buy () {
      assertReachable()
      if (outcome.get() === 'failure') throw createBillingError('failed')
      if (outcome.get() === 'cancel') return { status: 'cancelled' }

      const isPending = outcome.get() === 'pending'
      const purchase = { id: (await loadPurchase())?.id ?? createId(), state: isPending ? 'pending' : 'unfinished' }
      await savePurchase(purchase)
      return isPending ? { status: 'pending' } : { status: 'purchased', receipt: await createReceipt(purchase) }
    },

    restore: () => listReceipts(['unfinished', 'finished']),
    listUnfinished: () => listReceipts(['unfinished']),
    findRefund: async () => store === 'appStore' ? (await listReceipts(['refunded']))[0] ?? null : null,
    finish: saveFinishedPurchase,
    subscribe: changes.subscribe,

    outcome,
    addOwnedPurchase: saveFinishedPurchase,
    forgetPurchase: () => storage.removeItem(STORAGE_KEY),
    approvePendingPurchase: () => changePurchaseState({ fromState: 'pending', toState: 'unfinished' }),
    refundPurchase: () => changePurchaseState({ fromState: 'finished', toState: 'refunded' })
  }
}
