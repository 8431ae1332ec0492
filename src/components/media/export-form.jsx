import { useQuery } from '@tanstack/react-query'
import FolderDown from 'lucide-react-native/icons/folder-down'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { EXPORT_FORMATS } from '#app/media/export-formats.js'
import { getExportKey } from '#app/media/export-metadata.js'
import { EXPORT_TASK } from '#app/media/exporter.js'
import { paths } from '#app/paths.js'
import { selectSessionsById } from '#app/store/library-slice.js'
import { selectExportedFile } from '#app/store/media-slice.js'
import { selectTask } from '#app/store/tasks-slice.js'
import { ExportSummary } from './export-summary.jsx'

const FORMAT_OPTIONS = Object.entries(EXPORT_FORMATS).map(([value, { label }]) => ({ value, label }))

const AUDIO_DESCRIPTIONS = {
  wav: 'Full quality, 48 kHz and 24-bit. For labels, radio stations and your archive.',
  aac: 'A much smaller file at 320 kbit/s that plays anywhere. Your tracklist becomes its chapters.'
}

function describeVideoPlan (plan) {
  if (!plan) return 'An MP4 file with the mixer’s sound.'
  if (plan.mode === 'copy') return 'Your video at its original quality, with this sound in place of the camera’s.'
  const cardPartCount = plan.parts.filter(part => !part.camera).length
  if (cardPartCount === plan.parts.length) return 'A title card with a moving waveform, ready for a video platform. Keep Boothtape on screen while it is made.'
  return `Your video, cut to match this sound. ${cardPartCount > 0 ? 'A title card fills in where nothing was filmed. ' : ''}Keep Boothtape on screen while it is made.`
}

/** The Export page for an Asset that exists. `record` is its Session, Edit, Master or Clip. */
export function ExportForm ({ asset, record }) {
  const { exporter, shareSheet } = useServices()
  const navigate = useNavigate()
  const [format, setFormat] = useState(record.kind === 'video' ? 'video' : 'aac')
  const key = useSelector(state => getExportKey({ sessions: selectSessionsById(state), asset, format }))
  const exportedFile = useSelector(selectExportedFile)
  const isExporting = useSelector(state => Boolean(selectTask(state, { kind: EXPORT_TASK })))
  const { data: plan } = useQuery({ queryKey: ['export-plan', key], queryFn: () => exporter.planExport({ asset, format }), gcTime: 0 })
  const [spaceMessage, setSpaceMessage] = useState(null)
  const isReady = exportedFile?.key === key

  const share = useAction(async saveToFiles => {
    setSpaceMessage(null)
    try {
      await exporter.shareAsset({ asset, format, saveToFiles })
    } catch (error) {
      if (error.code === 'insufficient-space') setSpaceMessage(error.message)
      throw error
    }
  })

  function chooseFormat (nextFormat) {
    setSpaceMessage(null)
    setFormat(nextFormat)
  }

  const footer = isExporting
    ? <TaskPanels kinds={[EXPORT_TASK]} />
    : (
      <>
        <Button variant='primary' icon={Share} label='Share' isDisabled={share.isPending} onPress={() => share.run(false)} />
        {shareSheet.canSaveToFiles && <Button icon={FolderDown} label='Save to Files' isDisabled={share.isPending} onPress={() => share.run(true)} />}
      </>
      )

  return (
    <Page title='Export' footer={footer}>
      <ExportSummary
        asset={asset}
        durationMs={record.durationMs}
        format={format}
        sizeBytes={isReady ? exportedFile.sizeBytes : plan?.sizeBytes}
        isExact={isReady || format === 'wav'}
        isReady={isReady}
      />
      <Column>
        <Text variant='label'>Format</Text>
        <SegmentedControl label='Format' options={FORMAT_OPTIONS.map(option => ({ ...option, isDisabled: isExporting && option.value !== format }))} value={format} onChange={chooseFormat} />
        <Text variant='caption'>{AUDIO_DESCRIPTIONS[format] ?? describeVideoPlan(plan?.videoPlan)}</Text>
      </Column>
      {plan?.videoPlan?.hasDamagedVideo && <Banner tone='warning' title='The video is damaged' message='A title card takes its place. The sound is whole.' />}
      {spaceMessage && <Banner tone='error' message={spaceMessage} action={{ label: 'Manage storage', onPress: () => navigate(paths.storage) }} />}
    </Page>
  )
}
