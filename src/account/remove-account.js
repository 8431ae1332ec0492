const ERASE_FAILURE_MESSAGE = 'Your account is deleted, but some recordings could not be removed. Delete the app to remove them.'

/** Deletes the account on the server, and only then, if asked to, its recordings on this phone. */
export async function removeAccount ({ account, accountKey, connections, eraseAccountData, notices, shouldEraseRecordings }) {
  // Revoking a connection calls a function, so it needs the account.
  await connections.disconnectAll()
  await account.deleteAccount()
  try {
    if (shouldEraseRecordings) await eraseAccountData(accountKey)
    notices.emit({ tone: 'success', message: 'Your account has been deleted.' })
  } catch {
    notices.emit({ tone: 'error', message: ERASE_FAILURE_MESSAGE })
  }
}
