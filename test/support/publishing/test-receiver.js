import path from 'node:path'
import { startLoopbackServer } from '#dev/publishing/loopback-server.js'
import { receiveRtmpStream } from '#dev/publishing/rtmp-receiver.js'
import { createTemporaryDirectory } from '../temporary-directory.js'

async function findFreePort () {
  const { url, stop } = await startLoopbackServer({ handleRequest: () => {} })
  await stop()
  return Number(new URL(url).port)
}

/** An RTMP receiver for one test, on a free loopback port. */
export async function startTestReceiver (testContext) {
  const port = await findFreePort()
  const outputPath = path.join(createTemporaryDirectory(testContext), 'received.flv')
  const receiver = receiveRtmpStream({ port, outputPath })
  testContext.after(receiver.kill)
  await receiver.opened
  return { port, outputPath, receiver }
}
