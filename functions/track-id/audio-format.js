// Requests carry mono G.711 mu-law at this rate: one byte per sample, 18 MB per hour.
export const SAMPLE_RATE = 5000

const MU_LAW_BIAS = 0x84

const SAMPLE_BY_CODE = Float32Array.from({ length: 256 }, (_, code) => {
  const bits = ~code
  const magnitude = ((((bits & 0x0f) << 3) + MU_LAW_BIAS) << ((bits >> 4) & 0x07)) - MU_LAW_BIAS
  return (bits & 0x80 ? -magnitude : magnitude) / 32768
})

/** Samples from -1 to 1. */
export function decodeMuLaw (bytes) {
  const samples = new Float32Array(bytes.length)
  for (let index = 0; index < bytes.length; index++) samples[index] = SAMPLE_BY_CODE[bytes[index]]
  return samples
}

export function getDurationMs (bytes) {
  return Math.round(bytes.length / SAMPLE_RATE * 1000)
}
