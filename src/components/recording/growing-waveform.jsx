import { useCallback } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { MarkFlags } from '#app/components/waveform/mark-flags.jsx'
import { createBarPath } from '#app/components/waveform/waveform-path.js'
import { useBarCount } from '#app/components/waveform/waveform.jsx'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { useTheme } from '#app/styles/theme.js'
import { useEverySecond } from './use-every-second.js'

const FIRST_SPAN_MS = 60_000
const SPAN_GROWTH = 1.25

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** The time that the width stands for. It grows in steps, so that the flags rarely have to move. */
function getSpanMs ({ elapsedMs }) {
  const stepCount = Math.ceil(Math.log(Math.max(1, elapsedMs / FIRST_SPAN_MS)) / Math.log(SPAN_GROWTH))
  return FIRST_SPAN_MS * SPAN_GROWTH ** stepCount
}

/** The whole set so far, with its Marks. The bars are redrawn with no React render. */
export function GrowingWaveform ({ marks, height }) {
  const { recorder } = useServices()
  const { colors } = useTheme()
  const barCount = useBarCount()
  const spanMs = useObservable(recorder.progress, getSpanMs)
  const peakPath = useSharedValue('')
  const bassPath = useSharedValue('')

  useEverySecond(useCallback(progress => {
    const waveform = recorder.getWaveform(Math.max(1, Math.round(barCount * progress.savedMs / getSpanMs(progress))))
    if (!waveform) return
    peakPath.set(createBarPath(waveform.peaks))
    bassPath.set(createBarPath(waveform.bass))
  }, [recorder, barCount, peakPath, bassPath]))

  const peakProps = useAnimatedProps(() => ({ d: peakPath.get() }))
  const bassProps = useAnimatedProps(() => ({ d: bassPath.get() }))

  return (
    <View aria-hidden>
      <MarkFlags marks={marks} durationMs={spanMs} />
      <Svg width='100%' height={height} viewBox={`0 0 ${barCount} 100`} preserveAspectRatio='none'>
        <Path d={createBarPath(new Array(barCount).fill(0))} fill={colors.border} />
        <AnimatedPath animatedProps={peakProps} fill={colors.waveformPeak} />
        <AnimatedPath animatedProps={bassProps} fill={colors.waveformBass} />
      </Svg>
    </View>
  )
}
