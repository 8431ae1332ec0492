import { createInputMonitor } from './input-monitor.js'
import { createMarker } from './marker.js'
import { createRecorder } from './recorder.js'
import { createRecovery } from './recovery.js'
import { createRoutingCheck } from './routing-check.js'
import { createSpaceEstimator } from './space-estimator.js'
import { createTestRecording } from './test-recording.js'

export function composeRecording ({
  store, clock, mediaStore, library, settings, tasks, notices, analyses, player,
  audioInput, motionSensor, backgroundService, keepAwake, haptics
}) {
  const inputMonitor = createInputMonitor({ store, clock, audioInput })
  const spaceEstimator = createSpaceEstimator({ store, mediaStore })
  const recorder = createRecorder({ store, clock, mediaStore, library, tasks, notices, player, inputMonitor, spaceEstimator, keepAwake, haptics, backgroundService })

  return {
    recovery: createRecovery({ clock, mediaStore, library, tasks, analyses, recorder }),
    inputMonitor,
    spaceEstimator,
    recorder,
    marker: createMarker({ store, clock, library, notices, haptics, motionSensor, recorder }),
    testRecording: createTestRecording({ store, settings, notices, player, inputMonitor }),
    routingCheck: createRoutingCheck({ store, settings, notices, inputMonitor })
  }
}
