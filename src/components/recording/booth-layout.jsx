import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { StatusLight } from './status-light.jsx'

const MIN_WIDTH_FOR_ONE_LINE = 350

const formatSavedTime = progress => `SAVED TO ${formatDuration(progress.savedMs)}`

/** The frame of the Recording page. Only `children` scroll, so that `controls` are always under the hand. */
export function BoothLayout ({ title, isLive, onLeave, controls, children, ...viewProps }) {
  const { progress } = useServices().recorder
  const { width, fontScale } = useWindowDimensions()
  const isOneLine = width / fontScale >= MIN_WIDTH_FOR_ONE_LINE
  useHardwareBack(() => { onLeave() })

  return (
    <View {...viewProps} style={styles.page}>
      <Row isSpread style={styles.header}>
        <View style={[styles.status, isOneLine && styles.oneLineStatus]}>
          <Row>
            <StatusLight tone={isLive ? 'accent' : 'muted'} size={8} />
            <Text role='heading' variant='heading' tone={isLive ? 'accent' : 'muted'} hasGlow={isLive}>{title}</Text>
          </Row>
          <LiveText label='Saved audio' variant='label' observable={progress} formatValue={formatSavedTime} characterCount={17} align={isOneLine ? 'right' : 'left'} />
        </View>
        <IconButton icon={ChevronDown} iconSize={22} tone='muted' label='Open Library' onPress={onLeave} style={styles.leave} />
      </Row>
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.controls}>{controls}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { paddingVertical: SPACE.sm, paddingHorizontal: PAGE_MARGIN },
  status: { flex: 1 },
  oneLineStatus: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  leave: { marginLeft: -SPACE.sm, marginRight: -SPACE.md },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: SPACE.md },
  controls: { flexGrow: 1, padding: PAGE_MARGIN, gap: SPACE.lg }
})
