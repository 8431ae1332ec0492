const SECTIONS = [
  { barCount: 8, peak: 0.55, bass: 0.12 },
  { barCount: 9, peak: 0.95, bass: 0.58 },
  { barCount: 16, peak: 0.5, bass: 0.08 },
  { barCount: 32, peak: 1, bass: 0.62 },
  { barCount: 16, peak: 0.55, bass: 0.09 },
  { barCount: 15, peak: 0.96, bass: 0.6 }
]

function createLevels (field, phase) {
  return SECTIONS
    .flatMap(section => Array(section.barCount).fill(section[field]))
    .map((level, index) => level * (0.88 + 0.12 * Math.sin(index * index + phase)))
}

/** The outline of a set with two breakdowns, as an illustration on pages that have no audio. */
export const ILLUSTRATION_WAVEFORM = { peaks: createLevels('peak', 0), bass: createLevels('bass', 1) }
