import pLimit from 'p-limit'
import { cameraStatusChanged, selectCameraStatus } from '#app/store/media-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'

/** Keeps the Camera open while a preview or a recording holds it, and its status in the store. */
export function createCameraAccess ({ camera, store }) {
  const runSerially = pLimit(1)
  const holders = new Set()
  let openPosition = null

  const getStatus = () => selectCameraStatus(store.getState())
  const setStatus = status => { store.dispatch(cameraStatusChanged(status)) }

  async function closeCamera (status) {
    if (openPosition) await Promise.allSettled([camera.close()])
    openPosition = null
    setStatus(status)
  }

  async function applyDemand () {
    if (holders.size === 0) return closeCamera('off')
    if (!camera.hasPermission()) return closeCamera('denied')
    const position = selectSettings(store.getState()).cameraPosition
    if (position === openPosition && getStatus() === 'ready') return

    setStatus('starting')
    openPosition = position
    try {
      await camera.open({ position })
      setStatus('ready')
    } catch {
      await closeCamera('failed')
    }
  }

  /** Opens, switches or closes the camera to match the holders, the permission and the settings. Never rejects. */
  const refresh = () => runSerially(applyDemand)

  /** Returns `{ opened, release }`. `opened` resolves to the camera's status once it has opened or failed. */
  function hold () {
    const holder = {}
    holders.add(holder)
    return {
      opened: refresh().then(getStatus),
      release () {
        holders.delete(holder)
        return refresh()
      }
    }
  }

  return {
    hold,
    refresh,
    reportFailure () {
      if (getStatus() === 'ready') setStatus('failed')
    },
    releaseAll () {
      holders.clear()
      return refresh()
    }
  }
}
