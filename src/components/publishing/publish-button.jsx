import Share from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { formatBytes } from '#app/common/format.js'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { LARGE_UPLOAD_BYTES, isJobActive, isUploaded } from '#app/publishing/publish-job.js'
import { selectIsMetered } from '#app/store/network-slice.js'

/** The Publish tap, with its two questions: a file that is published already, and a large upload on mobile data. */
export function PublishButton ({ session, form: { asset, uploads, details }, onPublished }) {
  const { publishQueue } = useServices()
  const isMetered = useSelector(selectIsMetered)
  const [question, setQuestion] = useState(null)
  const closeQuestion = () => setQuestion(null)

  const publish = useAction(({ isMeteredAllowed }) => {
    closeQuestion()
    const targets = uploads.map(({ service, format }) => ({ serviceId: service.id, format }))
    return publishQueue.publish({ asset, targets, details, isMeteredAllowed })
  }, { onSuccess: onPublished })

  const repeatedUpload = uploads.find(({ service, format }) =>
    session.publishJobs.some(job => !isJobActive(job) && isUploaded(job) && job.assetId === asset.id && job.service === service.id && job.format === format)
  )
  const largeBytes = uploads.filter(({ sizeBytes }) => sizeBytes > LARGE_UPLOAD_BYTES).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
  const checkNetwork = () => isMetered && largeBytes > 0 ? setQuestion('metered') : publish.run({ isMeteredAllowed: false })
  const checkRepeat = () => repeatedUpload ? setQuestion('repeat') : checkNetwork()
  const blocker = uploads.length === 0 ? 'Choose where to publish.' : uploads.flatMap(({ errors }) => Object.values(errors))[0]

  return (
    <>
      {blocker && <Text variant='caption' style={{ textAlign: 'center' }}>{blocker}</Text>}
      <Button variant='primary' icon={Share} label='Publish' isDisabled={Boolean(blocker)} isBusy={publish.isPending} onPress={checkRepeat} />
      {question === 'repeat' && (
        <ConfirmSheet
          title='Publish it again?'
          message={`This file is already on ${repeatedUpload.service.displayName}. Publishing again adds a second copy.`}
          confirmLabel='Publish again'
          onConfirm={checkNetwork}
          onClose={closeQuestion}
        />
      )}
      {question === 'metered' && (
        <Sheet title='Use mobile data?' onClose={closeQuestion}>
          <Text tone='muted'>This sends about {formatBytes(largeBytes)}, and you are on mobile data.</Text>
          <ButtonRow>
            <Button label='Upload now' onPress={() => publish.run({ isMeteredAllowed: true })} />
            <Button variant='primary' label='Wait for Wi-Fi' onPress={() => publish.run({ isMeteredAllowed: false })} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  )
}
