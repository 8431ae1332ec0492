// Builds DJ mixes with ffmpeg, and scores suggestions against the plan that a mix was built from.
import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { hashToUnit } from '#dev/recording/instruments.js'

const MIX_SAMPLE_RATE = 16000
const START_TOLERANCE_MS = 15000

// atempo overlaps and adds in the time domain; rubberband is a phase vocoder. DJ players use both kinds for key lock.
const SPEED_FILTERS = [
  speed => `asetrate=${Math.round(MIX_SAMPLE_RATE * speed)},aresample=${MIX_SAMPLE_RATE}`,
  speed => `atempo=${speed}`,
  speed => `asetrate=${Math.round(MIX_SAMPLE_RATE * speed)},aresample=${MIX_SAMPLE_RATE}`,
  speed => `rubberband=tempo=${speed}`
]
const EQ_FILTERS = ['anull', 'bass=g=-24:f=250', 'treble=g=-24:f=2500', 'equalizer=f=1000:t=o:w=2:g=-15', 'highpass=f=400']

const runFfmpeg = args => promisify(execFile)('ffmpeg', ['-v', 'error', '-y', '-filter_complex_threads', '1', ...args])

/**
 * A random order of `tracks` (`{ title, path, durationMs }`), each with a speed within ±8%, an EQ setting, a cue point
 * and a blend of up to 30 s. Every fourth entry has `isIndexed: false`.
 */
export function planMix ({ tracks, seed }) {
  const order = tracks.map((track, index) => ({ track, key: hashToUnit(seed, 1, index) })).sort((first, second) => first.key - second.key)
  let endMs = 0
  return order.map(({ track }, index) => {
    const pickUnit = key => hashToUnit(seed, key, index)
    const speed = Number((0.92 + 0.16 * pickUnit(2)).toFixed(4))
    const cueMs = Math.round(20000 * pickUnit(3))
    const playMs = Math.round(Math.min(90000 + 90000 * pickUnit(4), (track.durationMs - cueMs) / speed))
    const blendMs = index === 0 ? 0 : [30000, 30000, 15000, 100][Math.floor(4 * pickUnit(5))]
    const startMs = endMs - blendMs
    endMs = startMs + playMs
    const filters = [SPEED_FILTERS[Math.floor(SPEED_FILTERS.length * pickUnit(6))](speed), EQ_FILTERS[Math.floor(EQ_FILTERS.length * pickUnit(7))]]
    return { ...track, isIndexed: (index + seed) % 4 !== 0, filters, cueMs, startMs, playMs, blendMs }
  })
}

/** Writes the planned mix as a mono WAV. */
export async function renderMix ({ plan, outputPath }) {
  const chains = plan.map((entry, index) => {
    const fadeOutMs = plan[index + 1]?.blendMs ?? 100
    const filters = [
      `aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=${MIX_SAMPLE_RATE}`,
      ...entry.filters,
      'asetpts=N/SR/TB',
      `atrim=duration=${entry.playMs}ms`,
      `afade=t=in:d=${Math.max(100, entry.blendMs)}ms:curve=qsin`,
      `afade=t=out:st=${entry.playMs - fadeOutMs}ms:d=${fadeOutMs}ms:curve=qsin`,
      `adelay=${entry.startMs}`
    ]
    return `[${index}:a]${filters.join(',')}[track${index}]`
  })
  const labels = plan.map((_, index) => `[track${index}]`).join('')
  const graph = [...chains, `${labels}amix=inputs=${plan.length}:normalize=0,volume=0.4`].join(';')
  await runFfmpeg([...plan.flatMap(entry => ['-ss', `${entry.cueMs}ms`, '-i', entry.path]), '-filter_complex', graph, outputPath])
}

/** A suggestion is correct when it names an indexed track that no earlier suggestion named, inside its blend or within 15 s of it. */
export function scoreSuggestions ({ plan, suggestions }) {
  const missed = new Set(plan.filter(entry => entry.isIndexed))
  const expectedCount = missed.size
  const incorrect = []
  let maxErrorMs = 0
  for (const suggestion of suggestions) {
    const entry = [...missed].find(({ title }) => title === suggestion.title)
    const errorMs = entry ? Math.max(0, entry.startMs - suggestion.atMs, suggestion.atMs - entry.startMs - entry.blendMs) : Infinity
    if (errorMs > START_TOLERANCE_MS) {
      incorrect.push(suggestion)
    } else {
      missed.delete(entry)
      maxErrorMs = Math.max(maxErrorMs, errorMs)
    }
  }
  return { expectedCount, correctCount: expectedCount - missed.size, missed: [...missed], incorrect, maxErrorMs }
}
