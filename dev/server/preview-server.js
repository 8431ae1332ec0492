import { fileURLToPath } from 'node:url'
import express from 'express'
import Metro from 'metro'

const getProjectPath = relativePath => fileURLToPath(new URL(`../../${relativePath}`, import.meta.url))

/** Metro, with the preview's pages and fonts in front of it. It serves the phone's dev bundle too. */
export async function startPreviewServer ({ ports }) {
  const config = await Metro.loadConfig({ cwd: getProjectPath(''), port: ports.preview }, {})
  const pages = express()
  pages.use(express.static(getProjectPath('dev/preview/public'), { extensions: ['html'] }))
  pages.use('/fonts', express.static(getProjectPath('assets/fonts')))

  const { httpServer } = await Metro.runServer({ ...config, reporter: { update: reportBundlingError } }, {
    host: '127.0.0.1',
    unstable_extraMiddleware: [pages]
  })
  return {
    async stop () {
      httpServer.closeAllConnections()
      httpServer.close()
    }
  }
}

function reportBundlingError (event) {
  if (event.type === 'bundling_error') console.error(event.error.message)
}
