import fs from 'node:fs'
import path from 'node:path'
import { PROJECT_DIRECTORY } from './release-bundle.js'

export const LICENCES_PATH = path.join(PROJECT_DIRECTORY, 'src/settings/licences.json')

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/
const LICENCE_FILE_PATTERN = /^licen[cs]e/i

// Shipped in the app, but not as JavaScript.
const OTHER_COMPONENTS = [
  { name: 'Commit Mono', licence: 'OFL-1.1', textPath: 'assets/fonts/CommitMono-LICENSE.txt' },
  { name: 'Departure Mono', licence: 'OFL-1.1', textPath: 'assets/fonts/DepartureMono-LICENSE.txt' },
  { name: 'FFmpeg', licence: 'LGPL-3.0', textPath: 'assets/licences/ffmpeg.txt' },
  { name: 'Mozilla root certificates', licence: 'MPL-2.0' }
]

const readProjectFile = relativePath => fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8')

function describePackage (directory) {
  const { name, license } = JSON.parse(readProjectFile(`${directory}/package.json`))
  const licenceFile = fs.readdirSync(path.join(PROJECT_DIRECTORY, directory)).sort().find(file => LICENCE_FILE_PATTERN.test(file))
  return { name, licence: license, textPath: licenceFile && `${directory}/${licenceFile}` }
}

/** Joins hard-wrapped lines, so that the text wraps on a phone. */
function unwrapParagraphs (text) {
  return text.trim().split(/\r?\n\s*\n/).map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n')
}

/** The content of licences.json for the packages that `sourcePaths` come from. Equal texts are stored once. */
export function collectLicences (sourcePaths) {
  const directories = new Set(sourcePaths.map(sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0]).filter(Boolean))
  const packagesByName = new Map([...directories].sort().map(describePackage).map(component => [component.name, component]))
  const texts = []

  const components = [...OTHER_COMPONENTS, ...packagesByName.values()].map(({ name, licence, textPath }) => {
    const text = textPath ? unwrapParagraphs(readProjectFile(textPath)) : `Licensed under ${licence}: https://spdx.org/licenses/${licence}.html`
    if (!texts.includes(text)) texts.push(text)
    return { name, licence, textIndex: texts.indexOf(text) }
  })
  return `${JSON.stringify({ components, texts }, null, 1)}\n`
}
