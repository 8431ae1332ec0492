import { createId } from '#app/common/create-id.js'
import { UserError } from '#app/common/errors.js'
import {
  SERVICE_IDS, connectionChanged, connectionsLoaded, selectConnections, selectServices, selectTarget, servicesFetched
} from '#app/store/publishing-slice.js'
import { loadRecord, serializeRecord } from '#app/store/stored-record.js'
import { TokenRefusedError } from './publish-errors.js'

const STORAGE_KEY = 'connections'

export function describeUnusableTarget ({ name, state }) {
  return state === 'expired' ? `${name} no longer accepts your sign-in. Reconnect it, then retry.` : `${name} is not connected. Connect it, then retry.`
}

/** The account's Connections, and the last known configuration of the services, so that a job can be queued offline. */
export function createConnections ({ store, storage, accountKey, publisher }) {
  const cleanupHooks = []

  // One fixed key per service: a new sign-in replaces any tokens that a crash or a reinstall left behind.
  const createConnection = (serviceId, fields) => ({ id: createId(), service: serviceId, tokenRef: `${accountKey}.${serviceId}`, accountLabel: '', ...fields })

  async function saveRecord () {
    const state = store.getState()
    try {
      await storage.setItem(STORAGE_KEY, serializeRecord({ services: selectServices(state), connections: selectConnections(state) }))
    } catch (cause) {
      throw new UserError('The connection could not be saved. Free up some space and try again.', { code: 'save-failed', cause })
    }
  }

  function changeConnection (connection) {
    store.dispatch(connectionChanged(connection))
    return saveRecord()
  }

  async function activate () {
    store.dispatch(connectionsLoaded(await loadRecord({ storage, key: STORAGE_KEY }).catch(() => null)))
  }

  async function fetchServices () {
    const services = await publisher.listServices()
    store.dispatch(servicesFetched(services))
    await saveRecord()
    return services
  }

  async function connect (serviceId) {
    const { name, service } = selectTarget(store.getState(), serviceId)
    if (!service) throw new UserError(`${name} is not set up for this app yet. Use the share sheet instead.`)
    const connection = createConnection(serviceId, { state: 'connected' })
    const { accountLabel } = await publisher.connect({ service, connection })
    await changeConnection({ ...connection, accountLabel })
  }

  /** The tokens are deleted even when the service cannot be reached. `isRevoked` tells whether it was. */
  async function disconnect (serviceId) {
    const connection = createConnection(serviceId, { state: 'disconnected' })
    const { isRevoked } = await publisher.disconnect({ connection })
    await changeConnection(connection)
    return { isRevoked }
  }

  /** Removes every outside credential of the account, before the account is deleted. */
  async function disconnectAll () {
    await Promise.all([...SERVICE_IDS.map(disconnect), ...cleanupHooks.map(hook => hook())])
  }

  /** Calls `operation(connection)`, and marks the Connection as expired when the service refuses its token. */
  async function runWithConnection (serviceId, operation) {
    const getConnection = () => selectConnections(store.getState())[serviceId]
    const createUnusableError = () => new UserError(describeUnusableTarget(selectTarget(store.getState(), serviceId)))
    const connection = getConnection()
    if (connection?.state !== 'connected') throw createUnusableError()
    try {
      return await operation(connection)
    } catch (error) {
      // A refusal of the previous sign-in must not expire a newer one.
      if (!(error instanceof TokenRefusedError) || getConnection().id !== connection.id) throw error
      await changeConnection({ ...connection, state: 'expired' })
      throw createUnusableError()
    }
  }

  return { activate, fetchServices, connect, disconnect, disconnectAll, runWithConnection, addCleanupHook: hook => { cleanupHooks.push(hook) } }
}
