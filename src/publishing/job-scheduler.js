import { CancelledError, getUserMessage } from '#app/common/errors.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { observeStore } from '#app/store/observe-store.js'
import { jobActivityChanged, selectActiveJobs, selectJobActivity, selectTarget } from '#app/store/publishing-slice.js'
import { describeUnusableTarget } from './connections.js'
import { TemporaryError } from './publish-errors.js'
import { isUploaded } from './publish-job.js'
import { selectWaitReason } from './wait-reason.js'

const FIRST_DELAY_MS = 2000
const MAX_DELAY_MS = 120e3
const MAX_RETRY_AFTER_MS = 3600e3
const MAX_FAILURES_WITHOUT_PROGRESS = 20

const getBackoffMs = count => Math.min(FIRST_DELAY_MS * 2 ** (count - 1), MAX_DELAY_MS)

/** Decides when each active job runs, from the store alone: one upload at a time, oldest first. */
export function createJobScheduler ({ store, clock, keepAwake, jobs, jobRunner }) {
  const runs = new Map()
  const cancelDelayByJobId = new Map()
  const countsByJobId = new Map()
  let subscriptions = []
  let isUpdateQueued = false

  const setActivity = (jobId, activity) => store.dispatch(jobActivityChanged({ jobId, activity }))

  // Deferred, because an update dispatches actions and so must not run inside a store listener.
  function queueUpdate () {
    if (isUpdateQueued) return
    isUpdateQueued = true
    Promise.resolve().then(() => {
      isUpdateQueued = false
      if (subscriptions.length > 0) selectActiveJobs(store.getState()).forEach(updateJob)
    })
  }

  function updateJob (job) {
    const state = store.getState()
    const target = selectTarget(state, job.service)
    const waitReason = selectWaitReason(state, job)
    const run = runs.get(job.id)

    if (run) {
      // An export needs no network, and aborting it would waste its work.
      const canContinue = !waitReason || (waitReason !== 'recording' && selectJobActivity(state, job.id)?.step === 'preparing')
      if (!canContinue || target.state !== 'connected') run.abortController.abort()
    } else if (target.state !== 'connected') {
      failJob(job, describeUnusableTarget(target))
    } else if (!waitReason && !cancelDelayByJobId.has(job.id) && (isUploaded(job) || !isUploadRunning())) {
      startRun(job)
    }
  }

  const isUploadRunning = () => [...runs.values()].some(run => run.isUpload)

  function startRun (job) {
    const abortController = new AbortController()
    const isUpload = !isUploaded(job)
    // The system suspends the app, and so the upload, when the screen locks.
    if (isUpload) keepAwake.activate()
    const ended = runAttempt(job, abortController.signal).finally(() => {
      runs.delete(job.id)
      if (isUpload) keepAwake.deactivate()
      queueUpdate()
    })
    runs.set(job.id, { abortController, ended, isUpload })
  }

  async function runAttempt (job, signal) {
    const counts = countsByJobId.get(job.id) ?? { failureCount: 0, pollCount: 0 }
    countsByJobId.set(job.id, counts)
    try {
      const { isProcessing } = await jobRunner.runAttempt({ job, signal })
      counts.failureCount = 0
      if (isProcessing) delayJob(job.id, getBackoffMs(++counts.pollCount))
      else forgetJob(job.id)
    } catch (error) {
      if (jobs.get(job)?.progress > job.progress) counts.failureCount = 0
      if (signal.aborted || error instanceof CancelledError) return requeueJob(job)
      if (!(error instanceof TemporaryError)) return failJob(job, getUserMessage(error))
      if (++counts.failureCount >= MAX_FAILURES_WITHOUT_PROGRESS) return failJob(job, `${error.message} Retry later.`)

      delayJob(job.id, Math.max(getBackoffMs(counts.failureCount), Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS)))
      setActivity(job.id, { step: 'backoff', reason: error.message })
      return requeueJob(job)
    }
  }

  // The store takes the change even when the save fails, and the library repeats the save with the next one.
  async function requeueJob (job) {
    if (jobs.get(job)?.state === 'uploading') await jobs.update(job, { state: 'queued' }).catch(() => {})
  }

  function failJob (job, error) {
    forgetJob(job.id)
    return jobRunner.endJob(job, { state: 'failed', error })
  }

  function delayJob (jobId, delayMs) {
    cancelDelayByJobId.set(jobId, clock.schedule(() => endDelay(jobId), delayMs))
  }

  function endDelay (jobId) {
    cancelDelayByJobId.get(jobId)?.()
    cancelDelayByJobId.delete(jobId)
    setActivity(jobId, null)
  }

  const endAllDelays = () => [...cancelDelayByJobId.keys()].forEach(endDelay)

  function forgetJob (jobId) {
    countsByJobId.delete(jobId)
    endDelay(jobId)
  }

  /** Resolves when the job's attempt has stopped. The caller ends the job in the same turn, or it starts again. */
  async function stopJob (jobId) {
    const run = runs.get(jobId)
    run?.abortController.abort()
    await run?.ended
    forgetJob(jobId)
  }

  function start () {
    subscriptions = [store.subscribe(queueUpdate), observeStore(store, selectIsOnline, endAllDelays)]
    queueUpdate()
  }

  async function stop () {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
    await Promise.all([...runs.keys()].map(stopJob))
    endAllDelays()
  }

  return { start, stop, stopJob, requeueJob }
}
