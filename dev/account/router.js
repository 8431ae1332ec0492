import express from 'express'
import { getLoopbackUrl } from './project.js'
import { requestJson } from './request-json.js'
import { createTestLogin, setTrialDay } from './test-logins.js'

/** The routes under `/account` that the preview's account devices and the dev panel call. */
export function createAccountRouter ({ ports, mailServer }) {
  const router = express.Router()
  router.use('/account', express.json())

  router.get('/account/messages', (request, response) => {
    response.json(mailServer.listMessages())
  })
  router.post('/account/test-login', async (request, response) => {
    response.json(await createTestLogin({ ports, email: request.body.email }))
  })
  router.post('/account/trial-day', async (request, response) => {
    await setTrialDay({ ports, uid: request.body.uid, day: request.body.day })
    response.json({})
  })
  router.post('/account/receipts', async (request, response) => {
    response.json(await requestJson(`${getLoopbackUrl(ports.playStore)}/simulator/receipts`, { body: request.body }))
  })
  return router
}
