import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createNetwork } from '#app/device/system/network.js'

function getReportedState (netInfoState) {
  let reportedState
  const netInfo = { configure () {}, addEventListener: listener => listener(netInfoState) }
  createNetwork({ netInfo }).subscribe(state => { reportedState = state })
  return reportedState
}

test('an unknown connection counts as online', () => {
  assert.equal(getReportedState({ type: 'unknown', isConnected: null, details: null }).isOnline, true)
})

test('no connection is offline', () => {
  assert.equal(getReportedState({ type: 'none', isConnected: false, details: null }).isOnline, false)
})

test('an expensive connection is metered', () => {
  assert.equal(getReportedState({ type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } }).isMetered, true)
})
