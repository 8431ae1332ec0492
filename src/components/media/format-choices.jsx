import { ChoiceRow } from '#app/components/common/choice-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { formatBytes } from '#app/common/format.js'
import { EXPORT_FORMATS } from '#app/media/export-formats.js'

const AUDIO_DESCRIPTIONS = {
  wav: 'Full quality, for labels, radio stations and your archive',
  aac: '320 kbit/s, plays anywhere. Your tracklist becomes its chapters'
}

function describeVideoPlan (plan) {
  if (!plan) return 'For a video platform'
  if (plan.mode === 'copy') return 'Your video at its original quality, with this sound'
  const cardPartCount = plan.parts.filter(part => !part.camera).length
  if (cardPartCount === plan.parts.length) return 'A title card with a moving waveform, for a video platform'
  return `Your video, cut to match this sound${cardPartCount > 0 ? ', with a title card where nothing was filmed' : ''}`
}

/** Each format with its size. `previews` holds the result of `exporter.previewExport` by format, once it is known. */
export function FormatChoices ({ previews, value, isDisabled, onChange }) {
  return (
    <Section title='Format'>
      {Object.entries(EXPORT_FORMATS).map(([format, { label }]) => (
        <ChoiceRow
          key={format}
          role='radio'
          title={previews[format] ? `${label} · ${format === 'wav' ? '' : 'about '}${formatBytes(previews[format].sizeBytes)}` : label}
          subtitle={AUDIO_DESCRIPTIONS[format] ?? describeVideoPlan(previews.video?.videoPlan)}
          isChecked={format === value}
          isDisabled={isDisabled && format !== value}
          onPress={() => onChange(format)}
        />
      ))}
    </Section>
  )
}
