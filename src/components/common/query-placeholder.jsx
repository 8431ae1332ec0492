import { useSelector } from 'react-redux'
import { getUserMessage } from '#app/common/errors.js'
import { selectIsOnline } from '#app/store/network-slice.js'
import { Banner } from './banner.jsx'
import { OfflineBanner } from './offline-banner.jsx'
import { SkeletonRows } from './skeleton.jsx'

/** What stands in for the result of `query` while it is offline, failed or loading. `subject` names the result: "your services". */
export function QueryPlaceholder ({ query, subject, rowCount = 2 }) {
  const isOnline = useSelector(selectIsOnline)
  if (!isOnline) return <OfflineBanner message={`Go online to load ${subject}.`} />
  if (!query.isError || query.isFetching) return <SkeletonRows rowCount={rowCount} />
  return <Banner tone='error' title={`Could not load ${subject}`} message={getUserMessage(query.error)} action={{ label: 'Try again', onPress: query.refetch }} />
}
