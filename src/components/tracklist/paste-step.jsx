import { useState } from 'react'
import { StyleSheet } from 'react-native'
import FileText from 'lucide-react-native/icons/file-text'
import { getUserMessage } from '#app/common/errors.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { parseTracklist } from '#app/tracklist/parse-tracklist.js'

const EXAMPLE_TEXT = '0:00 Artist - Title\n6:12 Artist - Title\n11:48 Artist - Title'

/** Takes pasted text or a file, and passes the ParsedTracklist to `onParsed`. */
export function PasteStep ({ text, onChangeText, onParsed }) {
  const { tracklists } = useServices()
  const goBack = useGoBack()
  const [error, setError] = useState(null)
  const [isConfirmingExit, setIsConfirmingExit] = useState(false)
  const picking = useAction(tracklists.pickTracklistFile, { onSuccess: onParsed })
  const hasText = text.trim() !== ''

  function changeText (nextText) {
    setError(null)
    onChangeText(nextText)
  }

  function parseText () {
    try {
      onParsed(parseTracklist(text))
    } catch (parseError) {
      setError(getUserMessage(parseError))
    }
  }

  return (
    <Page
      title='Paste a list'
      exit='close'
      onExit={hasText ? () => setIsConfirmingExit(true) : goBack}
      footer={<Button variant='primary' label='Preview' isDisabled={!hasText} onPress={parseText} />}
    >
      <TextField
        label='Your list'
        hint='One track on each line. Times are optional.'
        placeholder={EXAMPLE_TEXT}
        multiline
        autoCapitalize='none'
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={changeText}
        inputStyle={styles.input}
      />
      <Section title='From DJ software'>
        <ListRow
          icon={FileText}
          title='Open a file'
          subtitle='rekordbox text, M3U8 or cue, Serato CSV or text, Traktor history, any cue sheet'
          hasChevron
          isDisabled={picking.isPending}
          onPress={picking.run}
        />
      </Section>
      {isConfirmingExit && (
        <ConfirmSheet
          title='Discard this list?'
          message='Its tracks have not been added yet.'
          cancelLabel='Keep editing'
          confirmLabel='Discard'
          onConfirm={goBack}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  input: { height: 208 }
})
