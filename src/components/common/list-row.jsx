import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

/**
 * `icon` or `leading` comes before the text, and `children` are controls after it.
 * With `onPress` the text area is a button; `hasChevron` shows that it opens a page.
 */
export function ListRow ({ icon, leading, title, subtitle, tone, subtitleTone, titleLineCount, hasChevron, onPress, children, ...touchableProps }) {
  const styles = useStyles()
  const content = (
    <>
      {icon && <Icon source={icon} tone={tone} />}
      {leading}
      <View style={styles.text}>
        <Text tone={tone} numberOfLines={titleLineCount}>{title}</Text>
        {Boolean(subtitle) && <Text variant='caption' tone={subtitleTone}>{subtitle}</Text>}
      </View>
      {hasChevron && <Icon source={ChevronRight} size={18} tone='muted' />}
    </>
  )

  return (
    <View style={styles.row}>
      {onPress
        ? <Touchable {...touchableProps} onPress={onPress} style={styles.content}>{content}</Touchable>
        : <View style={styles.content}>{content}</View>}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  content: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  text: { flex: 1 }
}))
