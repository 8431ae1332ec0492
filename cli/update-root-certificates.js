// node cli/update-root-certificates.js: copies Mozilla's root certificates from the running Node.js into the app, for RTMPS.
import fs from 'node:fs'
import { rootCertificates } from 'node:tls'

fs.writeFileSync(new URL('../src/device/publishing/root-certificates.json', import.meta.url), `${JSON.stringify(rootCertificates, null, 2)}\n`)
console.log(`Copied ${rootCertificates.length} root certificates from Node.js ${process.version}.`)
