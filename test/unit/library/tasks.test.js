import assert from 'node:assert/strict'
import { test } from 'node:test'
import { waitForDelay } from '#app/common/clock.js'
import { CancelledError } from '#app/common/errors.js'
import { selectTasks } from '#app/store/tasks-slice.js'
import { launchMemoryCore } from '#test/support/memory-core.js'

async function startTask () {
  const { store, tasks, clock } = await launchMemoryCore()
  const result = tasks.run({
    kind: 'render',
    label: 'Rendering',
    async operation ({ signal, onProgress }) {
      onProgress(0.256)
      await waitForDelay({ clock, delayMs: 1000, signal })
      return 'done'
    }
  })
  await clock.advance(0)
  return { tasks, clock, result, listTasks: () => selectTasks(store.getState()) }
}

test('the store holds the progress in whole percent', async () => {
  const { listTasks } = await startTask()
  assert.equal(listTasks()[0].progress, 0.25)
})

test('a finished task resolves to its result and leaves the store', async () => {
  const { clock, result, listTasks } = await startTask()
  await clock.advance(1000)
  assert.equal(await result, 'done')
  assert.deepEqual(listTasks(), [])
})

test('a cancelled task rejects with CancelledError', async () => {
  const { tasks, result, listTasks } = await startTask()
  await tasks.cancel(listTasks()[0].id)
  await assert.rejects(result, CancelledError)
})
