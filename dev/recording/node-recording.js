import { composeAnalysis } from '#app/analysis/compose.js'
import { composeRecording } from '#app/recording/compose.js'
import { userLoaded } from '#app/store/account-slice.js'
import { createFakeRecordingDevices } from './fake-devices.js'

const doNothing = () => {}

/**
 * The recording controllers on `core`, after launch recovery, for a user on the first day of the trial.
 * `mixerOptions` go to the simulated mixer; `overrides` replace devices or the player.
 */
export async function launchRecording ({ core, mixerOptions, ...overrides }) {
  const timeMs = core.clock.getTimeMs()
  const user = { id: core.accountKey, email: 'dj@example.com', trialStartedAt: timeMs, unlocked: false }
  core.store.dispatch(userLoaded({ user, accountKey: core.accountKey, latestTimeMs: timeMs }))

  const dependencies = {
    ...core,
    ...composeAnalysis(core),
    ...createFakeRecordingDevices({ clock: core.clock, ...mixerOptions }),
    keepAwake: { activate: doNothing, deactivate: doNothing },
    haptics: { trigger: doNothing },
    player: { pause: doNothing, stopPreview: doNothing },
    ...overrides
  }
  const controllers = composeRecording(dependencies)
  for (const controller of Object.values(controllers)) await controller.activate?.()
  return { ...dependencies, ...controllers }
}

/** What the `record` and `recover` jobs print. */
export function describeSession ({ mediaStore, session: { audioPath, state, durationMs } }) {
  return { audioPath: mediaStore.getAbsolutePath(audioPath), state, durationMs }
}
