/** `-9.0`. A level that rounds to zero has no sign. */
export function formatLevel (level) {
  return (Math.round(level * 10) / 10).toFixed(1)
}

/** `+5.2 dB` */
export function formatGain (gainDb) {
  const text = formatLevel(gainDb)
  return `${Number(text) > 0 ? '+' : ''}${text} dB`
}
