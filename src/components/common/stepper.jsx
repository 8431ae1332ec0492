import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { createThemedStyles } from '#app/styles/theme.js'
import { IconButton } from './icon-button.jsx'
import { Column } from './stack.jsx'
import { Text } from './text.jsx'

/** A value between minus and plus buttons. `onStep` gets -1 or 1. */
export function Stepper ({ label, valueText, isDisabled, onStep, style }) {
  const styles = useStyles()
  return (
    <Column gap='xs' style={style}>
      <Text variant='label'>{label}</Text>
      <View style={styles.frame}>
        <IconButton icon={Minus} iconSize={16} label={`Decrease ${label}`} isDisabled={isDisabled} onPress={() => onStep(-1)} />
        <Text style={styles.value}>{valueText}</Text>
        <IconButton icon={Plus} iconSize={16} label={`Increase ${label}`} isDisabled={isDisabled} onPress={() => onStep(1)} />
      </View>
    </Column>
  )
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderColor: colors.border },
  value: { flex: 1, textAlign: 'center' }
}))
