import assert from 'node:assert/strict'

export function assertNear (actual, expected, tolerance, name = 'value') {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${name} is ${actual}, expected ${expected} ± ${tolerance}`)
}
