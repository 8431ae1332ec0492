import { memo } from 'react'
import { useWindowDimensions } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useTheme } from '#app/styles/theme.js'
import { PAGE_MARGIN } from '#app/styles/tokens.js'
import { createBarPath, resampleLevels } from './waveform-path.js'

const BAR_PITCH = 3.6

/** The number of bars that suits a waveform as wide as the page. */
export function useBarCount () {
  return Math.floor((Math.min(useWindowDimensions().width, 430) - 2 * PAGE_MARGIN) / BAR_PITCH)
}

/** Draws `{ peaks, bass }` (0 to 1) across its container. A null `waveform` draws a flat line. */
export const Waveform = memo(function Waveform ({ waveform, height, barCount, peakTone = 'waveformPeak', bassTone = 'waveformBass' }) {
  const { colors } = useTheme()
  const defaultBarCount = useBarCount()
  const count = barCount ?? defaultBarCount
  const createPath = (levels = []) => createBarPath(resampleLevels(levels, count))

  return (
    <Svg aria-hidden width='100%' height={height} viewBox={`0 0 ${count} 100`} preserveAspectRatio='none'>
      <Path d={createPath(waveform?.peaks)} fill={colors[peakTone]} />
      <Path d={createPath(waveform?.bass)} fill={colors[bassTone]} />
    </Svg>
  )
})
