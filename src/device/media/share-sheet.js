/** A ShareSheet on react-native-share, passed as `share`. */
export function createShareSheet ({ share, mediaStore, platform }) {
  async function openSheet (options) {
    try {
      await share.open({ ...options, failOnCancel: false })
    } catch (error) {
      // Closing iOS's Files picker rejects, whatever `failOnCancel` says.
      if (error.code !== 'CANCELLED') throw error
    }
  }

  return {
    canSaveToFiles: platform === 'ios',
    shareText: message => openSheet({ message }),
    shareFile ({ path, mimeType, saveToFiles = false }) {
      const url = `file://${mediaStore.getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`
      return openSheet({ url, type: mimeType, saveToFiles })
    }
  }
}
