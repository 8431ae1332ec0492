import assert from 'node:assert/strict'
import { test } from 'node:test'
import express from 'express'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { createTestEmail, signInTestUser } from '#test/support/emulator-user.js'
import { auth, firestore, signInWithCode } from './local-functions.js'
import { issueReceipt, submitReceipt } from './receipts.js'
import { hashEmail } from '../../../functions/account/keyed-hash.js'

const { defineEndpoint } = await import('../../../functions/http/endpoint.js')

const deleteAccount = ({ api }) => api.callFunction('deleteAccount')

test('deletion removes the Auth user, the User record and the data under it', async () => {
  const account = await signInWithCode(createTestEmail())
  const documents = [`users/${account.user.id}`, `users/${account.user.id}/tracks/track/chunks/first`].map(path => firestore.doc(path))
  await documents[1].set({ isPresent: true })
  await deleteAccount(account)

  await assert.rejects(auth.getUser(account.user.id), { code: 'auth/user-not-found' })
  assert.deepEqual((await firestore.getAll(...documents)).map(snapshot => snapshot.exists), [false, false])
})

test('data that a request writes after the deletion is removed', async testContext => {
  const account = await signInTestUser()
  const document = firestore.doc(`users/${account.uid}/trackId/references`)
  const slowEndpoint = defineEndpoint({
    async handler () {
      await deleteAccount(account)
      await document.set({ trackCount: 1 })
    }
  })
  const server = await startLoopbackServer({ handleRequest: express().use(slowEndpoint) })
  testContext.after(server.stop)

  const response = await fetch(server.url, { method: 'POST', headers: { Authorization: `Bearer ${account.idToken}` } })
  assert.equal(response.status, 200)
  assert.equal((await document.get()).exists, false)
})

test("deletion leaves another account's data", async () => {
  const [deleted, other] = [await signInWithCode(createTestEmail()), await signInWithCode(createTestEmail())]
  await deleteAccount(deleted)
  assert.deepEqual((await other.api.callFunction('getUser')).user, other.user)
})

test("a deleted account's token is refused", async () => {
  const account = await signInWithCode(createTestEmail())
  await deleteAccount(account)
  await assert.rejects(deleteAccount(account), { code: 'unauthenticated', details: { isAccountDeleted: true } })
})

test('deletion keeps only the trial start, under a keyed hash', async () => {
  const account = await signInWithCode(createTestEmail())
  await deleteAccount(account)
  const trial = await firestore.collection('trials').doc(hashEmail(account.user.email)).get()
  assert.deepEqual(Object.keys(trial.data()), ['startedAt'])
})

test('signing up again does not restart the trial', async () => {
  const first = await signInWithCode(createTestEmail())
  await deleteAccount(first)
  const second = await signInWithCode(first.user.email)
  assert.notEqual(second.user.id, first.user.id)
  assert.equal(second.user.trialStartedAt, first.user.trialStartedAt)
})

test('the receipt of a deleted account unlocks the new one', async () => {
  const first = await signInWithCode(createTestEmail())
  const receipt = await issueReceipt({ store: 'appStore' })
  await submitReceipt(first, receipt)
  await deleteAccount(first)

  const second = await signInWithCode(first.user.email)
  assert.equal(second.user.unlocked, false)
  assert.equal((await submitReceipt(second, receipt)).user.unlocked, true)
})
