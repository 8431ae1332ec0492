/** Counts `character` in `text`, and stops at `maxCount`, so that a limit is checked quickly on any input. */
export function countOccurrences ({ text, character, maxCount }) {
  return text.split(character, maxCount + 1).length - 1
}
