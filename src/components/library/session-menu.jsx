import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useLocation, useNavigate } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { TextPromptSheet } from '#app/components/common/text-prompt-sheet.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'

/** The button that offers to rename, export or delete a Session. */
export function SessionMenuButton ({ session, tone, style }) {
  // The id is kept too, because a list reuses this component for other rows.
  const [openSessionId, setOpenSessionId] = useState(null)
  return (
    <>
      <IconButton icon={Ellipsis} label={`More for ${session.title}`} tone={tone} style={style} onPress={() => setOpenSessionId(session.id)} />
      {openSessionId === session.id && <SessionMenu session={session} onClose={() => setOpenSessionId(null)} />}
    </>
  )
}

function SessionMenu ({ session, onClose }) {
  const { library } = useServices()
  const navigate = useNavigate()
  const [step, setStep] = useState('choose')

  if (step === 'delete') return <DeleteSessionSheet session={session} onClose={onClose} />
  if (step === 'rename') {
    return <TextPromptSheet title='Rename' label='Title' initialText={session.title} onSave={title => library.renameSession(session.id, title)} onClose={onClose} />
  }

  const actions = [
    { icon: Pencil, title: 'Rename', keepsOpen: true, onPress: () => setStep('rename') },
    { icon: Share, title: 'Export', subtitle: 'Share it or save it to Files', onPress: () => navigate(paths.export(getOriginalAsset(session))) },
    { icon: Trash, title: 'Delete', tone: 'accent', keepsOpen: true, onPress: () => setStep('delete') }
  ]
  return <ActionSheet title={session.title} actions={actions} onClose={onClose} />
}

function DeleteSessionSheet ({ session, onClose }) {
  const { library, notices } = useServices()
  const navigate = useNavigate()
  const { pathname } = useLocation()
  const deletion = useAction(async () => {
    await library.deleteSession(session.id)
    notices.emit({ tone: 'success', message: `Deleted "${session.title}".` })
  })

  function confirmDeletion () {
    deletion.run()
    onClose()
    if (pathname !== paths.library) navigate(paths.library, { replace: true })
  }

  return (
    <ConfirmSheet
      title='Delete this session?'
      message={`"${session.title}" (${formatDuration(session.durationMs)}) is removed from this phone with its video, marks, edits, masters and clips. This cannot be undone.`}
      confirmLabel='Delete'
      cancelLabel='Keep'
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  )
}
