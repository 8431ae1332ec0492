import { BAR_COUNT, layOutTitleCard } from './title-card-layout.js'

export const TITLE_CARD_FRAME_RATE = 30
export const TITLE_CARD_BITRATE_KBPS = 2000

const BASS_CUTOFF_HZ = 150
const VERTICAL_PIXEL_SIZE = 4

/**
 * Draws text with the phone's own text engine, because the phone's FFmpeg has no drawtext.
 *
 * @typedef {object} TitleRenderer
 * @property {{ surface: string, waveformPeak: string, waveformBass: string }} colors The dark theme.
 * @property {(request: { picture: import('./title-card-layout.js').TitlePicture, path: string, signal?: AbortSignal }) => Promise<void>} renderPicture
 *   Writes a transparent PNG, which may be larger than `picture` by the screen's pixel ratio.
 */

/**
 * The picture of a video or live stream that has no camera: the title above a moving waveform.
 * Writes one file into `directory`. With the audio as input 0, the command is
 * `[...card.inputArgs, '-filter_complex', card.filterGraph, '-map', '[card]', '-map', '0:a', ...createH264Args(…), …]`.
 */
export async function createTitleCard ({ titleRenderer, mediaStore, directory, title, subtitle = '', isVertical = false, signal }) {
  const layout = layOutTitleCard({ title, subtitle, isVertical })
  const path = `${directory}/title-card.png`
  await titleRenderer.renderPicture({ picture: layout.picture, path, signal })
  return {
    width: layout.width,
    height: layout.height,
    inputArgs: ['-f', 'png_pipe', '-i', mediaStore.getAbsolutePath(path)],
    filterGraph: createFilterGraph({ layout, colors: titleRenderer.colors })
  }
}

// The waveform is drawn one pixel per bar and then enlarged, which gives the app's square bars at little cost.
// It is the main input of the last overlay, so the audio alone sets the timing and the length of the video.
function createFilterGraph ({ layout: { width, height, waveform, picture }, colors }) {
  const barSize = `${BAR_COUNT}x${waveform.height / VERTICAL_PIXEL_SIZE}`
  const drawBars = color => `showwaves=s=${barSize}:r=${TITLE_CARD_FRAME_RATE}:mode=cline:draw=full:scale=sqrt:colors=${color}`
  return [
    '[0:a]pan=mono|c0=0.5*c0+0.5*c1,asplit[full][low]',
    `[full]${drawBars(colors.waveformPeak)},split[peaks][blank]`,
    `[low]lowpass=f=${BASS_CUTOFF_HZ},volume=0.6,${drawBars(colors.waveformBass)}[bass]`,
    `[blank]format=yuv444p,drawbox=c=${colors.surface}:t=fill[surface]`,
    '[surface][peaks]overlay=format=yuv444[lower]',
    '[lower][bass]overlay=format=yuv444,' + [
      `scale=${waveform.width}:${waveform.height}:flags=neighbor`,
      'format=yuv420p',
      `drawgrid=y=-4:w=${waveform.barPitch}:h=${2 * waveform.height}:t=${waveform.barPitch > 8 ? 4 : 2}:c=${colors.surface}`,
      `pad=${width}:${height}:${waveform.x}:${waveform.y}:${colors.surface}`,
      'setsar=1[waveform]'
    ].join(','),
    `[1:v]scale=${picture.width}:${picture.height}[title]`,
    `[waveform][title]overlay,fps=${TITLE_CARD_FRAME_RATE},setparams=colorspace=smpte170m[card]`
  ].join(';')
}
