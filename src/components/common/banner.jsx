import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'
import { Button } from './button.jsx'
import { Icon } from './icon.jsx'
import { Column } from './stack.jsx'
import { Text } from './text.jsx'

const APPEARANCE_BY_TONE = {
  info: { icon: Info, ink: 'muted', border: 'border', fill: 'surface' },
  success: { icon: CircleCheck, ink: 'success', border: 'success', fill: 'surface' },
  warning: { icon: TriangleAlert, ink: 'warning', border: 'warning', fill: 'warningWash' },
  error: { icon: CircleAlert, ink: 'accent', border: 'accent', fill: 'accentWash' }
}

/** A state that the user should know of, with the way out as `action`: the props of a Button. */
export function Banner ({ tone = 'info', icon, title, message, action }) {
  const { colors } = useTheme()
  const appearance = APPEARANCE_BY_TONE[tone]

  return (
    <View role={tone === 'info' ? undefined : 'alert'} style={[styles.banner, { borderColor: colors[appearance.border], backgroundColor: colors[appearance.fill] }]}>
      <Icon source={icon ?? appearance.icon} tone={appearance.ink} />
      <Column gap='xs' style={styles.content}>
        {Boolean(title) && <Text variant='strong'>{title}</Text>}
        {Boolean(message) && <Text variant='caption' tone={title ? 'muted' : 'text'}>{message}</Text>}
        {action && <Button isCompact {...action} style={styles.action} />}
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md, borderWidth: 1 },
  content: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACE.xs }
})
