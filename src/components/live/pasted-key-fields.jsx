import KeyRound from 'lucide-react-native/icons/key-round'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { useAction } from '#app/hooks/use-action.js'

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' }

export function PastedKeyFields ({ destination }) {
  const { savedName, typedIngest, ingestErrors, changeIngest } = destination
  const removeSaved = useAction(destination.removeSaved)

  if (savedName) {
    return (
      <Section title='Saved key'>
        <ListRow icon={KeyRound} title={savedName} subtitle='Kept in secure storage'>
          <Button isCompact label='Remove' accessibilityLabel='Remove the saved key' onPress={removeSaved.run} />
        </ListRow>
      </Section>
    )
  }

  return (
    <>
      <TextField
        {...VERBATIM_INPUT}
        label='Server address'
        placeholder='rtmps://'
        inputMode='url'
        value={typedIngest.url}
        error={ingestErrors.url}
        onChangeText={url => changeIngest({ url })}
      />
      <TextField
        {...VERBATIM_INPUT}
        secureTextEntry
        label='Stream key'
        hint='Both are in your platform’s stream settings.'
        value={typedIngest.streamKey}
        error={ingestErrors.streamKey}
        onChangeText={streamKey => changeIngest({ streamKey })}
      />
    </>
  )
}
