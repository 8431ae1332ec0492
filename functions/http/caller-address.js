/** The caller's IPv4 address, or its IPv6 /64 prefix, since one subscriber holds a whole /64. */
export function getCallerAddress (request) {
  // Google's front end appends the peer's address. Earlier entries come from the caller.
  const address = request.get('X-Forwarded-For')?.split(',').at(-1).trim() ?? request.ip ?? 'unknown'
  if (address.includes('.')) return address
  return address.split('::')[0].split(':').slice(0, 4).join(':')
}
