import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addTags, findLimitErrors } from '#app/publishing/publish-limits.js'

const limits = { maxSizeBytes: 1e9, maxDurationMs: 3600e3, maxTitleLength: 5, maxDescriptionBytes: 6, maxTagCount: 2, maxTagsLength: 7, forbiddenCharacters: '<>' }
const service = { displayName: 'Service', formats: ['aac'], limits }

function findErrors ({ format = 'aac', sizeBytes = 1e9, durationMs = 3600e3, ...details }) {
  return findLimitErrors({ service, format, sizeBytes, durationMs, details: { title: '🎧🎧🎧🎧🎧', description: 'Сет', tags: ['dub', 'ukg'], ...details } })
}

test('values exactly at each limit are accepted', () => assert.deepEqual(findErrors({}), {}))

for (const [name, changes, field] of [
  ['an unsupported format', { format: 'wav' }, 'file'],
  ['an empty file', { durationMs: 0 }, 'file'],
  ['a file that is too large', { sizeBytes: 1e9 + 1 }, 'file'],
  ['a file that is too long', { durationMs: 3600e3 + 1 }, 'file'],
  ['a blank title', { title: ' ' }, 'title'],
  ['a title that is too long', { title: 'abcdef' }, 'title'],
  ['a forbidden character', { title: 'a<3' }, 'title'],
  ['a description that is too long in UTF-8 bytes', { description: 'Сеты' }, 'description'],
  ['one tag too many', { tags: ['a', 'b', 'c'] }, 'tags'],
  ['a tag list that is too long', { tags: ['dubs', 'ukg'] }, 'tags']
]) {
  test(`${name} is an error of the ${field} field`, () => assert.deepEqual(Object.keys(findErrors(changes)), [field]))
}

test('addTags splits at commas and drops hashes, blanks and repeats', () => {
  assert.deepEqual(addTags(['techno'], ' #Techno, deep house,, #vinyl '), ['techno', 'deep house', 'vinyl'])
})
