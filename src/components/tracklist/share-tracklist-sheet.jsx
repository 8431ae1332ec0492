import { useState } from 'react'
import { useSelector } from 'react-redux'
import Share from 'lucide-react-native/icons/share'
import { formatCount } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { AssetChoices } from '#app/components/player/asset-choices.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset, listAssets } from '#app/library/assets.js'
import { selectSessionsById } from '#app/store/library-slice.js'
import { createTracklistExport } from '#app/tracklist/tracklist-sharing.js'

const FORMAT_OPTIONS = [{ value: 'text', label: 'Text' }, { value: 'cue', label: 'Cue sheet' }, { value: 'chapters', label: 'Chapters' }]
const PREVIEW_LINE_COUNT = 6

export function ShareTracklistSheet ({ session, onClose }) {
  const { tracklistSharing } = useServices()
  const sessions = useSelector(selectSessionsById)
  const [format, setFormat] = useState('text')
  const [asset, setAsset] = useState(getOriginalAsset(session))
  const sharing = useAction(() => tracklistSharing.shareTracklist({ asset, format }), { onSuccess: onClose })
  // A Master has the times of its original or Edit.
  const versions = listAssets(session).filter(({ kind }) => kind === 'original' || kind === 'edit')
  const { text, note, error } = createTracklistExport({ sessions, asset, format })

  return (
    <Sheet title='Share tracklist' onClose={onClose}>
      <SegmentedControl label='Format' options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      {versions.length > 1 && <Section title='Times for'><AssetChoices assets={versions} value={asset} onChange={setAsset} /></Section>}
      {error ? <Banner tone='warning' message={error} /> : <ExportPreview text={text} />}
      {note && <Banner message={note} />}
      <Button variant='primary' icon={Share} label='Share' accessibilityLabel='Share tracklist' isDisabled={Boolean(error)} isBusy={sharing.isPending} onPress={sharing.run} />
    </Sheet>
  )
}

function ExportPreview ({ text }) {
  const lines = text.trimEnd().split(/\r?\n/)
  const hiddenLineCount = lines.length - PREVIEW_LINE_COUNT
  return (
    <Section title='Preview' isPadded>
      <Text variant='caption' tone='text'>{lines.slice(0, PREVIEW_LINE_COUNT).join('\n')}</Text>
      {hiddenLineCount > 0 && <Text variant='caption'>and {formatCount(hiddenLineCount, 'more line')}</Text>}
    </Section>
  )
}
