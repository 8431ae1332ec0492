import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg'
import { useTheme } from '#app/styles/theme.js'
import { FONTS } from '#app/styles/tokens.js'

const WIDTH = 330
const HEIGHT = 164
const STRIP_XS = [18, 42, 66, 90]
const KNOB_YS = [44, 58, 72]
const FADER_YS = [100, 92, 108, 112]
const PHONE_BAR_HEIGHTS = [10, 22, 28, 24, 8, 6, 26, 30, 20]

/** Mixer, cables and phone. `kind` is 'usb' or 'interface'; `portLabel` names the mixer's socket. Place it in a Panel. */
export function ConnectionDiagram ({ kind, portLabel }) {
  const description = kind === 'usb'
    ? 'Diagram: a USB cable goes from the mixer to the phone'
    : 'Diagram: an RCA cable goes from the record output to an interface, and a USB cable from there to the phone'

  return (
    <View accessible role='img' aria-label={description} style={styles.frame}>
      <Svg width='100%' height='100%' viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill='none'>
        <Mixer />
        <Phone />
        {kind === 'usb' ? <UsbConnection portLabel={portLabel} /> : <InterfaceConnection />}
      </Svg>
    </View>
  )
}

function Label ({ tone = 'muted', anchor = 'middle', ...props }) {
  const { colors } = useTheme()
  return <SvgText {...props} fill={colors[tone]} fontFamily={FONTS.regular} fontSize={12} textAnchor={anchor} />
}

function Mixer () {
  const { colors } = useTheme()
  return (
    <G>
      <Rect x={1} y={30} width={106} height={112} stroke={colors.text} />
      {STRIP_XS.map((x, index) => (
        <G key={x}>
          {KNOB_YS.map(y => <Circle key={y} cx={x} cy={y} r={4.5} stroke={colors.muted} />)}
          <Line x1={x} y1={86} x2={x} y2={120} stroke={colors.border} strokeWidth={2} />
          <Rect x={x - 7} y={FADER_YS[index] - 2} width={14} height={5} fill={colors.text} />
        </G>
      ))}
      <Line x1={32} y1={131} x2={76} y2={131} stroke={colors.border} strokeWidth={2} />
      <Rect x={52} y={126} width={5} height={10} fill={colors.text} />
      <Label x={54} y={160}>MIXER</Label>
    </G>
  )
}

function Phone () {
  const { colors } = useTheme()
  return (
    <G>
      <Rect x={279} y={30} width={50} height={92} rx={8} stroke={colors.text} />
      <Line x1={297} y1={37} x2={311} y2={37} stroke={colors.muted} strokeWidth={2} />
      {PHONE_BAR_HEIGHTS.map((height, index) => <Rect key={index} x={287 + 4 * index} y={76 - height / 2} width={2.5} height={height} fill={colors.accent} />)}
      <Rect x={299} y={122} width={10} height={10} fill={colors.accent} />
      <Label x={304} y={160}>PHONE</Label>
    </G>
  )
}

function UsbConnection ({ portLabel }) {
  const { colors } = useTheme()
  return (
    <G>
      <Rect x={83} y={18} width={14} height={12} fill={colors.accent} />
      <Path d='M90 18v-4q0-8 8-8h36q8 0 8 8v54q0 8 8 8h96q8 0 8 8v50q0 8 8 8h34q8 0 8-8v-2' stroke={colors.accent} strokeWidth={2} />
      <Label x={76} y={22} anchor='end' tone='text'>USB</Label>
      <Label x={200} y={66} tone='text'>USB CABLE</Label>
      <Label x={194} y={96} tone='accent'>{portLabel}</Label>
    </G>
  )
}

function InterfaceConnection () {
  const { colors } = useTheme()
  return (
    <G>
      <Path d='M82 20v-6q0-12 12-12h82q12 0 12 12v68' stroke={colors.text} strokeWidth={2} />
      <Path d='M96 20v-3q0-6 6-6h64q8 0 8 8v63' stroke={colors.accent} strokeWidth={2} />
      {[[78, 20, 'text'], [92, 20, 'accent'], [184, 82, 'text'], [170, 82, 'accent']].map(([x, y, tone]) => (
        <Rect key={x} x={x} y={y} width={8} height={10} fill={colors[tone]} />
      ))}
      <Rect x={146} y={92} width={76} height={50} stroke={colors.text} />
      <Circle cx={164} cy={117} r={6} stroke={colors.muted} />
      <Circle cx={182} cy={117} r={6} stroke={colors.muted} />
      <Circle cx={205} cy={117} r={9} stroke={colors.text} />
      <Line x1={205} y1={117} x2={210} y2={110} stroke={colors.text} />
      <Rect x={222} y={112} width={10} height={10} fill={colors.accent} />
      <Path d='M232 117h14q8 0 8 8v9q0 8 8 8h34q8 0 8-8v-2' stroke={colors.accent} strokeWidth={2} />
      <Label x={70} y={22} anchor='end' tone='text'>RECORD</Label>
      <Label x={196} y={50} anchor='start' tone='text'>RCA</Label>
      <Label x={252} y={106} tone='text'>USB</Label>
      <Label x={184} y={160}>INTERFACE</Label>
    </G>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: WIDTH / HEIGHT }
})
