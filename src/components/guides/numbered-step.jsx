import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { createThemedStyles } from '#app/styles/theme.js'

/** A row of a procedure. `progress` is 'done', 'current' or 'waiting' where the app follows the user's progress. */
export function NumberedStep ({ number, title, text, progress }) {
  const styles = useStyles()
  const marker = (
    <View accessible aria-label={`Step ${number}${progress ? `, ${progress}` : ''}`} style={[styles.marker, styles[progress]]}>
      {progress === 'done'
        ? <Icon source={Check} size={18} tone='success' />
        : <Text variant='action' tone={progress === 'current' ? 'onAccent' : 'muted'} maxFontSizeMultiplier={1.4}>{number}</Text>}
    </View>
  )
  return <ListRow leading={marker} title={title} subtitle={text} tone={progress === 'waiting' ? 'muted' : undefined} />
}

const useStyles = createThemedStyles(colors => ({
  marker: { width: 28, height: 28, alignSelf: 'flex-start', marginTop: 4, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.border },
  current: { borderColor: colors.accent, backgroundColor: colors.accent },
  done: { borderColor: colors.success }
}))
