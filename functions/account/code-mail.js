import * as logger from 'firebase-functions/logger'
import { HttpsError } from 'firebase-functions/https'
import { defineSecret, defineString } from 'firebase-functions/params'
import { createTransport } from 'nodemailer'
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.js'

export const smtpUrl = defineSecret('SMTP_URL')
const mailFrom = defineString('MAIL_FROM')

export async function sendCodeMail ({ email, code }) {
  try {
    await createTransport(smtpUrl.value()).sendMail({
      from: mailFrom.value(),
      to: { name: '', address: email },
      subject: `${code} is your Boothtape code`,
      text: [
        `Enter this code in Boothtape to sign in: ${code}`,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`
      ].join('\n\n')
    })
  } catch (error) {
    // The server's response can quote the recipient, so only codes are logged.
    logger.error('SMTP delivery failed', { code: error.code, command: error.command, responseCode: error.responseCode })
    if (error.command === 'RCPT TO' && error.responseCode >= 500) {
      throw new HttpsError('invalid-argument', 'That address cannot receive e-mail. Check its spelling.')
    }
    throw new HttpsError('unavailable', 'The e-mail could not be sent. Try again in a moment.')
  }
}
