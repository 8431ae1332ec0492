// npm run test:corpus -- <directory>: runs the tests that read public audio files from that directory.
import { spawnSync } from 'node:child_process'
import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

const [corpusDirectory] = process.argv.slice(2)
if (!corpusDirectory || !fs.existsSync(path.join(corpusDirectory, 'manifest.json'))) {
  console.error('Usage: npm run test:corpus -- <directory that holds manifest.json>')
  process.exit(1)
}

const testDirectory = fileURLToPath(new URL('.', import.meta.url))
const testFiles = fs.readdirSync(testDirectory).filter(file => file.endsWith('.test.js')).map(file => path.join(testDirectory, file))
const env = { ...process.env, BOOTHTAPE_CORPUS: path.resolve(corpusDirectory) }
process.exit(spawnSync(process.execPath, ['--test', '--test-reporter=spec', ...testFiles], { stdio: 'inherit', env }).status ?? 1)
