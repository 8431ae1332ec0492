import { Dimensions } from 'react-native'
import { FONTS, MAX_FONT_SCALE } from '#app/styles/tokens.js'

const RENDER_DELAY_MS = 100
const originalStyles = new Map()

function restoreTextSizes () {
  for (const [element, { fontSize, lineHeight }] of originalStyles) Object.assign(element.style, { fontSize, lineHeight })
  originalStyles.clear()
}

function scaleTextSizes (fontScale) {
  const texts = [...document.querySelectorAll('#root [dir], #root input, #root textarea')].map(element => {
    const { fontFamily, fontSize, lineHeight } = window.getComputedStyle(element)
    return { element, fontFamily, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
  })
  for (const { element, fontFamily, fontSize, lineHeight } of texts.filter(text => Object.values(FONTS).includes(text.fontFamily))) {
    const scale = Math.min(fontScale, fontFamily === FONTS.display ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.text)
    originalStyles.set(element, { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight })
    Object.assign(element.style, { fontSize: `${fontSize * scale}px`, lineHeight: `${lineHeight * scale}px` })
  }
}

/** Imitates the phone's text size setting for what is on screen now, since a browser has no such setting. */
export async function setFontScale (fontScale) {
  restoreTextSizes()
  // react-native-web reports a fixed scale of 1 and offers no setter, but a resize event makes its hooks read the value again.
  window.visualViewport.dispatchEvent(new window.Event('resize'))
  Dimensions.get('window').fontScale = fontScale
  await new Promise(resolve => setTimeout(resolve, RENDER_DELAY_MS))
  if (fontScale !== 1) scaleTextSizes(fontScale)
}
