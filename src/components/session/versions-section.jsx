import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Scissors from 'lucide-react-native/icons/scissors'
import Share from 'lucide-react-native/icons/share'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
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
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { findAssetRecord, listAssets } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { useAssetPlayback } from './use-asset-playback.js'

/** The Edits and Masters of a Session. */
export function VersionsSection ({ session }) {
  const assets = listAssets(session).filter(asset => asset.kind === 'edit' || asset.kind === 'master')
  if (assets.length === 0) return null

  return (
    <Section title={`Edits and masters ${assets.length}`}>
      {assets.map(asset => <VersionRow key={asset.id} asset={asset} record={findAssetRecord(session, asset)} />)}
    </Section>
  )
}

function describeVersion ({ durationMs, measuredLufs, truePeakDb }) {
  const loudnessFacts = Number.isFinite(measuredLufs) ? [`${measuredLufs.toFixed(1)} LUFS`, `${truePeakDb.toFixed(1)} dBTP`] : []
  return [formatDuration(durationMs), ...loudnessFacts].join(' · ')
}

function VersionRow ({ asset, record }) {
  const { assetAudio } = useServices()
  const navigate = useNavigate()
  const playback = useAssetPlayback(asset)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const deletion = useAction(() => assetAudio.deleteAsset(asset).finally(closeSheet))

  const editActions = [
    { icon: SlidersHorizontal, title: 'Master', onPress: () => navigate(paths.mastering(asset.sessionId, asset.id)) },
    { icon: Scissors, title: 'Edit again', subtitle: 'Saves as a new edit', onPress: () => navigate(paths.editor(asset.sessionId, asset.id)) }
  ]
  const actions = [
    ...(asset.kind === 'edit' ? editActions : []),
    { icon: Upload, title: 'Publish', onPress: () => navigate(paths.publish(asset.sessionId, asset)) },
    { icon: Share, title: 'Export', subtitle: 'Share it or save it to Files', onPress: () => navigate(paths.export(asset)) },
    { icon: Trash, title: 'Delete', tone: 'accent', onPress: () => setOpenSheet('delete') }
  ]

  return (
    <ListRow
      icon={playback.isPlaying ? Pause : Play}
      tone={playback.isLoaded ? 'accent' : undefined}
      title={asset.title}
      subtitle={describeVersion(record)}
      label={`${playback.isPlaying ? 'Pause' : 'Play'} ${asset.title}`}
      onPress={playback.togglePlayback}
    >
      <IconButton icon={Ellipsis} label={`More for ${asset.title}`} onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && <ActionSheet title={asset.title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete "${asset.title}"?`}
          message='The original recording stays as it is.'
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
