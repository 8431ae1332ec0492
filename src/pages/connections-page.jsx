import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { OfflineBanner } from '#app/components/common/offline-banner.jsx'
import { QueryPlaceholder } from '#app/components/common/query-placeholder.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { ConnectionRow } from '#app/components/publishing/connection-row.jsx'
import { useTargets } from '#app/components/publishing/use-targets.js'
import { paths } from '#app/paths.js'
import { selectIsOnline } from '#app/store/network-slice.js'

const GROUPS = [
  { title: 'Publish to', serviceIds: ['mixPlatform', 'videoPlatform'] },
  { title: 'Save to', serviceIds: ['driveA', 'driveB'] }
]

export function ConnectionsPage () {
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const { targets, isKnown, query } = useTargets()
  if (!isKnown) return <Page title='Connections'><QueryPlaceholder query={query} subject='the services' rowCount={4} /></Page>

  return (
    <Page title='Connections'>
      {!isOnline && <OfflineBanner message='Go online to connect an account.' />}
      {GROUPS.map(({ title, serviceIds }) => (
        <Section key={title} title={title}>
          {targets.filter(({ id }) => serviceIds.includes(id)).map(target => <ConnectionRow key={target.id} target={target} />)}
        </Section>
      ))}
      {targets.some(target => !target.service) && (
        <Banner
          icon={Share}
          title='Use the share sheet'
          message='For a service that is not set up, export a session and share the file with its app.'
          action={{ label: 'Choose a session', onPress: () => navigate(paths.library) }}
        />
      )}
      <Banner icon={Lock} message='Nothing is uploaded until you tap Publish. Each sign-in is kept in this phone’s secure storage.' />
    </Page>
  )
}
