import { randomUUID } from 'node:crypto'
import { getLoopbackUrl } from '#dev/account/project.js'
import { requestJson } from '#dev/account/request-json.js'
import { ports } from '#test/support/emulator-user.js'

const STACK_STORE_URL = getLoopbackUrl(ports.playStore)

export function issueReceipt (purchase, storeUrl = STACK_STORE_URL) {
  return requestJson(`${storeUrl}/simulator/receipts`, { body: { id: randomUUID(), ...purchase } })
}

export async function isAcknowledged ({ token }, storeUrl = STACK_STORE_URL) {
  return (await requestJson(`${storeUrl}/simulator/purchases/${token}`)).isAcknowledged
}

export const submitReceipt = ({ api }, receipt) => api.callFunction('verifyPurchase', { body: receipt })
