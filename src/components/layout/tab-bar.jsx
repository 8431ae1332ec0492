import CircleDot from 'lucide-react-native/icons/circle-dot'
import Library from 'lucide-react-native/icons/library'
import Settings from 'lucide-react-native/icons/settings'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocation, useNavigate } from 'react-router-native'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useOpenRecordPage } from '#app/hooks/use-open-record-page.js'
import { paths } from '#app/paths.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'

const TABS = [
  { label: 'Library', icon: Library, path: paths.library },
  { label: 'Record', icon: CircleDot, path: paths.record },
  { label: 'Settings', icon: Settings, path: paths.settings }
]

export function TabBar () {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()
  const openRecordPage = useOpenRecordPage()
  const { pathname } = useLocation()
  // Android's back button returns to Library before it leaves the app.
  useHardwareBack(() => pathname !== paths.library && navigate(paths.library))

  function openTab (path) {
    if (path === pathname) return
    if (path === paths.record) openRecordPage()
    else navigate(path)
  }

  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ label, icon, path }) => {
        const tone = path === pathname ? 'accent' : 'muted'
        return (
          <Touchable key={path} role='tab' label={label} aria-selected={path === pathname} onPress={() => openTab(path)} style={styles.tab}>
            <Icon source={icon} size={22} tone={tone} />
            <Text variant='label' tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>{label}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', backgroundColor: colors.sunken, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.sm, paddingBottom: SPACE.xs }
}))
