/** The small system services. Each keeps what it was asked to do. */
export function createFakeSystem () {
  const keepAwake = {
    isActive: false,
    activate () { keepAwake.isActive = true },
    deactivate () { keepAwake.isActive = false }
  }
  const triggeredTypes = []
  const openedUrls = []

  return {
    keepAwake,
    haptics: { triggeredTypes, trigger: type => { triggeredTypes.push(type) } },
    openedUrls,
    openUrl: async url => { openedUrls.push(url) },
    openSystemSettings: async () => { openedUrls.push('app-settings:') }
  }
}
