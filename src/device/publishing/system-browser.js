/** @returns {import('#app/publishing/sign-in-prompt.js').SystemBrowser} */
export function createSystemBrowser ({ Linking }) {
  return {
    open: async url => { await Linking.openURL(url) },
    subscribe (listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
      return () => subscription.remove()
    }
  }
}
