// Runs one file of dev/jobs/. A job exports `usage`, `positionalCount`, `options` (for parseArgs) and `runJob`.
import fs from 'node:fs'
import { parseArgs } from 'node:util'

const JOBS_DIRECTORY = new URL('./jobs/', import.meta.url)

async function runNamedJob ([name, ...args]) {
  const jobNames = fs.readdirSync(JOBS_DIRECTORY).filter(file => file.endsWith('.js')).map(file => file.slice(0, -3))
  if (!jobNames.includes(name)) throw new Error(`Usage: npm run --silent job -- <${jobNames.join('|')}> …`)

  const job = await import(new URL(`${name}.js`, JOBS_DIRECTORY))
  const { positionals, values } = parseArgs({ args, options: job.options, allowPositionals: true })
  if (positionals.length !== job.positionalCount) throw new Error(`Usage: npm run --silent job -- ${name} ${job.usage}`)
  return job.runJob(positionals, values)
}

try {
  console.log(JSON.stringify(await runNamedJob(process.argv.slice(2))))
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
