import AudioLines from 'lucide-react-native/icons/audio-lines'
import Scissors from 'lucide-react-native/icons/scissors'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Upload from 'lucide-react-native/icons/upload'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'
import { ClipsSection } from '#app/components/clips/clips-section.jsx'
import { HighlightsSection } from '#app/components/clips/highlights-section.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { SessionMenuButton } from '#app/components/library/session-menu.jsx'
import { SessionVideo } from '#app/components/media/session-video.jsx'
import { PublishJobsSection } from '#app/components/publishing/publish-jobs-section.jsx'
import { ContinueRecordingBanner } from '#app/components/recording/continue-recording-banner.jsx'
import { MarksSection } from '#app/components/session/marks-section.jsx'
import { SessionPlaybackPanel } from '#app/components/session/session-playback-panel.jsx'
import { VersionsSection } from '#app/components/session/versions-section.jsx'
import { TracklistSection } from '#app/components/tracklist/tracklist-section.jsx'
import { paths } from '#app/paths.js'

export function SessionPage ({ session }) {
  const navigate = useNavigate()

  return (
    <Page title={session.title} onExit={() => navigate(paths.library)} actions={<SessionMenuButton session={session} style={styles.menu} />}>
      <ContinueRecordingBanner session={session} />
      <SessionVideo session={session} />
      <SessionPlaybackPanel session={session} />
      <ButtonRow minButtonWidth={64}>
        <Button isStacked icon={AudioLines} label='Track ID' onPress={() => navigate(paths.trackId(session.id))} />
        <Button isStacked icon={Scissors} label='Edit' onPress={() => navigate(paths.editor(session.id))} />
        <Button isStacked icon={SlidersHorizontal} label='Master' onPress={() => navigate(paths.mastering(session.id))} />
        <Button isStacked icon={Upload} label='Publish' onPress={() => navigate(paths.publish(session.id))} />
      </ButtonRow>
      <TaskPanels sessionId={session.id} />
      <PublishJobsSection session={session} />
      <VersionsSection session={session} />
      <MarksSection session={session} />
      <TracklistSection session={session} />
      <ClipsSection session={session} />
      <HighlightsSection session={session} />
    </Page>
  )
}

const styles = StyleSheet.create({
  menu: { marginRight: -12 }
})
