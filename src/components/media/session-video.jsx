import VideoOff from 'lucide-react-native/icons/video-off'
import { useState } from 'react'
import { Banner } from '#app/components/common/banner.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { FILMING_STOP_MESSAGES } from '#app/media/filming.js'
import { VideoPlayer } from './video-player.jsx'

/** On Session Detail: the video, or why there is none, and what an import changed. */
export function SessionVideo ({ session }) {
  return (
    <>
      <VideoState session={session} />
      {session.importNotes?.length > 0 && <Banner title='Changed on import' message={session.importNotes.join(' ')} />}
    </>
  )
}

function VideoState ({ session }) {
  if (session.videoPath) return <VideoPlayer key={session.videoPath} session={session} />
  if (session.pendingVideoPath) return <Banner message='Saving the video…' />
  if (session.damagedVideoPath) return <DamagedVideoBanner session={session} />
  if (session.videoStopReason) return <Banner icon={VideoOff} title='Recorded without video' message={FILMING_STOP_MESSAGES[session.videoStopReason]} />
  return null
}

function DamagedVideoBanner ({ session }) {
  const { filming } = useServices()
  const [isConfirming, setIsConfirming] = useState(false)
  const remove = useAction(() => filming.removeDamagedVideo(session.id))

  return (
    <>
      <Banner
        tone='warning'
        icon={VideoOff}
        title='The video is damaged'
        message='The camera could not finish its file. The sound is safe.'
        action={{ label: 'Delete the video', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title='Delete the damaged video?'
          message='This frees its space. The sound stays.'
          confirmLabel='Delete'
          isBusy={remove.isPending}
          onConfirm={remove.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
