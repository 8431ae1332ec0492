import { View } from 'react-native'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Slider } from '#app/components/common/slider.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CEILING_DB, TARGET_LUFS } from '#app/mastering/master-settings.js'
import { SPACE } from '#app/styles/tokens.js'
import { formatGain, formatLevel } from './format-level.js'

const PRESETS = [{ value: -14, label: 'Streaming -14' }, { value: -9, label: 'Club -9' }]

function LevelSection ({ title, unit, range: { minimum, maximum, step }, value, note, isDisabled, onChange, children }) {
  const valueText = `${formatLevel(value)} ${unit}`
  return (
    <Section isPadded title={title}>
      <View style={{ marginBottom: -SPACE.sm }}>
        <Row isSpread canWrap>
          <Text variant='figure'>{valueText}</Text>
          {Boolean(note) && <Text variant='caption'>{note}</Text>}
        </Row>
        <Slider label={title} value={value} valueText={valueText} minimum={minimum} maximum={maximum} step={step} isDisabled={isDisabled} onChange={onChange} />
      </View>
      {children}
    </Section>
  )
}

/** `children` go below the presets. */
export function TargetSection ({ targetLufs, gainDb, isDisabled, onChange, children }) {
  const note = gainDb !== undefined && `Gain ${formatGain(gainDb)}`
  return (
    <LevelSection title='Target loudness' unit='LUFS' range={TARGET_LUFS} value={targetLufs} note={note} isDisabled={isDisabled} onChange={onChange}>
      <SegmentedControl label='Presets' options={PRESETS.map(preset => ({ ...preset, isDisabled }))} value={targetLufs} onChange={onChange} />
      {children}
    </LevelSection>
  )
}

export function CeilingSection ({ ceilingDb, isDisabled, onChange }) {
  return <LevelSection title='Limiter ceiling' unit='dBTP' range={CEILING_DB} value={ceilingDb} isDisabled={isDisabled} onChange={onChange} />
}
