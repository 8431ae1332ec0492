import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { OfflineBanner } from '#app/components/common/offline-banner.jsx'
import { QueryPlaceholder } from '#app/components/common/query-placeholder.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { DetailsFields } from '#app/components/publishing/details-fields.jsx'
import { FilePicker, FormatPicker } from '#app/components/publishing/file-picker.jsx'
import { PublishButton } from '#app/components/publishing/publish-button.jsx'
import { PublishJobsSection } from '#app/components/publishing/publish-jobs-section.jsx'
import { TargetPicker } from '#app/components/publishing/target-picker.jsx'
import { usePublishForm } from '#app/components/publishing/use-publish-form.js'
import { useTargets } from '#app/components/publishing/use-targets.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { isJobActive } from '#app/publishing/publish-job.js'
import { selectIsOnline } from '#app/store/network-slice.js'

export function PublishPage ({ session }) {
  const [hasPublished, setHasPublished] = useState(false)

  return hasPublished && session.publishJobs.length > 0
    ? <PublishStatus session={session} onPublishMore={() => setHasPublished(false)} />
    : <PublishForm session={session} onPublished={() => setHasPublished(true)} />
}

function PublishForm ({ session, onPublished }) {
  const [searchParams] = useSearchParams()
  const isOnline = useSelector(selectIsOnline)
  const { targets, isKnown, query } = useTargets()
  const form = usePublishForm({ session, targets, requestedAsset: { kind: searchParams.get('kind'), id: searchParams.get('id') } })
  const { asset, uploads, draft, changeDraft } = form
  const changeFormat = (service, format) => changeDraft({ formatByService: { ...draft.formatByService, [service.id]: format } })

  return (
    <Page title='Publish' footer={<PublishButton session={session} form={form} onPublished={onPublished} />}>
      {isKnown && !isOnline && <OfflineBanner message='You can publish now. The upload starts when you are back online.' />}
      {isKnown
        ? <TargetPicker targets={targets} asset={asset} selectedIds={uploads.map(({ service }) => service.id)} onChange={serviceIds => changeDraft({ serviceIds })} />
        : <QueryPlaceholder query={query} subject='the services' />}
      <FilePicker assets={form.assets} asset={asset} onChange={form.setAsset} />
      {uploads.map(upload => <FormatPicker key={upload.service.id} upload={upload} onChange={format => changeFormat(upload.service, format)} />)}
      <DetailsFields form={form} />
      <PublishJobsSection session={session} />
    </Page>
  )
}

function PublishStatus ({ session, onPublishMore }) {
  const goBack = useGoBack()
  const footer = (
    <ButtonRow>
      <Button label='Publish more' onPress={onPublishMore} />
      <Button variant='primary' label='Done' onPress={goBack} />
    </ButtonRow>
  )

  return (
    <Page title='Publish' footer={footer}>
      <Text variant='heading'>{session.publishJobs.at(-1).details.title}</Text>
      <PublishJobsSection session={session} />
      {session.publishJobs.some(isJobActive) && (
        <Text variant='caption'>You can leave this page. Uploads run while Boothtape is open, and continue from where they stopped.</Text>
      )}
    </Page>
  )
}
