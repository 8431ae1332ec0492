import { useRef } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import Svg, { TSpan, Text } from 'react-native-svg'
import { useObservable } from '#app/hooks/use-observable.js'
import { FONTS } from '#app/styles/tokens.js'

export function createTitleSnapshotView ({ titleRenderer }) {
  return function TitleSnapshotView () {
    const snapshot = useObservable(titleRenderer.pendingSnapshot)
    return snapshot && <TitlePicture key={JSON.stringify(snapshot.picture)} {...snapshot} colors={titleRenderer.colors} />
  }
}

// Android takes a snapshot only of a view that it has drawn, so the picture is on screen, too faint to see.
function TitlePicture ({ picture: { width, height, texts }, colors, complete }) {
  const svgRef = useRef(null)
  const pixelRatio = PixelRatio.get()
  const takeSnapshot = () => globalThis.requestAnimationFrame(() => svgRef.current?.toDataURL(complete))

  return (
    <View aria-hidden style={styles.frame} onLayout={takeSnapshot}>
      <Svg ref={svgRef} width={width / pixelRatio} height={height / pixelRatio} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio='none'>
        {texts.map(({ text, x, y, fontSize, color }) => (
          <Text key={y} x={x} y={y} fontSize={fontSize} fontFamily={FONTS.display} fill={colors[color]}>
            {/* Without `inlineSize` the library draws glyph by glyph, which breaks joined and right-to-left scripts. */}
            <TSpan inlineSize={width - 1.5 * x}>{text}</TSpan>
          </Text>
        ))}
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, opacity: 0.01, pointerEvents: 'none' }
})
