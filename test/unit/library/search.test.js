import assert from 'node:assert/strict'
import { test } from 'node:test'
import { findMatchingTrack, searchSessions } from '#app/library/search.js'

const RADIO = { title: 'Radio show 42', tracks: [{ artist: 'Béla', title: 'Night Bus (Dub)' }] }
const ROOFTOP = { title: 'Крыша', tracks: [] }
const search = query => searchSessions([RADIO, ROOFTOP], query)

test('a blank query matches every Session', () => assert.deepEqual(search('  '), [RADIO, ROOFTOP]))
test('letter case is ignored in any script', () => assert.deepEqual(search('КРЫША'), [ROOFTOP]))
test('accents are ignored', () => assert.deepEqual(search('bela'), [RADIO]))
test('words match in any order across title and tracks', () => assert.deepEqual(search('bus radio'), [RADIO]))
test('every word must match', () => assert.deepEqual(search('radio крыша'), []))
test('punctuation is literal text', () => assert.deepEqual(search('(dub'), [RADIO]))
test('a track that matches is reported', () => assert.equal(findMatchingTrack(RADIO, 'night'), RADIO.tracks[0]))
test('no track is reported when the title matches', () => assert.equal(findMatchingTrack(RADIO, 'radio'), undefined))

test('the track with the most matching words is reported', () => {
  const tracks = [{ artist: 'DJ One', title: 'First' }, { artist: 'DJ Two', title: 'Second' }]
  assert.equal(findMatchingTrack({ title: 'Set', tracks }, 'dj two'), tracks[1])
})
