import X from 'lucide-react-native/icons/x'
import { Button } from '#app/components/common/button.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { addTags } from '#app/publishing/publish-limits.js'

/** `tagText` is the tag being typed. A comma or the return key finishes it. */
export function TagField ({ tags, tagText, error, onChange }) {
  const finishTag = text => onChange({ tags: addTags(tags, text), tagText: '' })

  return (
    <Column>
      <TextField
        label='Tags'
        placeholder='Add tags, with commas between'
        value={tagText}
        error={error}
        autoCapitalize='none'
        returnKeyType='done'
        submitBehavior='submit'
        onChangeText={text => text.includes(',') ? finishTag(text) : onChange({ tagText: text })}
        onSubmitEditing={() => finishTag(tagText)}
      />
      {tags.length > 0 && (
        <Row canWrap>
          {tags.map(tag => (
            <Button
              key={tag}
              isCompact
              icon={X}
              label={tag}
              accessibilityLabel={`Remove tag ${tag}`}
              onPress={() => onChange({ tags: tags.filter(other => other !== tag) })}
              style={{ flexDirection: 'row-reverse', maxWidth: '100%' }}
            />
          ))}
        </Row>
      )}
    </Column>
  )
}
