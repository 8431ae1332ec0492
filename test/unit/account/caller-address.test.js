import assert from 'node:assert/strict'
import { test } from 'node:test'
import { getCallerAddress } from '../../../functions/http/caller-address.js'

const readAddress = forwardedFor => getCallerAddress({ get: () => forwardedFor })

test('entries that the caller put in X-Forwarded-For are ignored', () => {
  assert.equal(readAddress('198.51.100.1, 203.0.113.7'), '203.0.113.7')
})

test('IPv6 addresses count as one caller per /64', () => {
  assert.equal(readAddress('2001:db8:1:2:a:b:c:d'), readAddress('2001:db8:1:2::9'))
  assert.notEqual(readAddress('2001:db8:1:2::9'), readAddress('2001:db8:1:3::9'))
})
