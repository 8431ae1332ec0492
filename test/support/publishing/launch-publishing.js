import { REDIRECT_URI } from '#app/publishing/authorization.js'
import { composePublishing } from '#app/publishing/compose.js'
import { networkChanged } from '#app/store/network-slice.js'
import { createFakeSecureStore } from '#dev/account/fake-secure-store.js'
import { createFakeSystem } from '#dev/fakes/fake-system.js'
import { createPublishingTestDevices } from '../devices/publishing.js'
import { addFaultInjection } from '../fault-injection.js'
import { launchMemoryCore } from '../memory-core.js'
import { createMemoryStorage } from '../memory-storage.js'
import { waitUntil } from '../wait-until.js'

export const DETAILS = { title: 'Closing set', description: '0:00 Artist - Title', tags: ['techno'] }

export const createTestSecureStore = (storage = createMemoryStorage()) => addFaultInjection(createFakeSecureStore({ storage }), ['get', 'set', 'remove'])

/** An export is the first half of the original, so that tests need no FFmpeg. */
function createFakeExporter ({ library, mediaStore }) {
  const getSizeBytes = ({ asset, format }) => library.getSession(asset.sessionId).sizeBytes / (format === 'wav' ? 1 : 2)
  const exporter = {
    exportCount: 0,
    estimateSizeBytes: async request => getSizeBytes(request),
    async exportAsset (request) {
      exporter.exportCount += 1
      await mediaStore.write(request.outputPath, 0, await mediaStore.read(library.getSession(request.asset.sessionId).audioPath, 0, getSizeBytes(request)))
    }
  }
  return exporter
}

/** The publishing controllers after a launch. Pass an earlier result as `previous` to restart with its data. */
export async function launchPublishing ({ previous, core, ...overrides } = {}) {
  const coreServices = core ?? await launchMemoryCore(previous && { deviceStorage: previous.deviceStorage, mediaStore: previous.mediaStore })
  const { store, library, clock } = coreServices
  const dependencies = {
    ...coreServices,
    ...createFakeSystem(),
    ...createPublishingTestDevices({ clock, remote: previous?.remote }),
    secureStore: previous?.secureStore ?? createTestSecureStore(),
    exporter: createFakeExporter(coreServices),
    assetAudio: { prepareFile: async ({ sessionId }) => library.getSession(sessionId).audioPath },
    ...overrides
  }
  const services = { ...dependencies, ...composePublishing(dependencies) }
  await services.connections.activate()
  await services.publishQueue.activate()

  const listJobs = () => Object.values(library.getSessionsById()).flatMap(session => session.publishJobs)
  const getJob = ({ id }) => listJobs().find(job => job.id === id)

  return {
    ...services,
    listJobs,
    getJob,
    setNetwork: changes => store.dispatch(networkChanged({ ...store.getState().network, ...changes })),
    waitForState: (job, state) => waitUntil(() => getJob(job).state === state && getJob(job), { timeoutMs: 120e3 }),

    /** `signIn(url)` plays the user in the web view and resolves to the redirect. */
    async connect (serviceId, signIn = async () => REDIRECT_URI) {
      await services.connections.fetchServices()
      const connecting = services.connections.connect(serviceId)
      services.signInPrompt.handleUrl(await signIn(services.signInPrompt.request.get().url))
      await connecting
    },

    async addSession (bytes = new Uint8Array(4000)) {
      const { id, audioPath } = library.allocateSession()
      await services.mediaStore.write(audioPath, 0, bytes)
      await library.addSession({ id, audioPath, title: 'Set', createdAt: 0, source: 'recorded', state: 'saved', durationMs: 60e3, sizeBytes: bytes.length })
      return { sessionId: id, kind: 'original', id }
    },

    async publish (asset, { serviceId = 'mixPlatform', format = 'wav', ...fields } = {}) {
      const [job] = await services.publishQueue.publish({ asset, targets: [{ serviceId, format }], details: DETAILS, ...fields })
      return job
    }
  }
}

/** `launchPublishing` on the memory Publisher, connected to the mix platform, with one Session as `asset`. */
export async function launchConnectedPublishing () {
  const app = await launchPublishing()
  await app.connect('mixPlatform')
  return { app, asset: await app.addSession() }
}

/** Holds the next upload at its third chunk until it is aborted. Resolves when it is there. */
export function holdNextUpload (remote) {
  return new Promise(resolve => {
    remote.beforeChunk = async ({ offset, signal }) => {
      if (offset < [...remote.uploads.values()].at(-1).file.sizeBytes / 2) return
      remote.beforeChunk = async () => {}
      resolve()
      await new Promise(resolve => signal.addEventListener('abort', resolve))
    }
  })
}
