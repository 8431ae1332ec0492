import { View, useWindowDimensions } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { LiveText } from '#app/components/common/live-text.jsx'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { MAX_FONT_SCALE, PAGE_MARGIN } from '#app/styles/tokens.js'

// The display font is drawn on a grid of 7 by 11.
const GLYPH_WIDTH = 7
const GLYPH_HEIGHT = 11
const MAX_PIXEL_SIZE = 8

export const formatElapsedTime = progress => formatDuration(progress.elapsedMs)

/** The room for `1:00:00`, which grows by one character after ten hours. */
const countElapsedCharacters = progress => Math.max(7, formatElapsedTime(progress).length)

/** As large as the page allows, whatever the system's text size. */
export function ElapsedTime ({ tone }) {
  const { progress } = useServices().recorder
  const { width, fontScale } = useWindowDimensions()
  const characterCount = useObservable(progress, countElapsedCharacters)
  const pixelSize = Math.min(MAX_PIXEL_SIZE, Math.floor((width - 2 * PAGE_MARGIN - 2) / (characterCount * GLYPH_WIDTH)))
  const fontSize = pixelSize * GLYPH_HEIGHT / Math.min(fontScale, MAX_FONT_SCALE.display)

  return (
    <View style={{ alignItems: 'center' }}>
      <LiveText
        hasGlow
        label='Elapsed time'
        variant='display'
        tone={tone}
        align='center'
        observable={progress}
        formatValue={formatElapsedTime}
        characterCount={characterCount}
        style={{ fontSize, lineHeight: Math.round(1.15 * fontSize) }}
      />
    </View>
  )
}
