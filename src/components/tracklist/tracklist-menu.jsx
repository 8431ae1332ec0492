import { useState } from 'react'
import { useNavigate } from 'react-router-native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import FileText from 'lucide-react-native/icons/file-text'
import Trash from 'lucide-react-native/icons/trash-2'
import { formatCount } from '#app/common/format.js'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { SPACE } from '#app/styles/tokens.js'

export function TracklistMenu ({ session }) {
  const { tracklists } = useServices()
  const navigate = useNavigate()
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const picking = useAction(tracklists.pickTracklistFile, {
    onSuccess: parsedTracklist => parsedTracklist && navigate(paths.tracklistImport(session.id), { state: { parsedTracklist } })
  })
  const deletion = useAction(() => tracklists.deleteTracks(session.id, session.tracks.map(({ id }) => id)), { onSuccess: closeSheet })

  const actions = [
    { icon: FileText, title: 'Open a file', subtitle: 'From rekordbox, Serato or Traktor, or a cue sheet', onPress: picking.run },
    session.tracks.length > 0 && { icon: Trash, title: 'Delete all tracks', tone: 'accent', keepsOpen: true, onPress: () => setOpenSheet('delete') }
  ].filter(Boolean)

  return (
    <>
      <IconButton icon={Ellipsis} label='More' onPress={() => setOpenSheet('menu')} style={{ marginRight: -SPACE.md, marginLeft: -SPACE.xs }} />
      {openSheet === 'menu' && <ActionSheet title='Tracklist' actions={actions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${formatCount(session.tracks.length, 'track')}?`}
          message='The tracklist cannot be restored. The audio stays as it is.'
          confirmLabel='Delete'
          isBusy={deletion.isPending}
          onConfirm={deletion.run}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
