import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { StyleSheet } from 'react-native'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Close' }
}

/**
 * `exit` is back, close, collapse, or none on a tab. `onExit` replaces going back, for Android's back button too.
 * `actions` are the buttons at the end.
 */
export function PageHeader ({ title, exit = 'back', onExit, actions }) {
  return (
    <Row style={styles.header}>
      {exit !== 'none' && <ExitButton exit={exit} onExit={onExit} />}
      <Text role='heading' variant='title' numberOfLines={1} style={styles.title}>{title}</Text>
      {actions}
    </Row>
  )
}

function ExitButton ({ exit, onExit }) {
  const goBack = useGoBack()
  const exitPage = () => { (onExit ?? goBack)() }
  useHardwareBack(exitPage)
  return <IconButton {...EXIT_BUTTONS[exit]} iconSize={22} onPress={exitPage} style={styles.exit} />
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.sm },
  exit: { marginLeft: -SPACE.md, marginRight: -SPACE.sm },
  title: { flex: 1 }
})
