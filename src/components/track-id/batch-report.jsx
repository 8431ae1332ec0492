import { formatCount } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'

const MAX_LISTED_COUNT = 10

/** The files of the latest batch that were not added, each with its reason. */
export function BatchReport () {
  const { myTracks } = useServices()
  const batch = useObservable(myTracks.lastBatch)
  const addRemaining = useAction(() => myTracks.addFiles(batch.interruption.remainingFiles))
  if (!batch) return null

  const { refusals, interruption } = batch
  const dismissAction = { label: 'Dismiss', onPress: myTracks.dismissBatch }
  const lines = refusals.slice(0, MAX_LISTED_COUNT).map(({ name, message }) => `${name || 'Unnamed file'}: ${message}`)
  if (refusals.length > MAX_LISTED_COUNT) lines.push(`And ${refusals.length - MAX_LISTED_COUNT} more.`)

  return (
    <>
      {interruption && (
        <Banner
          tone='error'
          title={`${formatCount(interruption.remainingFiles.length, 'track')} still to add`}
          message={interruption.message}
          action={{ label: 'Continue', onPress: addRemaining.run }}
        />
      )}
      {refusals.length > 0 && (
        <Banner
          tone='warning'
          title={`Skipped ${formatCount(refusals.length, 'file')}`}
          message={lines.join('\n\n')}
          action={interruption ? undefined : dismissAction}
        />
      )}
      {interruption && <Button isCompact {...dismissAction} />}
    </>
  )
}
