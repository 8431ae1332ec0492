import { createSelector, createSlice } from '@reduxjs/toolkit'
import { isJobActive } from '#app/publishing/publish-job.js'
import { selectSessionsById } from './library-slice.js'

export const publishingSlice = createSlice({
  name: 'publishing',
  initialState: {
    /** The server's configured services by id, as last fetched. Null until the first fetch. */
    services: null,
    /** Connection records by service id. A service without one is disconnected. */
    connections: {},
    /** What the queue is doing with a job, by job id: `{ step: 'preparing', progress }` or `{ step: 'backoff', reason }`. */
    jobActivities: {},
    /** What the user has entered on Publish, by Session id, so that leaving the page loses nothing. */
    drafts: {}
  },
  reducers: {
    connectionsLoaded: (state, { payload }) => ({ ...state, ...payload }),
    servicesFetched (state, { payload: services }) {
      state.services = Object.fromEntries(services.map(service => [service.id, service]))
    },
    connectionChanged (state, { payload: connection }) {
      state.connections[connection.service] = connection
    },
    jobActivityChanged (state, { payload: { jobId, activity } }) {
      if (activity) state.jobActivities[jobId] = activity
      else delete state.jobActivities[jobId]
    },
    publishDraftChanged (state, { payload: { sessionId, changes } }) {
      state.drafts[sessionId] = { ...state.drafts[sessionId], ...changes }
    }
  }
})

export const { connectionsLoaded, servicesFetched, connectionChanged, jobActivityChanged, publishDraftChanged } = publishingSlice.actions

const DEFAULT_SERVICE_NAMES = { mixPlatform: 'Mix platform', videoPlatform: 'Video platform', driveA: 'Cloud drive A', driveB: 'Cloud drive B' }

export const SERVICE_IDS = Object.keys(DEFAULT_SERVICE_NAMES)

export const selectServices = state => state.publishing.services
export const selectConnections = state => state.publishing.connections
export const selectPublishDraft = (state, sessionId) => state.publishing.drafts[sessionId]
export const selectJobActivity = (state, jobId) => state.publishing.jobActivities[jobId]

/** Each of the four services with its configuration (undefined when it has none) and its connection state. */
export const selectTargets = createSelector(selectServices, selectConnections, (services, connections) =>
  SERVICE_IDS.map(id => ({
    id,
    name: services?.[id]?.displayName ?? DEFAULT_SERVICE_NAMES[id],
    service: services?.[id],
    state: connections[id]?.state ?? 'disconnected',
    accountLabel: connections[id]?.accountLabel ?? ''
  }))
)

export const selectTarget = (state, serviceId) => selectTargets(state).find(target => target.id === serviceId)

/** Oldest first. */
export const selectActiveJobs = createSelector(selectSessionsById, sessions =>
  Object.values(sessions).flatMap(session => session.publishJobs.filter(isJobActive)).sort((first, second) => first.createdAt - second.createdAt)
)
