import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTheme } from '#app/styles/theme.js'
import { IconButton } from './icon-button.jsx'

/** The one round control. `subject` completes its label: "Play preview". */
export function PlayButton ({ isPlaying, subject, size = 48, ...props }) {
  const { colors } = useTheme()
  return (
    <IconButton
      {...props}
      borderless
      icon={isPlaying ? Pause : Play}
      label={[isPlaying ? 'Pause' : 'Play', subject].filter(Boolean).join(' ')}
      tone='accent'
      iconSize={size * 0.42}
      style={{ width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor: colors.accent }}
    />
  )
}
