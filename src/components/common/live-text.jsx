import { StyleSheet, TextInput, View } from 'react-native'
import Animated, { useAnimatedProps } from 'react-native-reanimated'
import { useObservableSharedValue } from '#app/hooks/use-observable.js'
import { Text, useTextAppearance } from './text.jsx'

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput)

/**
 * Shows `formatValue(observable.get())` and follows it with no React render.
 * The layout does not follow the text, so it reserves `characterCount` characters.
 */
export function LiveText ({ observable, formatValue, characterCount, label, variant, tone, hasGlow, align = 'left', style }) {
  const text = useObservableSharedValue(observable, formatValue)
  const animatedProps = useAnimatedProps(() => ({ text: text.get() }))
  const appearance = useTextAppearance({ variant, tone, hasGlow })

  return (
    <View style={styles.container}>
      <Text aria-hidden variant={variant} numberOfLines={1} style={[style, styles.spacer]}>{'M'.repeat(characterCount)}</Text>
      <AnimatedTextInput
        {...appearance}
        readOnly
        tabIndex={-1}
        aria-label={label}
        defaultValue={formatValue(observable.get())}
        animatedProps={animatedProps}
        underlineColorAndroid='transparent'
        style={[appearance.style, style, styles.input, { textAlign: align }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  spacer: { opacity: 0, paddingRight: 2 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 }
})
