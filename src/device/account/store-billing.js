import { CancelledError } from '#app/common/errors.js'
import { createBillingError } from '#app/purchase/billing.js'

/**
 * Billing over the StoreBilling bridge, whose `events` is a NativeEventEmitter. The bridge returns transactions as
 * `{ id, token }` and rejects with `cancelled`, `pending`, `alreadyOwned` or a code of `createBillingError`.
 * @returns {import('#app/purchase/billing.js').Billing}
 */
export function createStoreBilling ({ bridge, events, platform, productId }) {
  const store = platform === 'ios' ? 'appStore' : 'play'
  const toReceipt = ({ id, token }) => ({ store, id, token })

  function throwBillingError (error) {
    throw error.code === 'cancelled' ? new CancelledError() : createBillingError(error.code, error)
  }

  async function restore () {
    return (await bridge.restore(productId).catch(throwBillingError)).map(toReceipt)
  }

  return {
    restore,

    getProduct: () => bridge.getProduct(productId).catch(throwBillingError),

    async buy () {
      try {
        return { status: 'purchased', receipt: toReceipt(await bridge.buy(productId)) }
      } catch (error) {
        if (error.code === 'cancelled' || error.code === 'pending') return { status: error.code }
        // StoreKit returns the earlier transaction of an owned product, while Play refuses the purchase.
        const [receipt] = error.code === 'alreadyOwned' ? await restore() : []
        return receipt ? { status: 'purchased', receipt } : throwBillingError(error)
      }
    },

    async listUnfinished () {
      return (await bridge.listUnfinished(productId).catch(throwBillingError)).map(toReceipt)
    },

    async findRefund () {
      const transaction = store === 'appStore' && await bridge.findRefund(productId).catch(throwBillingError)
      return transaction ? toReceipt(transaction) : null
    },

    async finish (receipt) {
      // The server acknowledges a Play purchase.
      if (store === 'appStore') await bridge.finish(receipt.id)
    },

    subscribe (listener) {
      const subscription = events.addListener('storePurchasesChanged', () => listener())
      return () => subscription.remove()
    }
  }
}
