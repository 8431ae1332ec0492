import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { ScrollView, StyleSheet, View } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { LiveText } from '#app/components/common/live-text.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { StatusLight } from './status-light.jsx'

const formatSavedTime = progress => `SAVED TO ${formatDuration(progress.savedMs)}`

/** The frame of the Recording page. Only `children` scroll, so that `controls` are always under the hand. */
export function BoothLayout ({ title, isLive, onLeave, controls, children, ...viewProps }) {
  const { progress } = useServices().recorder
  useHardwareBack(() => { onLeave() })

  return (
    <View {...viewProps} style={styles.page}>
      <Row isSpread style={styles.header}>
        <Row isSpread canWrap style={styles.status}>
          <Row>
            <StatusLight tone={isLive ? 'accent' : 'muted'} size={8} />
            <Text role='heading' variant='heading' tone={isLive ? 'accent' : 'muted'} hasGlow={isLive}>{title}</Text>
          </Row>
          <LiveText label='Saved audio' variant='label' observable={progress} formatValue={formatSavedTime} characterCount={17} />
        </Row>
        <IconButton icon={ChevronDown} iconSize={22} tone='muted' label='Open Library' onPress={onLeave} style={styles.leave} />
      </Row>
      <ScrollView alwaysBounceVertical={false} style={styles.scroll} contentContainerStyle={styles.content}>{children}</ScrollView>
      <View style={styles.controls}>{controls}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { minHeight: 52, paddingHorizontal: PAGE_MARGIN },
  status: { flex: 1, rowGap: 0 },
  leave: { marginLeft: -SPACE.lg, marginRight: -SPACE.md },
  scroll: { flexGrow: 0, flexShrink: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: SPACE.md },
  controls: { flexGrow: 1, padding: PAGE_MARGIN, gap: SPACE.lg }
})
