/** The analysis file lies beside its WAV. Remove or move the two together. */
export function getAnalysisPath (audioPath) {
  return `${audioPath}.analysis`
}
