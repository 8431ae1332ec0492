import { StyleSheet } from 'react-native'
import { TextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { TEXT_STYLES, TOUCH_TARGET } from '#app/styles/tokens.js'
import { TagField } from './tag-field.jsx'

/** Title, description and tags of `form`, which comes from `usePublishForm`. */
export function DetailsFields ({ form }) {
  const { draft, changeDraft, getError, hasOutdatedTracklist } = form
  const tracklistButton = (form.canAddTracklist || hasOutdatedTracklist) && (
    <Touchable onPress={form.addTracklist} style={styles.tracklistButton}>
      <Text variant='label' tone='text'>{hasOutdatedTracklist ? 'Update tracklist' : 'Add tracklist'}</Text>
    </Touchable>
  )

  return (
    <>
      <TextField label='Title' value={draft.title} error={getError('title')} returnKeyType='done' onChangeText={title => changeDraft({ title })} />
      <TextField
        multiline
        label='Description'
        labelAccessory={tracklistButton}
        value={draft.description}
        error={getError('description')}
        hint={hasOutdatedTracklist && 'The tracklist no longer matches this file. Update it.'}
        inputStyle={styles.description}
        onChangeText={description => changeDraft({ description })}
      />
      <TagField tags={draft.tags} tagText={draft.tagText} error={getError('tags')} onChange={changeDraft} />
    </>
  )
}

const styles = StyleSheet.create({
  tracklistButton: { minHeight: TOUCH_TARGET, marginVertical: (TEXT_STYLES.label.lineHeight - TOUCH_TARGET) / 2, justifyContent: 'center' },
  description: { maxHeight: 240, fontSize: TEXT_STYLES.caption.fontSize, lineHeight: TEXT_STYLES.caption.lineHeight }
})
