import { getParentDirectory } from '#app/files/media-store.js'
import { DARK_COLORS } from '#app/styles/colors.js'

/** A TitleRenderer for Node, which has no text engine: each line of text is a box. `pictures` lists the requests. */
export function createBoxTitleRenderer ({ transcoder, mediaStore }) {
  const pictures = []

  async function renderPicture ({ picture, path, signal }) {
    pictures.push(picture)
    const boxes = picture.texts.map(({ text, x, y, fontSize }) =>
      `drawbox=x=${x}:y=${y - fontSize}:w=${Math.round(text.length * fontSize * 0.6)}:h=${fontSize}:c=white:t=fill:replace=1`
    )
    const graph = [`color=black@0:s=${picture.width}x${picture.height}`, 'format=yuva444p', ...boxes].join(',')
    await mediaStore.createDirectory(getParentDirectory(path))
    await transcoder.runCommand({ args: ['-filter_complex', graph, '-frames:v', '1', '-update', '1', mediaStore.getAbsolutePath(path)], signal })
  }

  return { colors: DARK_COLORS, renderPicture, pictures }
}
