import { createAnalyses } from './analyses.js'

export function composeAnalysis ({ mediaStore, library }) {
  return { analyses: createAnalyses({ mediaStore, library }) }
}
