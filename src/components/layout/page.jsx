import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'
import { PageHeader } from './page-header.jsx'

/**
 * The frame of a page: a header (see PageHeader for its props; left out when there is no `title`),
 * content that scrolls, and a `footer` that stays in view. Set `isScrollable` false for a page that holds its own list.
 */
export function Page ({ footer, isScrollable = true, contentStyle, children, ...headerProps }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()

  return (
    <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={insets.top} style={styles.page}>
      {headerProps.title !== undefined && <PageHeader {...headerProps} />}
      {isScrollable
        ? <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={[styles.content, styles.scrollContent, contentStyle]}>{children}</ScrollView>
        : <View style={[styles.content, styles.page, contentStyle]}>{children}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(colors => ({
  page: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.xs, gap: SPACE.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SPACE.lg },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACE.md, gap: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.divider }
}))
