import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

/** An empty directory that is removed when the test of `testContext` ends. */
export function createTemporaryDirectory (testContext) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'boothtape-'))
  testContext.after(() => fs.rmSync(directory, { recursive: true, force: true }))
  return directory
}
