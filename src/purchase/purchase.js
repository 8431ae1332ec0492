import { CancelledError, UserError } from '#app/common/errors.js'
import { selectIsUnlocked } from '#app/store/account-slice.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { observeStore } from '#app/store/observe-store.js'

const VERIFY_TIMEOUT_MS = 30000

/**
 * Buys and restores the unlock. A purchase is finished only after the server has judged it, so the store itself
 * keeps one that a crash or a lost signal interrupted, and offers it again at the next launch.
 */
export function createPurchase ({ store, billing, api, account, notices }) {
  const disposal = new AbortController()
  let subscriptions = []

  async function verifyReceipt (receipt) {
    const body = { store: receipt.store, token: receipt.token }
    const { status, ...response } = await api.callFunction('verifyPurchase', { body, timeoutMs: VERIFY_TIMEOUT_MS, signal: disposal.signal })
    if (status === 'unlocked') {
      await account.updateUser(response)
      // A purchase that stays unfinished is only verified once more.
      await billing.finish(receipt).catch(() => {})
    }
    return status
  }

  /** One good receipt is enough: a refunded purchase can be listed beside its replacement. */
  async function verifyReceipts (receipts) {
    let isPending = false
    let failure = null
    for (const receipt of receipts) {
      try {
        if (await verifyReceipt(receipt) === 'unlocked') return 'unlocked'
        isPending = true
      } catch (error) {
        failure = error
      }
    }
    if (isPending) return 'pending'
    if (failure) throw failure
    return 'nothingToRestore'
  }

  async function deliverUnfinished () {
    const wasUnlocked = selectIsUnlocked(store.getState())
    try {
      const status = await verifyReceipts(await billing.listUnfinished())
      if (status === 'unlocked' && !wasUnlocked) notices.emit({ tone: 'success', message: 'Your purchase went through. Boothtape is unlocked.' })
    } catch {
      // The purchase stays unfinished, and Restore shows the user the reason.
    }
  }

  async function reportRefund () {
    try {
      const receipt = selectIsUnlocked(store.getState()) && await billing.findRefund()
      if (receipt) await account.updateUser(await api.callFunction('reportAppStoreRefund', { body: { token: receipt.token }, signal: disposal.signal }))
    } catch {
      // The store keeps the refund, so the next launch reports it again.
    }
  }

  async function synchronizePurchases () {
    await deliverUnfinished()
    await reportRefund()
  }

  return {
    async activate () {
      subscriptions = [
        billing.subscribe(synchronizePurchases),
        observeStore(store, selectIsOnline, isOnline => { if (isOnline) synchronizePurchases() })
      ]
      synchronizePurchases()
    },

    async dispose () {
      disposal.abort()
      for (const unsubscribe of subscriptions) unsubscribe()
    },

    getProduct: () => billing.getProduct(),

    /** Resolves to 'unlocked', 'cancelled' or 'pending'. Rejects with code `unconfirmed` when only the server's check is missing. */
    async buy () {
      const { status, receipt } = await billing.buy()
      if (status !== 'purchased') return status
      try {
        return await verifyReceipt(receipt)
      } catch (cause) {
        if (!cause.isTransient) throw cause
        throw new UserError('The store has your purchase, but Boothtape could not confirm it yet. It will try again when you reconnect or reopen the app. You will not pay twice.', { code: 'unconfirmed', cause })
      }
    },

    /** Resolves to 'unlocked', 'cancelled', 'pending' or 'nothingToRestore'. */
    async restore () {
      try {
        return await verifyReceipts(await billing.restore())
      } catch (error) {
        if (error instanceof CancelledError) return 'cancelled'
        throw error
      }
    }
  }
}
