import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatDuration } from '#app/common/format.js'
import { useServices } from '#app/hooks/use-services.js'
import { FILMING_STOP_MESSAGES } from '#app/media/filming.js'
import { convertVideoToAudioMs, getVideoSync } from '#app/media/video-sync.js'
import { DARK_COLORS } from '#app/styles/colors.js'
import { SPACE } from '#app/styles/tokens.js'
import { SyncControls } from './sync-controls.jsx'
import { useVideoFollower } from './use-video-follower.js'

const WIDE_ASPECT_RATIO = 16 / 9
// A portrait video is letterboxed, so that the waveform stays on screen with it.
const MIN_ASPECT_RATIO = 4 / 3

/** The Session's picture, which follows the player, with the manual sync adjustment. */
export function VideoPlayer ({ session }) {
  const { VideoView, filming, mediaStore } = useServices()
  const [isAdjusting, setIsAdjusting] = useState(false)
  const [hasFailed, setHasFailed] = useState(false)
  const { data: media } = useQuery({ queryKey: ['video', session.videoPath], queryFn: () => filming.inspectSessionVideo(session.id) })
  const video = media?.video
  const { viewProps, isOutside } = useVideoFollower({ session, videoEndMs: video?.endMs ?? Infinity })

  if (media === null) return <Banner tone='warning' title='The video is damaged' message='The sound is safe. Video exports use a title card instead.' />
  if (hasFailed) return <Banner tone='warning' title='This phone cannot play the video' message='The sound is safe, and you can still export the video.' />

  const aspectRatio = video ? Math.max(MIN_ASPECT_RATIO, video.width / video.height) : WIDE_ASPECT_RATIO
  const hasEndedEarly = Boolean(video && session.videoStopReason)
  return (
    <Panel style={styles.panel}>
      <View accessible role='img' aria-label='Video of the set' style={[styles.picture, { aspectRatio }]}>
        <VideoView {...viewProps} uri={mediaStore.getUri(session.videoPath)} style={StyleSheet.absoluteFill} onError={() => setHasFailed(true)} />
        {isOutside && <View style={styles.cover}><Text variant='label'>No video here</Text></View>}
      </View>
      <View style={styles.controls}>
        <Row isSpread>
          <Text variant='label' style={styles.label}>
            {hasEndedEarly ? `Video to ${formatDuration(convertVideoToAudioMs(getVideoSync(session), video.endMs))}` : 'Video'}
          </Text>
          <Button isCompact variant='plain' label={isAdjusting ? 'Done' : 'Adjust sync'} onPress={() => setIsAdjusting(!isAdjusting)} style={styles.toggle} />
        </Row>
        {hasEndedEarly && !isAdjusting && <Text variant='caption' style={styles.note}>{FILMING_STOP_MESSAGES[session.videoStopReason]}</Text>}
        {isAdjusting && <SyncControls session={session} style={styles.note} />}
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  picture: { backgroundColor: DARK_COLORS.sunken },
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_COLORS.sunken },
  controls: { paddingHorizontal: SPACE.md },
  label: { flex: 1 },
  toggle: { marginRight: -10 },
  note: { paddingBottom: SPACE.md }
})
