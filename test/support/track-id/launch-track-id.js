import { createApi } from '#app/api/api.js'
import { composeTrackId } from '#app/track-id/compose.js'
import { listSuggestions } from '#app/track-id/suggestions.js'
import { createMediaTestDevices } from '../devices/media.js'
import { createFakeFunctions } from '../fake-functions.js'
import { launchMemoryCore } from '../memory-core.js'

const SESSION_ID = 'set'

/** The Track ID controllers on in-memory fakes, with one Session of three excerpts. Pass an earlier result to restart. */
export async function launchTrackId (earlierLaunch) {
  const core = await launchMemoryCore(earlierLaunch)
  const { library, clock } = core
  const devices = createMediaTestDevices(core)
  const functions = createFakeFunctions()
  const api = createApi({ auth: { getIdToken: async () => 'dj' }, functionsUrl: 'functions', fetch: functions.fetch, clock })
  if (!earlierLaunch) {
    await library.addSession({ id: SESSION_ID, title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', audioPath: 'set/original.wav', durationMs: 800000 })
  }
  const { trackId, myTracks } = composeTrackId({ ...core, ...devices, api })

  return {
    ...core,
    ...devices,
    functions,
    trackId,
    myTracks,
    sessionId: SESSION_ID,
    getSession: () => library.getSession(SESSION_ID),
    getSuggestions: () => listSuggestions(library.getSession(SESSION_ID)),
    getFailure: () => trackId.failures.get()[SESSION_ID],

    /** Runs Track ID. Each request takes the next of `responses`, a list of matches or an Error; later ones match nothing. */
    identifySession (...responses) {
      functions.setHandler('identifyExcerpt', () => {
        const response = responses.shift() ?? []
        if (response instanceof Error) throw response
        return { hasReferences: true, matches: response }
      })
      return trackId.identifySession(SESSION_ID)
    }
  }
}
