import X from 'lucide-react-native/icons/x'
import { useLayoutEffect } from 'react'
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ThemeContext, createThemedStyles, useTheme } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { IconButton } from './icon-button.jsx'
import { Row } from './stack.jsx'
import { Text } from './text.jsx'

/**
 * A modal that rises from the bottom edge and stays above the keyboard. Mount it only while it is open.
 * With `isDismissable` false, only the close button calls `onClose`, so that a stray tap loses no typed text.
 */
export function Sheet ({ title, onClose, isDismissable = true, children }) {
  const theme = useTheme()
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  // KeyboardAvoidingView does not notice a keyboard that is open already. A field with autoFocus opens it again.
  useLayoutEffect(() => { Keyboard.dismiss() }, [])

  return (
    <Portal>
      <ThemeContext value={theme}>
        <Modal visible dismissable={isDismissable} onDismiss={onClose} overlayAccessibilityLabel='Dismiss' style={styles.overlay} contentContainerStyle={styles.surface}>
          <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={insets.top} style={styles.fill}>
            <Pressable accessible={false} tabIndex={-1} disabled={!isDismissable} onPress={onClose} style={styles.fill} />
            <View role='dialog' aria-label={title} style={styles.sheet}>
              <Row isSpread style={styles.header}>
                <Text role='heading' variant='title' numberOfLines={2} style={styles.title}>{title}</Text>
                <IconButton icon={X} label='Close' onPress={onClose} />
              </Row>
              <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
                {children}
              </ScrollView>
            </View>
          </KeyboardAvoidingView>
        </Modal>
      </ThemeContext>
    </Portal>
  )
}

const useStyles = createThemedStyles(colors => ({
  overlay: { marginBottom: 0 },
  // On iOS, Paper stretches the surface's inner layer only for a height, and its outer layer covers the backdrop.
  surface: { height: '100%', shadowOpacity: 0, elevation: 0 },
  fill: { flex: 1 },
  sheet: { flexShrink: 1, backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  header: { paddingLeft: PAGE_MARGIN, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, gap: SPACE.lg }
}))
