import { createMasterSource } from './master-source.js'

/**
 * The AudioSource for one `side` ('source' or 'master') of the A/B preview.
 * With `isLevelMatched` the louder side is turned down to the other, since turning one up could clip.
 */
export function createPreviewSource ({ input: { source, analysis }, plan, side, isLevelMatched }) {
  const louderByDb = isLevelMatched ? plan.predictedLufs - analysis.loudness.integratedLufs : 0
  if (side === 'source') {
    return louderByDb < 0 ? createMasterSource({ source, analysis, gainDb: louderByDb, thresholdDb: Infinity }) : source
  }
  const trimDb = -Math.max(0, louderByDb)
  return createMasterSource({ source, analysis, gainDb: plan.gainDb + trimDb, thresholdDb: plan.thresholdDb + trimDb })
}
