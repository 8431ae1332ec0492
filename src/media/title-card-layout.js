import { convertToSingleLine } from './file-name.js'

export const BAR_COUNT = 80

const LANDSCAPE = { width: 1280, height: 720, barPitch: 14, waveformTop: 368, waveformHeight: 288, labelBaseline: 96, fontSizes: [88, 66, 44, 33], titleHeight: 184 }
// Short-video apps cover the top and the bottom of the frame with their own controls.
const PORTRAIT = { width: 720, height: 1280, barPitch: 8, waveformTop: 640, waveformHeight: 360, labelBaseline: 240, fontSizes: [66, 44, 33], titleHeight: 300 }

const LABEL_FONT_SIZE = 33
const LINE_HEIGHT_EM = 1.25
// The advance width of Departure Mono. The system's fallback faces draw East Asian characters and emoji about twice as wide.
const COLUMN_WIDTH_EM = 7 / 11
const FIRST_WIDE_CODE_POINT = 0x2600

export function getTitleCardSize (isVertical) {
  const { width, height } = isVertical ? PORTRAIT : LANDSCAPE
  return { width, height }
}

/**
 * Where the title card's text and waveform go, in pixels. `picture` is the transparent band above the waveform,
 * and `color` names a role of the dark theme.
 *
 * @typedef {{ width: number, height: number, texts: { text: string, x: number, y: number, fontSize: number, color: string }[] }} TitlePicture
 */
export function layOutTitleCard ({ title, subtitle, isVertical }) {
  const frame = isVertical ? PORTRAIT : LANDSCAPE
  const contentWidth = BAR_COUNT * frame.barPitch
  const x = (frame.width - contentWidth) / 2
  const { fontSize, lines } = fitText({ text: title, fontSizes: frame.fontSizes, width: contentWidth, height: frame.titleHeight })
  const [label] = fitText({ text: subtitle, fontSizes: [LABEL_FONT_SIZE], width: contentWidth, height: LABEL_FONT_SIZE }).lines
  const firstBaseline = frame.labelBaseline + 32 + fontSize

  const texts = [
    { text: label, x, y: frame.labelBaseline, fontSize: LABEL_FONT_SIZE, color: 'muted' },
    ...lines.map((text, index) => ({ text, x, y: Math.round(firstBaseline + index * fontSize * LINE_HEIGHT_EM), fontSize, color: 'text' }))
  ]
  return {
    width: frame.width,
    height: frame.height,
    waveform: { x, y: frame.waveformTop, width: contentWidth, height: frame.waveformHeight, barPitch: frame.barPitch },
    picture: { width: frame.width, height: frame.waveformTop, texts: texts.filter(({ text }) => text) }
  }
}

/** The largest size at which the text fits. At the smallest size, the text is cut with an ellipsis. */
function fitText ({ text, fontSizes, width, height }) {
  const words = convertToSingleLine(text).toUpperCase().split(' ')
  const candidates = fontSizes.map(fontSize => ({
    fontSize,
    lines: wrapWords(words, Math.floor(width / (fontSize * COLUMN_WIDTH_EM))),
    maxLineCount: 1 + Math.floor((height - fontSize) / (fontSize * LINE_HEIGHT_EM))
  }))
  const { fontSize, lines, maxLineCount } = candidates.find(candidate => candidate.lines.length <= candidate.maxLineCount) ?? candidates.at(-1)
  if (lines.length <= maxLineCount) return { fontSize, lines }
  return { fontSize, lines: [...lines.slice(0, maxLineCount - 1), `${splitCharacters(lines[maxLineCount - 1]).slice(0, -1).join('')}…`] }
}

function wrapWords (words, maxColumnCount) {
  const lines = ['']
  for (const word of words) {
    const isTooLong = countColumns(word) > maxColumnCount
    const pieces = isTooLong ? splitCharacters(word) : [word]
    pieces.forEach((piece, index) => {
      const line = lines.at(-1)
      const extendedLine = index === 0 && line !== '' ? `${line} ${piece}` : line + piece
      if (countColumns(extendedLine) <= maxColumnCount) lines[lines.length - 1] = extendedLine
      else lines.push(piece)
    })
  }
  return lines
}

// Hermes has no Intl.Segmenter. Combining marks, skin tones, flags and joined emoji stay in one piece.
function splitCharacters (text) {
  return text.match(/[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu) ?? []
}

function countColumns (text) {
  return splitCharacters(text).reduce((count, character) => count + (character.codePointAt(0) >= FIRST_WIDE_CODE_POINT ? 2 : 1), 0)
}
