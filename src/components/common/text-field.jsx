import { startTransition, useEffect, useState } from 'react'
import { TextInput, View } from 'react-native'
import { createThemedStyles, useTheme } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'
import { Icon } from './icon.jsx'
import { Column, Row } from './stack.jsx'
import { Text, useTextAppearance } from './text.jsx'

/** A labelled TextInput with its `error` or `hint` below. `labelAccessory` sits beside the label, `children` inside the frame. */
export function TextField ({ label, isLabelHidden, labelAccessory, icon, error, hint, style, inputStyle, children, value, onChangeText, onBlur, ...inputProps }) {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const appearance = useTextAppearance({ variant: 'body' })
  const [isFocused, setIsFocused] = useState(false)

  // In a Sheet, the Portal delivers `value` one commit late, and TextInput would restore the old text in between.
  const [typedText, setTypedText] = useState(null)
  useEffect(() => { startTransition(() => setTypedText(null)) }, [typedText])

  function handleChangeText (text) {
    setTypedText(text)
    onChangeText?.(text)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <Column style={style}>
      {!isLabelHidden && <Row isSpread canWrap><Text aria-hidden variant='label'>{label}</Text>{labelAccessory}</Row>}
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon source={icon} size={18} tone='muted' />}
        <TextInput
          {...appearance}
          {...inputProps}
          aria-label={label}
          value={typedText ?? value}
          onChangeText={handleChangeText}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          underlineColorAndroid='transparent'
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[appearance.style, styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
        />
        {children}
      </View>
      {error ? <Text role='alert' variant='caption' tone='accent'>{error}</Text> : Boolean(hint) && <Text variant='caption'>{hint}</Text>}
    </Column>
  )
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.md, borderWidth: 1, borderColor: colors.border },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingVertical: SPACE.sm, paddingLeft: 0, paddingRight: SPACE.md, outlineWidth: 0, outlineStyle: 'solid' },
  multilineInput: { minHeight: 112, paddingVertical: SPACE.md, textAlignVertical: 'top' }
}))
