import { useQueries } from '@tanstack/react-query'
import FolderDown from 'lucide-react-native/icons/folder-down'
import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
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
import { FormatChoices } from './format-choices.jsx'

const FORMATS = Object.keys(EXPORT_FORMATS)

/** The Export page for an Asset that exists. `record` is its Session, Edit, Master or Clip. */
export function ExportForm ({ asset, record }) {
  const { exporter, shareSheet } = useServices()
  const navigate = useNavigate()
  const [format, setFormat] = useState(record.kind === 'video' ? 'video' : 'aac')
  const sessions = useSelector(selectSessionsById)
  const exportedFile = useSelector(selectExportedFile)
  const isExporting = useSelector(state => Boolean(selectTask(state, { kind: EXPORT_TASK })))
  const share = useAction(saveToFiles => exporter.shareAsset({ asset, format, saveToFiles }))

  const previewQueries = useQueries({
    queries: FORMATS.map(format => ({
      queryKey: ['export', getExportKey({ sessions, asset, format })],
      queryFn: () => exporter.previewExport({ asset, format }),
      gcTime: 0
    }))
  })
  const previews = Object.fromEntries(FORMATS.map((format, index) => [format, previewQueries[index].data]))
  const preview = previews[format]
  const isReady = exportedFile?.key === getExportKey({ sessions, asset, format })

  const footer = isExporting
    ? (
      <>
        <TaskPanels kinds={[EXPORT_TASK]} />
        <Text variant='caption'>Keep Boothtape open until this is done.</Text>
      </>
      )
    : (
      <>
        <Button variant='primary' icon={Share} label='Share' isDisabled={share.isPending} onPress={() => share.run(false)} />
        {shareSheet.canSaveToFiles && <Button icon={FolderDown} label='Save to Files' isDisabled={share.isPending} onPress={() => share.run(true)} />}
      </>
      )

  return (
    <Page title='Export' footer={footer}>
      {preview?.spaceWarning && !isReady && (
        <Banner tone='error' message={preview.spaceWarning} action={{ label: 'Manage storage', onPress: () => navigate(paths.storage) }} />
      )}
      <ExportSummary
        asset={asset}
        durationMs={record.durationMs}
        format={format}
        sizeBytes={isReady ? exportedFile.sizeBytes : preview?.sizeBytes}
        isExact={isReady || format === 'wav'}
        isReady={isReady}
      />
      <FormatChoices previews={previews} value={format} isDisabled={isExporting} onChange={setFormat} />
      {preview?.videoPlan?.hasDamagedVideo && <Banner tone='warning' title='The video is damaged' message='A title card takes its place. The sound is whole.' />}
    </Page>
  )
}
