import { StyleSheet, View } from 'react-native'
import { formatBytes } from '#app/common/format.js'
import { Figure } from '#app/components/common/figure.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { DARK_COLORS } from '#app/styles/colors.js'

/** `usage` comes from `measureStorageUsage`. */
export function StoragePanel ({ usage }) {
  const categories = [
    { label: 'Originals', sizeBytes: usage.originalBytes, backgroundColor: DARK_COLORS.accent },
    { label: 'Video', sizeBytes: usage.videoBytes, backgroundColor: DARK_COLORS.warning },
    { label: 'Rendered files', sizeBytes: usage.renderedBytes, backgroundColor: DARK_COLORS.muted }
  ]
  const usedBytes = usage.originalBytes + usage.videoBytes + usage.renderedBytes

  return (
    <Panel>
      <Row isSpread canWrap>
        <Figure label='Used by Boothtape' value={formatBytes(usedBytes)} />
        <Figure label='Free' value={formatBytes(usage.freeBytes)} />
      </Row>
      <View aria-hidden style={styles.bar}>
        {categories.map(({ label, sizeBytes, backgroundColor }) => <View key={label} style={{ flex: sizeBytes / Math.max(1, usedBytes), backgroundColor }} />)}
      </View>
      <Column gap='xs'>
        {categories.map(({ label, sizeBytes, backgroundColor }) => (
          <Row key={label}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant='caption' style={styles.label}>{label}</Text>
            <Text variant='caption' tone='text'>{formatBytes(sizeBytes)}</Text>
          </Row>
        ))}
      </Column>
    </Panel>
  )
}

const styles = StyleSheet.create({
  bar: { height: 16, flexDirection: 'row', backgroundColor: DARK_COLORS.divider },
  swatch: { width: 8, height: 8 },
  label: { flex: 1 }
})
