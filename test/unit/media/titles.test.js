import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createFileName } from '#app/media/file-name.js'
import { layOutTitleCard } from '#app/media/title-card-layout.js'

const anyTitle = fc.string({ unit: fc.oneof(fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), fc.constantFrom(...'/\\.-\n\0" ')), maxLength: 200, size: 'max' })
const listTitleLines = (title, isVertical = false) => layOutTitleCard({ title, subtitle: '', isVertical }).picture.texts.map(({ text }) => text)

test('any title gives one valid path segment of at most 255 bytes', () => {
  fc.assert(fc.property(anyTitle, title => {
    const name = createFileName({ title, extension: 'wav' })
    assert.match(name, /^[^-. /\\][^/\\:*?"<>|\p{Cc}]*\.wav$/u)
    assert.ok(Buffer.byteLength(name) <= 255 && name.isWellFormed())
  }), { seed: 1 })
})

for (const [title, expected] of [['Ночь 東京 🔥', 'Ночь 東京 🔥.wav'], ['..', 'DJ set.wav'], ['aux', '_aux.wav']]) {
  test(`the file name for "${title}" is "${expected}"`, () => {
    assert.equal(createFileName({ title, extension: 'wav' }), expected)
  })
}

test('any title stays inside the picture of the title card', () => {
  fc.assert(fc.property(anyTitle, fc.boolean(), (title, isVertical) => {
    const { picture } = layOutTitleCard({ title, subtitle: title, isVertical })
    for (const { y, fontSize, text } of picture.texts) assert.ok(y + fontSize / 4 <= picture.height && text.isWellFormed())
  }), { seed: 1 })
})

test('a title wraps between words', () => {
  assert.deepEqual(listTitleLines('Basement closing set', true), ['BASEMENT', 'CLOSING SET'])
})

test('a title without spaces wraps between characters and loses none', () => {
  const title = '東京の夜'.repeat(6)
  assert.deepEqual(listTitleLines(title), [title.slice(0, 13), title.slice(13)])
})

test('a joined emoji is never split', () => {
  assert.ok(listTitleLines('👩🏽‍🎤'.repeat(20)).every(line => /^(👩🏽‍🎤)+$/u.test(line)))
})

test('a title that is too long ends in an ellipsis', () => {
  assert.match(listTitleLines('東'.repeat(120)).at(-1), /…$/)
})
