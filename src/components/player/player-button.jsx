import { useSelector } from 'react-redux'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer } from '#app/store/player-slice.js'

/** Plays or pauses whatever is loaded. Pause is not an action with a pending state, so it also ends a slow start. */
export function PlayerButton ({ size }) {
  const { player } = useServices()
  const isPlaying = useSelector(state => selectPlayer(state).isPlaying)
  const resumption = useAction(player.resume)
  return <PlayButton isPlaying={isPlaying} size={size} onPress={isPlaying ? player.pause : resumption.run} />
}
