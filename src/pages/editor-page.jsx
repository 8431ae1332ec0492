import Bookmark from 'lucide-react-native/icons/bookmark'
import Redo from 'lucide-react-native/icons/redo-2'
import Scissors from 'lucide-react-native/icons/scissors'
import Trash from 'lucide-react-native/icons/trash-2'
import Undo from 'lucide-react-native/icons/undo-2'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSearchParams } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { clampNumber } from '#app/common/numbers.js'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Figure } from '#app/components/common/figure.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { PlayButton } from '#app/components/common/play-button.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { EditTools, describeOperation } from '#app/components/editing/edit-tools.jsx'
import { JoinSheet } from '#app/components/editing/join-sheet.jsx'
import { RangeEditor } from '#app/components/editing/range-editor.jsx'
import { TransportRow } from '#app/components/editing/transport-row.jsx'
import { useEditDraft } from '#app/components/editing/use-edit-draft.js'
import { useTimelinePlayback } from '#app/components/editing/use-timeline-playback.js'
import { Page } from '#app/components/layout/page.jsx'
import { createRangeOperation, getAuditionStartMs, isWholeSelection } from '#app/editing/selection.js'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { SPACE } from '#app/styles/tokens.js'

// The height of everything but the waveform, at the default text size.
const CONTROLS_HEIGHT = 640
const WAVEFORM_HEIGHT = { min: 120, max: 300 }

export function EditorPage ({ session }) {
  const [searchParams] = useSearchParams()
  const goBack = useGoBack()
  const editId = searchParams.get('editId')
  const record = editId ? session.edits.find(edit => edit.id === editId) : session
  if (record && session.durationMs > 0) return <Editor key={record.id} session={session} editId={editId} record={record} />

  return (
    <Page title='Edit' exit='close'>
      <EmptyState icon={Scissors} title='Nothing to edit' message={record ? 'This session has no audio.' : 'This edit has been deleted. The original is still in the session.'}>
        <Button variant='primary' label='Back to session' onPress={goBack} />
      </EmptyState>
    </Page>
  )
}

function Editor ({ session, editId, record }) {
  const { editor } = useServices()
  const goBack = useGoBack()
  const { height, fontScale } = useWindowDimensions()
  const freeHeight = height - CONTROLS_HEIGHT * fontScale
  const waveformHeight = clampNumber(freeHeight, WAVEFORM_HEIGHT.min, WAVEFORM_HEIGHT.max)
  const draftKey = { sessionId: session.id, editId }
  const draft = useEditDraft({ sessionId: session.id, record })
  const { timeline, durationMs, lastOperation } = draft
  const playback = useTimelinePlayback({ timeline })
  const rangeEditor = useRef(null)
  const [openSheet, setOpenSheet] = useState(null)

  // A selection means nothing in the Timeline after an Operation, so everything is selected again.
  const [storedSelection, setStoredSelection] = useState(null)
  const selection = storedSelection?.timeline === timeline ? storedSelection.selection : { startMs: 0, endMs: durationMs }

  const seekToLastOperation = useEffectEvent(() => {
    const atMs = lastOperation ? getAuditionStartMs({ operation: lastOperation, durationMs }) : 0
    playback.seekTo(atMs)
    rangeEditor.current.revealTime(atMs)
  })
  useEffect(() => { seekToLastOperation() }, [timeline])

  const operation = useAction(operation => editor.applyOperations(draftKey, [operation]))
  const undo = useAction(() => editor.undoChange(draftKey))
  const redo = useAction(() => editor.redoChange(draftKey))
  const discard = useAction(() => editor.discardDraft(draftKey), { onSuccess: goBack })
  const save = useAction(async () => { editor.renderInBackground(await editor.saveEdit(draftKey)) }, { onSuccess: goBack })

  function applyTool (type) {
    if (type === 'join') setOpenSheet('join')
    else operation.run(createRangeOperation({ type, selection, durationMs }))
  }

  function applyJoin (join) {
    setOpenSheet(null)
    operation.run(join)
  }

  function togglePlayback () {
    rangeEditor.current.revealTime(playback.positionMs.get())
    playback.togglePlayback()
  }

  // Where the page has to scroll, the play button moves to the footer, so that it stays in view with the waveform.
  const isPlayButtonInFooter = freeHeight < WAVEFORM_HEIGHT.min
  const caption = `${lastOperation ? describeOperation(lastOperation) : 'Drag the handles to select.'}\nThe original stays as it is.`
  const footer = (
    <Row gap='md'>
      {isPlayButtonInFooter && <PlayButton subject='edit' isPlaying={playback.isPlaying} onPress={togglePlayback} />}
      <Button variant='primary' label={editId ? 'Save as new edit' : 'Save edit'} isDisabled={!draft.hasChanges} isBusy={save.isPending} onPress={save.run} style={styles.saveButton} />
    </Row>
  )

  return (
    <Page
      title={editId ? record.title : 'Edit'}
      exit='close'
      onExit={draft.hasChanges ? () => setOpenSheet('exit') : goBack}
      actions={
        <Row style={styles.historyButtons}>
          <IconButton icon={Undo} iconSize={22} label='Undo' isDisabled={!draft.canUndo} onPress={undo.run} />
          <IconButton icon={Redo} iconSize={22} label='Redo' isDisabled={!draft.canRedo} onPress={redo.run} />
        </Row>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <Row isSpread canWrap>
        <Figure label='Length' value={formatDuration(durationMs)} />
        <Figure label='Removed' value={formatDuration(draft.removedMs)} />
        <Figure label='Parts' value={draft.partCount} />
      </Row>
      <RangeEditor ref={rangeEditor} {...{ timeline, selection, playback }} marks={draft.marks} height={waveformHeight} onSelect={selection => setStoredSelection({ timeline, selection })} />
      <EditTools isEverythingSelected={isWholeSelection(selection, durationMs)} onChoose={applyTool} />
      <TransportRow playback={playback} subject='edit' caption={caption} hasButton={!isPlayButtonInFooter} onToggle={togglePlayback} />
      {openSheet === 'join' && <JoinSheet session={session} timeline={timeline} onJoin={applyJoin} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'exit' && (
        <ActionSheet
          title='Leave without saving?'
          actions={[
            { icon: Bookmark, title: 'Keep for later', subtitle: 'Your changes are here when you come back.', onPress: goBack },
            { icon: Trash, title: 'Discard changes', tone: 'accent', onPress: discard.run }
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  saveButton: { flex: 1 },
  historyButtons: { marginRight: -SPACE.md }
})
