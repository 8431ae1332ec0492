import { createPurchase } from './purchase.js'

export function composePurchase ({ store, billing, api, account, notices }) {
  return { purchase: createPurchase({ store, billing, api, account, notices }) }
}
