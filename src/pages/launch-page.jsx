import HardDrive from 'lucide-react-native/icons/hard-drive'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { SkeletonRows } from '#app/components/common/skeleton.jsx'
import { Page } from '#app/components/layout/page.jsx'

/** Shown while the account's records load. */
export function LaunchPage ({ hasFailed, onRetry }) {
  if (!hasFailed) return <Page title='Boothtape' exit='none'><SkeletonRows rowCount={5} /></Page>

  return (
    <Page>
      <EmptyState icon={HardDrive} title='Library did not open' message='The phone did not let Boothtape read its storage. Nothing has been changed. Free up some space, then try again.'>
        <Button variant='primary' label='Try again' onPress={onRetry} />
      </EmptyState>
    </Page>
  )
}
