import { useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import Headphones from 'lucide-react-native/icons/headphones'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PlayerTimeline } from '#app/components/player/player-timeline.jsx'
import { PlayerTracklist } from '#app/components/player/player-tracklist.jsx'
import { TrackHeading } from '#app/components/player/track-heading.jsx'
import { TransportControls } from '#app/components/player/transport-controls.jsx'
import { VersionButton } from '#app/components/player/version-button.jsx'
import { paths } from '#app/paths.js'
import { selectPlayer, selectPlayerSession } from '#app/store/player-slice.js'

// Below this height, fixed controls would leave room for fewer than three rows, so the whole page scrolls.
const MIN_HEIGHT_FOR_FIXED_CONTROLS = 720

export function PlayerPage () {
  const navigate = useNavigate()
  const { height, fontScale } = useWindowDimensions()
  const asset = useSelector(state => selectPlayer(state).asset)
  const session = useSelector(selectPlayerSession)

  if (!session) {
    return (
      <Page title='' exit='collapse'>
        <EmptyState icon={Headphones} title='Nothing playing' message='Open a session in your library and press play.'>
          <Button variant='primary' label='Open Library' onPress={() => navigate(paths.library)} />
        </EmptyState>
      </Page>
    )
  }

  const hasFixedControls = height / fontScale >= MIN_HEIGHT_FOR_FIXED_CONTROLS
  return (
    <Page title='' exit='collapse' isScrollable={!hasFixedControls} actions={<VersionButton session={session} asset={asset} />}>
      <TrackHeading session={session} />
      <PlayerTimeline session={session} asset={asset} />
      <TransportControls />
      <PlayerTracklist asset={asset} isScrollable={hasFixedControls} />
    </Page>
  )
}
