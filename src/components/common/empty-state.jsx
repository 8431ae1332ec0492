import { StyleSheet } from 'react-native'
import { SPACE } from '#app/styles/tokens.js'
import { Icon } from './icon.jsx'
import { Column } from './stack.jsx'
import { Text } from './text.jsx'

/** Fills a page that has nothing to show. `message` says what to do, and `children` are the buttons that do it. */
export function EmptyState ({ icon, illustration, title, message, children }) {
  return (
    <Column gap='lg' style={styles.container}>
      {icon ? <Icon source={icon} size={40} tone='muted' /> : illustration}
      <Text role='heading' variant='heading'>{title}</Text>
      <Text tone='muted'>{message}</Text>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl }
})
