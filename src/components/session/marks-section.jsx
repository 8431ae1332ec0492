import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useNavigate } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { TextPromptSheet } from '#app/components/common/text-prompt-sheet.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { useAssetPlayback } from './use-asset-playback.js'

const COLLAPSED_ROW_COUNT = 3

export function MarksSection ({ session }) {
  const { marks } = useServices()
  const navigate = useNavigate()
  const playback = useAssetPlayback(getOriginalAsset(session))
  const [isExpanded, setIsExpanded] = useState(false)
  const [editedMarkId, setEditedMarkId] = useState(null)
  const editedMark = session.marks.find(mark => mark.id === editedMarkId)
  const addition = useAction(() => marks.add({ sessionId: session.id, atMs: playback.positionMs.get() }), { onSuccess: () => setIsExpanded(true) })

  const visibleMarks = isExpanded ? session.marks : session.marks.slice(0, COLLAPSED_ROW_COUNT)
  const expandAction = { label: isExpanded ? 'Show fewer' : 'Show all', onPress: () => setIsExpanded(!isExpanded) }

  return (
    <Section title={`Marks ${session.marks.length}`} action={session.marks.length > COLLAPSED_ROW_COUNT && expandAction}>
      {visibleMarks.map((mark, index) => {
        const time = formatDuration(mark.atMs)
        return (
          <ListRow key={mark.id} title={mark.note || `Mark ${index + 1}`} subtitle={time} titleLineCount={2} onPress={() => playback.playFrom(mark.atMs)}>
            <IconButton icon={Pencil} iconSize={18} tone='muted' label={`Edit note at ${time}`} onPress={() => setEditedMarkId(mark.id)} />
            <Button isCompact label='Clip' accessibilityLabel={`Clip at ${time}`} onPress={() => navigate(paths.clipMaker(session.id, mark.atMs))} />
          </ListRow>
        )
      })}
      {playback.isLoaded
        ? <ListRow icon={Plus} title='Mark this moment' onPress={addition.run} />
        : session.marks.length === 0 && <ListRow title='No marks' subtitle='Play the set to mark a moment.' />}
      {editedMark && <MarkSheet sessionId={session.id} mark={editedMark} onClose={() => setEditedMarkId(null)} />}
    </Section>
  )
}

function MarkSheet ({ sessionId, mark, onClose }) {
  const { marks } = useServices()
  const removal = useAction(() => marks.remove({ sessionId, markId: mark.id }))

  return (
    <TextPromptSheet
      title={`Mark at ${formatDuration(mark.atMs)}`}
      label='Note'
      placeholder='What happened here?'
      initialText={mark.note ?? ''}
      onSave={note => marks.setNote({ sessionId, markId: mark.id, note })}
      onClose={onClose}
    >
      <Button label='Delete mark' onPress={removal.run} />
    </TextPromptSheet>
  )
}
