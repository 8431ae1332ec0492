import { getFileName } from '#app/files/media-store.js'

/** A MediaPicker on the browser's file chooser. */
export function createBrowserMediaPicker () {
  function chooseFiles ({ accept = '', multiple = false } = {}) {
    return new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple })
      input.addEventListener('change', () => resolve([...input.files].map(describeFile)))
      input.addEventListener('cancel', () => resolve([]))
      input.click()
    })
  }

  return {
    pickAudio: chooseFiles,
    pickVideo: async () => (await chooseFiles({ accept: 'video/*' }))[0] ?? null,
    pickDocument: async () => (await chooseFiles())[0] ?? null
  }
}

function describeFile (file) {
  const uri = URL.createObjectURL(file)
  return { uri, name: file.name, sizeBytes: file.size, release: async () => URL.revokeObjectURL(uri) }
}

/** A ShareSheet whose only destination is the browser's downloads. */
export function createBrowserShareSheet ({ mediaStore, platform }) {
  function downloadBlob (blob, fileName) {
    Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click()
  }

  return {
    canSaveToFiles: platform === 'ios',
    shareFile: async ({ path }) => downloadBlob(await (await fetch(mediaStore.getUri(path))).blob(), getFileName(path)),
    shareText: async text => downloadBlob(new Blob([text]), 'shared.txt')
  }
}
