import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useNavigate } from 'react-router-native'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { useAssetPlayback } from './use-asset-playback.js'

/**
 * An Edit, Master or Clip that plays on a tap, with a share button and a menu that lists `actions` before Publish and Delete.
 * `subject` completes the label of the play control.
 */
export function AssetRow ({ asset, title, subtitle, subject = title, actions = [] }) {
  const { assetAudio } = useServices()
  const navigate = useNavigate()
  const playback = useAssetPlayback(asset)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const deletion = useAction(() => assetAudio.deleteAsset(asset).finally(closeSheet))

  const menuActions = [
    ...actions,
    { icon: Upload, title: 'Publish', onPress: () => navigate(paths.publish(asset.sessionId, asset)) },
    { icon: Trash, title: 'Delete', tone: 'accent', onPress: () => setOpenSheet('delete') }
  ]

  return (
    <ListRow
      icon={playback.isPlaying ? Pause : Play}
      tone={playback.isLoaded ? 'accent' : undefined}
      title={title}
      titleLineCount={2}
      subtitle={subtitle}
      label={`${playback.isPlaying ? 'Pause' : 'Play'} ${subject}`}
      onPress={playback.togglePlayback}
    >
      <IconButton icon={Share} iconSize={18} label={`Share ${title}`} onPress={() => navigate(paths.export(asset))} />
      <IconButton icon={Ellipsis} label={`More for ${title}`} onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && <ActionSheet title={title} actions={menuActions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete “${title}”?`}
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
