import { useSelector } from 'react-redux'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectPlayer, selectPlayerCues } from '#app/store/player-slice.js'
import { PlayerButton } from './player-button.jsx'

const SKIP_SECONDS = 15
const ICON_SIZE = 26

const selectHasNextTrack = state => selectPlayerCues(state).tracks.some((track, index) => index > selectPlayer(state).trackIndex && track.atMs !== null)

export function TransportControls () {
  const { player } = useServices()
  const hasNextTrack = useSelector(selectHasNextTrack)
  const previous = useAction(player.seekToPreviousTrack)
  const next = useAction(player.seekToNextTrack)
  const skip = useAction(direction => player.skipBy(direction * SKIP_SECONDS * 1000))

  return (
    <Row isSpread>
      <IconButton icon={SkipBack} iconSize={ICON_SIZE} label='Previous track' onPress={previous.run} />
      <IconButton icon={RotateCcw} iconSize={ICON_SIZE} label={`Back ${SKIP_SECONDS} seconds`} onPress={() => skip.run(-1)} />
      <PlayerButton size={76} />
      <IconButton icon={RotateCw} iconSize={ICON_SIZE} label={`Forward ${SKIP_SECONDS} seconds`} onPress={() => skip.run(1)} />
      <IconButton icon={SkipForward} iconSize={ICON_SIZE} label='Next track' isDisabled={!hasNextTrack} onPress={next.run} />
    </Row>
  )
}
