import { createSelector } from '@reduxjs/toolkit'
import { convertFramesToMs, convertMsToFrames } from '#app/audio/format.js'
import { clampNumber } from '#app/common/numbers.js'
import { getAssetTimeline } from '#app/editing/asset-timeline.js'
import { findAssetRecord } from '#app/library/assets.js'
import { convertAudioToVideoMs, getVideoSync } from './video-sync.js'

const NO_SEGMENTS = []
// The camera starts a moment after the sound. Its first frame stands in for that moment.
const MAX_LEAD_IN_MS = 2000
const PAUSED_TOLERANCE_MS = 5
const PLAYING_TOLERANCE_MS = 50
const JUMP_MS = 750
const SETTLE_MS = 1500
const MAX_SEEK_LEAD_MS = 500

/** The timeline segments of the loaded Asset, memoized. */
export const getPlayingSegments = createSelector(sessions => sessions, (sessions, asset) => asset, (sessions, asset) =>
  asset && findAssetRecord(sessions[asset.sessionId], asset) ? getAssetTimeline({ sessions, asset }).segments : NO_SEGMENTS
)

/** The time in the Session's video that belongs to `positionMs` of a timeline, or null when there is no picture for it. */
export function findVideoPositionMs ({ session, segments, positionMs, videoEndMs }) {
  const frame = convertMsToFrames(positionMs)
  const segment = segments.find(({ startFrame, frameCount }) => frame < startFrame + frameCount) ?? segments.at(-1)
  if (segment?.sessionId !== session.id) return null
  const videoMs = convertAudioToVideoMs(getVideoSync(session), convertFramesToMs(segment.sourceStartFrame + frame - segment.startFrame))
  return videoMs >= -MAX_LEAD_IN_MS && videoMs <= videoEndMs ? Math.max(0, videoMs) : null
}

/**
 * Decides when a video that plays on its own clock has to seek. A seek takes time, during which the sound moves on,
 * so the planner learns that delay and aims ahead by it.
 */
export function createSeekPlanner ({ clock }) {
  let known = { positionMs: 0, hostMs: 0, isPlaying: false }
  let lastSeekHostMs = -Infinity
  let seekLeadMs = 0

  const isSettled = () => clock.getMonotonicMs() - lastSeekHostMs >= SETTLE_MS

  /** Returns the position to seek to, or null to leave the video alone. */
  function planSeek ({ targetMs, isPlaying }) {
    const hostMs = clock.getMonotonicMs()
    known = { positionMs: known.positionMs + (known.isPlaying ? hostMs - known.hostMs : 0), hostMs, isPlaying }
    if (targetMs === null) return null

    const lagMs = targetMs - known.positionMs
    const isJump = Math.abs(lagMs) > (isPlaying ? JUMP_MS : PAUSED_TOLERANCE_MS)
    const hasDrifted = isPlaying && isSettled() && Math.abs(lagMs) > PLAYING_TOLERANCE_MS
    if (!isJump && !hasDrifted) return null

    const followsSeek = hostMs - lastSeekHostMs < 2 * SETTLE_MS
    if (!isJump && followsSeek) seekLeadMs = clampNumber(seekLeadMs + lagMs, 0, MAX_SEEK_LEAD_MS)
    known.positionMs = targetMs
    lastSeekHostMs = hostMs
    return isPlaying ? targetMs + seekLeadMs : targetMs
  }

  // Reports from just after a seek can still be about the old position.
  function reportPosition (positionMs) {
    if (known.isPlaying && isSettled()) known = { ...known, positionMs, hostMs: clock.getMonotonicMs() }
  }

  return { planSeek, reportPosition }
}
