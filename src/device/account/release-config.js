const REQUIRED_SETTINGS = ['firebase.apiKey', 'firebase.projectId', 'firebase.appId', 'functionsUrl', 'unlockProductId']
const LOCAL_HOST_PATTERN = /^https:\/\/(localhost[:/]|localhost$|\[|\d+\.\d+\.\d+\.\d+)/i

const readSetting = (config, path) => path.split('.').reduce((value, name) => value?.[name], config)

function listProblems (config) {
  const missingPaths = REQUIRED_SETTINGS.filter(path => {
    const value = readSetting(config, path)
    return typeof value !== 'string' || value.trim() === ''
  })
  if (missingPaths.length > 0) return missingPaths.map(path => `${path} must be a non-empty string`)

  const { firebase, functionsUrl } = config
  return [
    firebase.projectId.startsWith('demo-') && `firebase.projectId "${firebase.projectId}" names an emulator project`,
    !/^https:\/\/\S+[^/\s]$/.test(functionsUrl) && `functionsUrl "${functionsUrl}" must be an https URL without a trailing slash`,
    LOCAL_HOST_PATTERN.test(functionsUrl) && `functionsUrl "${functionsUrl}" must name a public host`
  ].filter(Boolean)
}

/** Throws an error that lists what is wrong with the contents of config/release.json. */
export function assertReleaseConfig (config) {
  const problems = listProblems(config)
  if (problems.length > 0) throw new Error(`config/release.json is invalid: ${problems.join('; ')}. See docs/deployment.md.`)
}
