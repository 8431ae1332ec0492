import { getUserMessage } from '#app/common/errors.js'
import { routingStepChanged, selectInput, selectRoutingStep } from '#app/store/recording-slice.js'
import { selectSettings } from '#app/store/settings-slice.js'
import { getDeviceSettings, updateDeviceSettings } from './device-settings.js'
import { SIGNAL_THRESHOLD_DB, averageRmsDb } from './levels.js'

const MEASUREMENT_CHUNK_COUNT = 20
// More than the difference between a drop and a breakdown, which could otherwise pass for a closed fader.
const MIN_LEVEL_FALL_DB = 30

/**
 * Confirms that the chosen channel pair carries the mix. A raw deck keeps playing when its fader is closed, and the
 * mix does not, so the check compares two seconds with the fader open against two seconds with all faders closed.
 */
export function createRoutingCheck ({ store, settings, notices, inputMonitor }) {
  let measuredLevels = []
  let openFaderDb = null

  const getStep = () => selectRoutingStep(store.getState())

  function enterStep (step) {
    measuredLevels = []
    store.dispatch(routingStepChanged(step))
  }

  const restart = () => enterStep('play-track')
  const hasSignal = levels => levels.peakDb >= SIGNAL_THRESHOLD_DB

  function saveResult (hasPassed) {
    const { device, firstChannel } = selectInput(store.getState())
    const otherChannels = getDeviceSettings(selectSettings(store.getState()), device).verifiedFirstChannels.filter(channel => channel !== firstChannel)
    const changes = hasPassed ? { firstChannel, verifiedFirstChannels: [...otherChannels, firstChannel] } : { verifiedFirstChannels: otherChannels }
    updateDeviceSettings({ store, settings, device, changes }).catch(error => notices.emit({ tone: 'error', message: getUserMessage(error) }))
    enterStep(hasPassed ? 'passed' : 'failed')
  }

  function measureOpenFader (levels) {
    if (hasSignal(levels)) measuredLevels.push(levels)
    if (measuredLevels.length < MEASUREMENT_CHUNK_COUNT) return
    openFaderDb = averageRmsDb(measuredLevels)
    enterStep('close-faders')
  }

  function measureClosedFaders (levels) {
    measuredLevels.push(levels)
    if (measuredLevels.length < MEASUREMENT_CHUNK_COUNT) return
    saveResult(!measuredLevels.some(hasSignal) || openFaderDb - averageRmsDb(measuredLevels) >= MIN_LEVEL_FALL_DB)
  }

  function handleChunk ({ levels }) {
    if (getStep() === 'play-track') measureOpenFader(levels)
    else if (getStep() === 'measuring') measureClosedFaders(levels)
  }

  return {
    /** Begins at the first step. Returns the function that ends the check. */
    begin () {
      restart()
      const unsubscribers = [inputMonitor.chunks.subscribe(handleChunk), inputMonitor.losses.subscribe(restart)]
      return () => {
        unsubscribers.forEach(unsubscribe => unsubscribe())
        restart()
      }
    },
    restart,
    confirmFadersClosed () {
      if (getStep() === 'close-faders') enterStep('measuring')
    },
    async selectChannelPair (firstChannel) {
      try {
        await updateDeviceSettings({ store, settings, device: selectInput(store.getState()).device, changes: { firstChannel } })
      } finally {
        await inputMonitor.refresh()
        restart()
      }
    }
  }
}
