const PORT_NAMES = [
  'preview', 'devServer', 'smtp',
  'auth', 'firestore', 'firestoreWebSocket', 'functions', 'hub', 'logging', 'eventarc', 'tasks',
  'oauth', 'tus', 'contentRange', 'serviceApi', 'rtmp', 'playStore'
]

const DEFAULT_PORT_BASE = 8081

/** Consecutive loopback ports from `portBase`, by name. Two stacks can run side by side on different bases. */
export function getPorts (portBase = DEFAULT_PORT_BASE) {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, Number(portBase) + index]))
}
