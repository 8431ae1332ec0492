/** The `subtitle` and `subtitleTone` of a service's row. */
export function describeTarget ({ service, state, accountLabel }) {
  if (!service) return { subtitle: 'Not set up in this app' }
  if (state === 'connected') return { subtitle: `Connected as ${accountLabel}` }
  return state === 'expired' ? { subtitle: 'Sign-in expired', subtitleTone: 'warning' } : { subtitle: 'Not connected' }
}
