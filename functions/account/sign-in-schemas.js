import { z } from 'zod'

const MAX_EMAIL_LENGTH = 254

const email = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).regex(z.regexes.html5Email).regex(/@.+\./)

export const requestCodeSchema = z.object({ email })
export const verifyCodeSchema = z.object({ email, code: z.string().regex(/^\d{6}$/) })
