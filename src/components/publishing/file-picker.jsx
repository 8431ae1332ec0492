import { View } from 'react-native'
import { formatBytes, formatDuration } from '#app/common/format.js'
import { ChoiceRow } from '#app/components/common/choice-row.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { ASSET_KIND_LABELS } from '#app/library/assets.js'
import { EXPORT_FORMATS } from '#app/media/export-formats.js'

/** The kind of file, and which one when the Session has several of that kind. */
export function FilePicker ({ assets, asset, onChange }) {
  const listOfKind = kind => assets.filter(other => other.kind === kind)
  const options = Object.entries(ASSET_KIND_LABELS).map(([value, label]) => ({ value, label, isDisabled: listOfKind(value).length === 0 }))
  const siblings = listOfKind(asset.kind)

  return (
    <Column>
      <Row isSpread>
        <Text variant='label'>File</Text>
        <Text variant='label'>{formatDuration(asset.durationMs)}</Text>
      </Row>
      <SegmentedControl label='File' options={options} value={asset.kind} onChange={kind => onChange(listOfKind(kind).at(-1))} />
      {siblings.length > 1 && (
        <View role='radiogroup' aria-label={ASSET_KIND_LABELS[asset.kind]}>
          {siblings.map(sibling => (
            <ChoiceRow
              key={sibling.id}
              role='radio'
              title={sibling.title}
              subtitle={formatDuration(sibling.durationMs)}
              isChecked={sibling.id === asset.id}
              onPress={() => onChange(sibling)}
            />
          ))}
        </View>
      )}
    </Column>
  )
}

/** The format for one chosen service, with the size that it gives. */
export function FormatPicker ({ upload: { service, format, sizeBytes, errors }, onChange }) {
  const label = `Format for ${service.displayName}`
  const options = service.formats.map(value => ({ value, label: EXPORT_FORMATS[value].label }))

  return (
    <Column>
      <Row isSpread canWrap>
        <Text variant='label'>{label}</Text>
        {sizeBytes !== undefined && <Text variant='caption'>{format === 'wav' ? '' : '~'}{formatBytes(sizeBytes)}</Text>}
      </Row>
      <SegmentedControl label={label} options={options} value={format} onChange={onChange} />
      {errors.file && <Text role='alert' variant='caption' tone='accent'>{errors.file}</Text>}
    </Column>
  )
}
