import { useEffect, useRef } from 'react'
import { AccessibilityInfo, Pressable } from 'react-native'
import FlashMessage from 'react-native-flash-message'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Banner } from '#app/components/common/banner.jsx'
import { useServices } from '#app/hooks/use-services.js'
import { DARK_THEME, ThemeContext } from '#app/styles/theme.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'

const MIN_DURATION_MS = 3000
const READING_MS_PER_CHARACTER = 60

/** Shows each notice of the controllers as a flash message. */
export function NoticeHost () {
  const { notices } = useServices()
  const flashMessage = useRef(null)

  // The library's own timer would outlive this component.
  useEffect(() => {
    let hideTimer
    const dismiss = () => flashMessage.current?.hideMessage()
    const unsubscribe = notices.subscribe(({ tone, message }) => {
      flashMessage.current?.showMessage({ tone, message, dismiss })
      AccessibilityInfo.announceForAccessibility(message)
      clearTimeout(hideTimer)
      hideTimer = setTimeout(dismiss, Math.max(MIN_DURATION_MS, message.length * READING_MS_PER_CHARACTER))
    })
    return () => {
      unsubscribe()
      clearTimeout(hideTimer)
    }
  }, [notices])

  return <FlashMessage ref={flashMessage} position='top' autoHide={false} canRegisterAsDefault={false} MessageComponent={NoticeMessage} />
}

/** Always dark, so that it stands out from a light page and does not light up a booth. */
function NoticeMessage ({ message: { tone, message, dismiss } }) {
  const insets = useSafeAreaInsets()
  return (
    <Pressable onPress={dismiss} style={{ marginTop: insets.top + SPACE.sm, marginHorizontal: PAGE_MARGIN }}>
      <ThemeContext value={DARK_THEME}><Banner tone={tone} message={message} /></ThemeContext>
    </Pressable>
  )
}
