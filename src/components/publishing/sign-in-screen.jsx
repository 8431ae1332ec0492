import X from 'lucide-react-native/icons/x'
import { useEffect, useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Screen } from '#app/components/layout/screen.jsx'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { ThemeContext, createThemedStyles, useTheme } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'

/** The pending sign-in at an outside service: its page in a web view, or a note while it is in the system browser. */
export function SignInScreen ({ serviceId }) {
  const { signInPrompt } = useServices()
  const request = useObservable(signInPrompt.request)
  useEffect(() => () => {
    if (signInPrompt.request.get()?.serviceId === serviceId) signInPrompt.cancel()
  }, [signInPrompt, serviceId])

  if (request?.serviceId !== serviceId) return null
  if (request.browser === 'webView') return <WebViewScreen request={request} />

  return (
    <Sheet title={`Connect ${request.title}`} isDismissable={false} onClose={signInPrompt.cancel}>
      <Text tone='muted'>Finish in your browser. It brings you back here when you have signed in.</Text>
      <Button label='Cancel' onPress={signInPrompt.cancel} />
    </Sheet>
  )
}

function WebViewScreen ({ request }) {
  const { signInPrompt, SignInWebView } = useServices()
  const theme = useTheme()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [hasFailed, setHasFailed] = useState(false)
  useHardwareBack(signInPrompt.cancel)

  const failure = (
    <View style={styles.failure}>
      <EmptyState title='The page did not load' message={`${request.title} could not be reached. Check your connection.`}>
        <Button variant='primary' label='Try again' onPress={() => setHasFailed(false)} />
      </EmptyState>
    </View>
  )

  return (
    <Portal>
      <ThemeContext value={theme}>
        <View role='dialog' aria-modal aria-label={`Connect ${request.title}`} style={StyleSheet.absoluteFill}>
          <Screen>
            <KeyboardAvoidingView behavior='padding' keyboardVerticalOffset={insets.top} style={styles.fill}>
              <Row gap='xs' style={styles.header}>
                <IconButton icon={X} iconSize={22} label='Cancel sign-in' onPress={signInPrompt.cancel} />
                <Text role='heading' variant='title' numberOfLines={1} style={styles.fill}>Connect {request.title}</Text>
              </Row>
              {hasFailed ? failure : <SignInWebView url={request.url} onRedirect={signInPrompt.handleUrl} onError={() => setHasFailed(true)} />}
            </KeyboardAvoidingView>
          </Screen>
        </View>
      </ThemeContext>
    </Portal>
  )
}

const useStyles = createThemedStyles(colors => ({
  header: { minHeight: 60, paddingLeft: SPACE.xs, paddingRight: PAGE_MARGIN, borderBottomWidth: 1, borderBottomColor: colors.border },
  fill: { flex: 1 },
  failure: { flex: 1, paddingHorizontal: PAGE_MARGIN }
}))
