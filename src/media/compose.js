import { selectCanCreateSessions } from '#app/store/account-slice.js'
import { createExporter } from './exporter.js'
import { createFilming } from './filming.js'
import { createImporter } from './importer.js'

export function composeMedia ({
  transcoder, titleRenderer, shareSheet, camera, mediaStore, clock, store,
  temporaryFiles, library, settings, tasks, notices, assetAudio, recorder, spaceEstimator
}) {
  const canCreateSessions = () => selectCanCreateSessions(store.getState())
  return {
    importer: createImporter({ transcoder, mediaStore, temporaryFiles, library, tasks, notices, clock, canCreateSessions }),
    exporter: createExporter({ transcoder, titleRenderer, shareSheet, mediaStore, temporaryFiles, library, assetAudio, tasks, notices, store }),
    filming: createFilming({ camera, recorder, spaceEstimator, transcoder, mediaStore, library, settings, notices, store, clock })
  }
}
