import assert from 'node:assert/strict'
import { test } from 'node:test'
import { formatBytes, formatDateTime, formatDuration, formatHoursAndMinutes, formatPreciseDuration } from '#app/common/format.js'

const TIME_MS = new Date(2027, 0, 9, 3, 2).getTime()

test('formatDuration leaves out zero hours', () => assert.equal(formatDuration(520999), '8:40'))
test('formatDuration pads the minutes after hours', () => assert.equal(formatDuration(7471000), '2:04:31'))
test('formatPreciseDuration adds tenths', () => assert.equal(formatPreciseDuration(2475399), '41:15.3'))
test('formatHoursAndMinutes counts hours past one day', () => assert.equal(formatHoursAndMinutes(138e6), '38 h 20 min'))
test('formatBytes moves to the next unit instead of showing 1000', () => assert.equal(formatBytes(999.9e6), '1.0 GB'))
test('formatDateTime shows the weekday of a recent date', () => assert.equal(formatDateTime(TIME_MS), 'Sat 9 Jan, 03:02'))
test('formatDateTime shows the year of an old date', () => assert.equal(formatDateTime(TIME_MS, TIME_MS + 4e10), '9 Jan 2027, 03:02'))
