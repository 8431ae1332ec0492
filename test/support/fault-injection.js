/**
 * Wraps the asynchronous methods of a fake. The result gains `failWhen(predicate)`: each call for which
 * `predicate({ method, args })` is true rejects and has no effect. `failWhen(null)` ends the failures.
 */
export function addFaultInjection (target, methodNames) {
  let shouldFail = null
  const wrapMethod = method => async (...args) => {
    if (shouldFail?.({ method, args })) throw new Error(`injected failure in ${method}`)
    return target[method](...args)
  }

  return {
    ...target,
    ...Object.fromEntries(methodNames.map(method => [method, wrapMethod(method)])),
    failWhen: predicate => { shouldFail = predicate }
  }
}

export const MEDIA_STORE_METHODS = ['put', 'get', 'remove', 'list', 'read', 'write', 'move', 'createDirectory', 'getFreeBytes']
export const STORAGE_METHODS = ['getItem', 'getMany', 'getAllKeys', 'setItem', 'removeItem', 'removeMany']
