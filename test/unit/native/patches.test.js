import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import { test } from 'node:test'

for (const file of fs.readdirSync('patches')) {
  test(`${file} is applied`, () => {
    const { status, stderr } = spawnSync('git', ['apply', '--check', '--reverse', '--ignore-whitespace', `patches/${file}`], { encoding: 'utf8' })
    assert.equal(status, 0, stderr)
  })
}
