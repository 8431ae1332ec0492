import FileQuestionMark from 'lucide-react-native/icons/file-question-mark'
import { useSelector } from 'react-redux'
import { useLocation, useNavigate, useParams } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { MiniPlayer } from '#app/components/player/mini-player.jsx'
import { RecordingBar } from '#app/components/recording/recording-bar.jsx'
import { paths } from '#app/paths.js'
import { selectSession } from '#app/store/library-slice.js'
import { ErrorBoundary } from './error-boundary.jsx'
import { Page } from './page.jsx'
import { Screen } from './screen.jsx'
import { TabBar } from './tab-bar.jsx'

/** Surrounds the page of `route` with the bars that it asks for. */
export function RouteFrame ({ route }) {
  const { pathname } = useLocation()
  const navigate = useNavigate()
  const { sessionId } = useParams()

  return (
    <Screen isDark={route.isDark} hasBottomInset={!route.isTab}>
      <ErrorBoundary key={pathname} onLeave={() => navigate(paths.library)}>
        {sessionId ? <SessionRoute page={route.page} sessionId={sessionId} /> : <route.page />}
      </ErrorBoundary>
      {route.path !== paths.recording && <RecordingBar />}
      {route.isTab && <MiniPlayer />}
      {route.isTab && <TabBar />}
    </Screen>
  )
}

/** Passes the Session of the address to its page, so that no page has to handle a missing one. */
function SessionRoute ({ page: SessionPage, sessionId }) {
  const session = useSelector(state => selectSession(state, sessionId))
  const navigate = useNavigate()
  if (session) return <SessionPage session={session} />

  return (
    <Page title='Session'>
      <EmptyState icon={FileQuestionMark} title='Session deleted' message='This session is no longer on this phone.'>
        <Button variant='primary' label='Open Library' onPress={() => navigate(paths.library)} />
      </EmptyState>
    </Page>
  )
}
