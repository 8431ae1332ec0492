export function convertDbToGain (levelDb) {
  return 10 ** (levelDb / 20)
}

/** -Infinity for a gain of 0. */
export function convertGainToDb (gain) {
  return 20 * Math.log10(gain)
}
