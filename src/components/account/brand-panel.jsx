import { useWindowDimensions } from 'react-native'
import { Panel } from '#app/components/common/panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { ILLUSTRATION_WAVEFORM } from '#app/components/waveform/illustration-waveform.js'
import { Waveform } from '#app/components/waveform/waveform.jsx'
import { SPACE } from '#app/styles/tokens.js'

// Below this height, the full panel would push the form under the keyboard.
const TALL_SCREEN_HEIGHT = 740

export function BrandPanel () {
  const { height, fontScale } = useWindowDimensions()
  const isTallScreen = height / fontScale >= TALL_SCREEN_HEIGHT

  return (
    <Panel style={isTallScreen && { padding: SPACE.lg + SPACE.xs, marginTop: SPACE.lg }}>
      <Text variant='display' tone='accent' hasGlow>Boothtape</Text>
      {isTallScreen && <Waveform waveform={ILLUSTRATION_WAVEFORM} height={72} />}
      <Text variant='caption'>Your set, straight from the mixer.</Text>
    </Panel>
  )
}
