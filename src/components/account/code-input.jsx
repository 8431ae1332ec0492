import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { createThemedStyles, useTheme } from '#app/styles/theme.js'

export const CODE_LENGTH = 6

/** One text input lies over the six cells, so that pasting, autofill and screen readers see a single field. */
export function CodeInput ({ value, isInvalid, onChange }) {
  const styles = useStyles()
  const { isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, isInvalid && styles.invalidCell, isFocused && index === value.length && styles.activeCell]}>
            <Text variant='figure'>{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label='Six-digit code'
        value={value}
        autoFocus
        caretHidden
        inputMode='numeric'
        autoComplete='one-time-code'
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor='transparent'
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

const useStyles = createThemedStyles(colors => ({
  cell: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderColor: colors.border },
  activeCell: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  invalidCell: { borderColor: colors.accent },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' }
}))
