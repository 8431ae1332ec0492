import { DARK_COLORS } from '#app/styles/colors.js'
import { FONTS } from '#app/styles/tokens.js'

/** A TitleRenderer on the browser's canvas. */
export function createCanvasTitleRenderer ({ mediaStore }) {
  async function renderPicture ({ picture, path }) {
    await document.fonts.load(`22px "${FONTS.display}"`)
    const canvas = new window.OffscreenCanvas(picture.width, picture.height)
    const context = canvas.getContext('2d')
    for (const { text, x, y, fontSize, color } of picture.texts) {
      context.font = `${fontSize}px "${FONTS.display}", sans-serif`
      context.fillStyle = DARK_COLORS[color]
      context.fillText(text, x, y)
    }
    await mediaStore.remove(path)
    await mediaStore.write(path, 0, new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer()))
  }

  return { colors: DARK_COLORS, renderPicture }
}
