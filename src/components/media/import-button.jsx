import Download from 'lucide-react-native/icons/download'
import FileMusic from 'lucide-react-native/icons/file-music'
import Film from 'lucide-react-native/icons/film'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { Button } from '#app/components/common/button.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { IMPORT_TASK } from '#app/media/importer.js'
import { paths } from '#app/paths.js'
import { selectCanCreateSessions } from '#app/store/account-slice.js'
import { selectTask } from '#app/store/tasks-slice.js'

export function ImportButton () {
  const { importer, mediaPicker } = useServices()
  const navigate = useNavigate()
  const canCreateSessions = useSelector(selectCanCreateSessions)
  const isImporting = useSelector(state => Boolean(selectTask(state, { kind: IMPORT_TASK })))
  const [isChoosing, setIsChoosing] = useState(false)

  const importAction = useAction(async pickFile => {
    const file = await pickFile()
    return file && importer.importFile(file)
  }, { onSuccess: session => session && navigate(paths.session(session.id)) })

  const pickAudio = async () => (await mediaPicker.pickAudio())[0]
  const sources = [
    { icon: FileMusic, title: 'Audio file', subtitle: 'WAV, AIFF, FLAC, MP3, M4A or Ogg', hasChevron: true, onPress: () => importAction.run(pickAudio) },
    { icon: Film, title: 'Video', subtitle: 'MP4 or MOV, from your photo library', hasChevron: true, onPress: () => importAction.run(mediaPicker.pickVideo) }
  ]

  return (
    <>
      <Button
        isCompact
        icon={Download}
        label='Import'
        isBusy={importAction.isPending || isImporting}
        onPress={() => canCreateSessions ? setIsChoosing(true) : navigate(paths.purchase)}
      />
      {isChoosing && <ActionSheet title='Import a set' actions={sources} onClose={() => setIsChoosing(false)} />}
    </>
  )
}
