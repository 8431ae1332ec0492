const BAR_FILL = 0.62
const MIN_HEIGHT = 0.03

/** Resamples `levels` to `barCount` values. A bar that covers several levels takes their mean. */
export function resampleLevels (levels, barCount) {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levels.length / barCount)
    const endIndex = Math.max(startIndex + 1, Math.floor((barIndex + 1) * levels.length / barCount))
    let sum = 0
    for (let index = startIndex; index < endIndex; index++) sum += levels[index] ?? 0
    return sum / (endIndex - startIndex)
  })
}

/** One centred bar per level, in a view box of `levels.length` by 100. */
export function createBarPath (levels) {
  return levels.map((level, index) => {
    const height = Math.round(Math.min(1, Math.max(MIN_HEIGHT, level)) * 100)
    return `M${index} ${50 - height / 2}h${BAR_FILL}v${height}h-${BAR_FILL}z`
  }).join('')
}
