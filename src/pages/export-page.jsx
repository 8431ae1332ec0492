import FileX from 'lucide-react-native/icons/file-x'
import { useMemo } from 'react'
import { useNavigate, useSearchParams } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ExportForm } from '#app/components/media/export-form.jsx'
import { findAssetRecord } from '#app/library/assets.js'
import { paths } from '#app/paths.js'

export function ExportPage ({ session }) {
  const navigate = useNavigate()
  const [searchParams] = useSearchParams()
  const kind = searchParams.get('kind') ?? 'original'
  const id = searchParams.get('id') ?? session.id
  const asset = useMemo(() => ({ sessionId: session.id, kind, id }), [session.id, kind, id])
  const record = findAssetRecord(session, asset)

  if (record?.durationMs > 0) return <ExportForm key={id} asset={asset} record={record} />

  const message = record ? 'This session holds no audio.' : 'This version has been deleted. Choose another one from the session.'
  return (
    <Page title='Export'>
      <EmptyState icon={FileX} title='Nothing to export' message={message}>
        <Button variant='primary' label='Open the session' onPress={() => navigate(paths.session(session.id), { replace: true })} />
      </EmptyState>
    </Page>
  )
}
