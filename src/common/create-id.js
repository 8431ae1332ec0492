import { customAlphabet } from 'nanoid'

// Ids become file names and FFmpeg arguments: no hyphen, and one letter case for case-insensitive volumes.
export const createId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16)
