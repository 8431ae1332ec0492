import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useNavigate } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useAssetPlayback } from '#app/components/session/use-asset-playback.js'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'

export function ClipsSection ({ session }) {
  const navigate = useNavigate()
  const { positionMs } = useAssetPlayback(getOriginalAsset(session))
  const openClipMaker = () => navigate(paths.clipMaker(session.id, positionMs.get() || (session.marks[0]?.atMs ?? 0)))

  return (
    <Section title={`Clips ${session.clips.length}`} action={{ label: 'New clip', onPress: openClipMaker }}>
      {session.clips.map(clip => <ClipRow key={clip.id} sessionId={session.id} clip={clip} />)}
      {session.clips.length === 0 && <ListRow title='No clips' subtitle='Tap Clip beside a mark or a highlight.' />}
    </Section>
  )
}

function describeClip ({ durationMs, kind, isVertical }) {
  const format = kind === 'video' ? 'Video' : 'Audio'
  return `${formatDuration(durationMs)} · ${format}${isVertical ? ' 9:16' : ''}`
}

function ClipRow ({ sessionId, clip }) {
  const { assetAudio } = useServices()
  const navigate = useNavigate()
  const asset = { sessionId, kind: 'clip', id: clip.id }
  const playback = useAssetPlayback(asset)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const deletion = useAction(() => assetAudio.deleteAsset(asset).finally(closeSheet))

  const actions = [
    { icon: Upload, title: 'Publish', onPress: () => navigate(paths.publish(sessionId, asset)) },
    { icon: Trash, title: 'Delete', tone: 'accent', onPress: () => setOpenSheet('delete') }
  ]

  return (
    <ListRow
      icon={playback.isPlaying ? Pause : Play}
      tone={playback.isLoaded ? 'accent' : undefined}
      title={clip.title}
      titleLineCount={2}
      subtitle={describeClip(clip)}
      label={`${playback.isPlaying ? 'Pause' : 'Play'} clip ${clip.title}`}
      onPress={playback.togglePlayback}
    >
      <IconButton icon={Share} iconSize={18} label={`Share ${clip.title}`} onPress={() => navigate(paths.export(asset))} />
      <IconButton icon={Ellipsis} label={`More for ${clip.title}`} onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && <ActionSheet title={clip.title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${clip.title}”?`}
          message='You can clip this moment again from the original.'
          confirmLabel='Delete'
          cancelLabel='Keep'
          isBusy={deletion.isPending}
          onConfirm={deletion.run}
          onClose={closeSheet}
        />
      )}
    </ListRow>
  )
}
