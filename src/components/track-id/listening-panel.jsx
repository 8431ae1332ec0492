import { StyleSheet, View } from 'react-native'
import { Button } from '#app/components/common/button.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Waveform } from '#app/components/waveform/waveform.jsx'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE, TOUCH_TARGET } from '#app/styles/tokens.js'

/** How far Track ID has listened, drawn over the set's waveform. `action` holds the props of a Button. */
export function ListeningPanel ({ label, waveform, progress, action }) {
  const percent = Math.floor(progress * 100)
  return (
    <Panel style={panelStyles.panel}>
      <Row isSpread style={panelStyles.heading}>
        <Text variant='label' style={panelStyles.label}>{label} · {percent}%</Text>
        <Button isCompact variant='plain' {...action} style={panelStyles.action} />
      </Row>
      <WaveformProgress label={label} waveform={waveform} percent={percent} />
    </Panel>
  )
}

function WaveformProgress ({ label, waveform, percent }) {
  const styles = useStyles()
  return (
    <View accessible role='progressbar' aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
      <Waveform waveform={waveform} height={44} />
      <View style={[styles.remainder, { left: `${percent}%` }]}>
        <View style={styles.cursor} />
        <View style={styles.shade} />
      </View>
    </View>
  )
}

const panelStyles = StyleSheet.create({
  panel: { paddingTop: 0, gap: 0 },
  heading: { minHeight: TOUCH_TARGET },
  label: { flex: 1, paddingVertical: SPACE.sm },
  action: { marginRight: -10 }
})

const useStyles = createThemedStyles(colors => ({
  remainder: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  cursor: { width: 2, backgroundColor: colors.text },
  shade: { flex: 1, backgroundColor: colors.surface, opacity: 0.6 }
}))
