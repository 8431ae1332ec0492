import { TouchableRipple } from 'react-native-paper'
import { useTheme } from '#app/styles/theme.js'
import { DISABLED_OPACITY } from '#app/styles/tokens.js'

/** The base of everything that can be pressed. `style` lays out its children. `onPress` gets no argument. */
export function Touchable ({ onPress, isDisabled = false, role = 'button', label, style, children, ...props }) {
  const { colors } = useTheme()
  return (
    <TouchableRipple
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[style, isDisabled && { opacity: DISABLED_OPACITY }]}
    >
      <>{children}</>
    </TouchableRipple>
  )
}
