import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

const MAX_MESSAGE_COUNT = 500

/** An SMTP server that keeps its messages in memory. It refuses recipients under `.invalid`, as a real one would. */
export async function startMailServer ({ ports }) {
  let messages = []

  async function storeMessage (stream, { envelope }) {
    const { messageId, subject, text } = await simpleParser(stream)
    const message = { id: messageId, to: envelope.rcptTo[0].address, subject, text, receivedAt: Date.now() }
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT)
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, callback) => callback(address.endsWith('.invalid') ? new Error('No such mailbox') : null),
    onData: (stream, session, callback) => storeMessage(stream, session).then(() => callback(), callback)
  })
  // SMTPServer re-emits a client's dropped connection as an error, which would end the process.
  smtpServer.on('error', () => {})
  const server = smtpServer.listen(ports.smtp, '127.0.0.1')
  await once(server, 'listening')

  return {
    port: server.address().port,
    /** `{ id, to, subject, text, receivedAt }`, newest first. */
    listMessages: () => messages,
    stop: () => new Promise(resolve => smtpServer.close(resolve))
  }
}
