import { utf8ToBytes } from '@noble/hashes/utils.js'
import { formatBytes, formatCount, formatHoursAndMinutes } from '#app/common/format.js'

// These apply where a service states no limit. tus sends the details in one header, which servers limit to about 16 kB.
const DEFAULT_LIMITS = { maxTitleLength: 200, maxDescriptionBytes: 8000, maxTagCount: 30, maxTagsLength: 500, forbiddenCharacters: '' }

const countCharacters = text => [...text].length

/** Splits typed text at commas and adds the new tags, ignoring a leading `#` and repeats in any letter case. */
export function addTags (tags, typedText) {
  const allTags = [...tags, ...typedText.split(/[,\n]/).map(tag => tag.trim().replace(/^#+\s*/, '')).filter(Boolean)]
  return allTags.filter((tag, index) => allTags.findIndex(other => other.toLowerCase() === tag.toLowerCase()) === index)
}

/**
 * What `service` would refuse, as a message by field: `file`, `title`, `description` or `tags`.
 * The result is empty when it would accept the upload.
 */
export function findLimitErrors ({ service, format, sizeBytes, durationMs, details: { title, description, tags } }) {
  const { displayName: name } = service
  const limits = { ...DEFAULT_LIMITS, ...service.limits }
  const excessDescriptionBytes = utf8ToBytes(description).length - limits.maxDescriptionBytes

  function findCharacterError (text) {
    const character = [...limits.forbiddenCharacters].find(character => text.includes(character))
    return character && `${name} does not allow “${character}”. Remove it.`
  }

  const candidatesByField = {
    file: [
      !service.formats.includes(format) && `${name} does not take this format. Choose another.`,
      durationMs === 0 && 'This file has no audio. Choose another.',
      sizeBytes > limits.maxSizeBytes && `${name} takes up to ${formatBytes(limits.maxSizeBytes)}, and this is ${formatBytes(sizeBytes)}. Choose a smaller format or file.`,
      durationMs > limits.maxDurationMs && `${name} takes up to ${formatHoursAndMinutes(limits.maxDurationMs)}. Choose a shorter edit.`
    ],
    title: [
      title.trim() === '' && 'Type a title.',
      countCharacters(title) > limits.maxTitleLength && `${name} takes up to ${limits.maxTitleLength} characters.`,
      findCharacterError(title)
    ],
    description: [
      excessDescriptionBytes > 0 && `Too long for ${name}. Remove about ${formatCount(excessDescriptionBytes, 'character')}.`,
      findCharacterError(description)
    ],
    tags: [
      tags.length > limits.maxTagCount && `${name} takes up to ${formatCount(limits.maxTagCount, 'tag')}.`,
      countCharacters(tags.join(',')) > limits.maxTagsLength && `${name} takes up to ${limits.maxTagsLength} characters of tags.`,
      findCharacterError(tags.join(''))
    ]
  }
  const errors = Object.entries(candidatesByField).map(([field, candidates]) => [field, candidates.find(Boolean)])
  return Object.fromEntries(errors.filter(([, message]) => message))
}
