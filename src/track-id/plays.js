// Turns the matches of all excerpts into plays: one for each time that a track was played.

const MAX_JOIN_GAP_MS = 12000
// A breakdown, an effect or a microphone can hide a track for this long.
const MAX_INTERRUPTION_MS = 120000
const MAX_OVERLAP_SHARE = 0.7

const compareStarts = (first, second) => first.startMs - second.startMs

/** `matches` are the function's, with times from the start of the set. The plays have the same fields, in time order. */
export function listPlays (matches) {
  const joined = joinMatches(matches).filter(play => play.isConclusive)
  return bridgeInterruptions(removeWeakerVersions(joined))
}

function mergePlays (earlier, later) {
  // Overlapping matches hold the same evidence, so the later one adds only the share that is new.
  const newShare = Math.min(1, Math.max(0, later.endMs - earlier.endMs) / (later.endMs - later.startMs))
  return {
    ...earlier,
    endMs: Math.max(earlier.endMs, later.endMs),
    evidence: Math.max(later.evidence, earlier.evidence + newShare * later.evidence),
    confidence: Math.max(earlier.confidence, later.confidence),
    isConclusive: earlier.isConclusive || later.isConclusive
  }
}

/** Merges the matches of one reference that overlap or adjoin. */
function joinMatches (matches) {
  const plays = []
  for (const match of [...matches].sort(compareStarts)) {
    const index = plays.findIndex(play => play.referenceId === match.referenceId && match.startMs - play.endMs <= MAX_JOIN_GAP_MS)
    if (index === -1) plays.push(match)
    else plays[index] = mergePlays(plays[index], match)
  }
  return plays
}

/** An edit and its original, or two copies of one track, match the same stretch. The best match names it. */
function removeWeakerVersions (plays) {
  const kept = []
  for (const play of [...plays].sort((first, second) => second.evidence - first.evidence)) {
    const getOverlapMs = other => Math.min(play.endMs, other.endMs) - Math.max(play.startMs, other.startMs)
    if (kept.every(other => getOverlapMs(other) < MAX_OVERLAP_SHARE * (play.endMs - play.startMs))) kept.push(play)
  }
  return kept.sort(compareStarts)
}

function bridgeInterruptions (plays) {
  const bridged = []
  for (const play of plays) {
    const previous = bridged[bridged.length - 1]
    const isContinuation = previous?.referenceId === play.referenceId && play.startMs - previous.endMs <= MAX_INTERRUPTION_MS
    bridged.push(isContinuation ? mergePlays(bridged.pop(), play) : play)
  }
  return bridged
}
