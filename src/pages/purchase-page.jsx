import { useMutation, useQuery } from '@tanstack/react-query'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Download from 'lucide-react-native/icons/download'
import Library from 'lucide-react-native/icons/library'
import { useSelector } from 'react-redux'
import { SignInExpiredNotice } from '#app/components/account/sign-in-expired-notice.jsx'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { PurchaseStatus } from '#app/components/purchase/purchase-status.jsx'
import { TrialPanel } from '#app/components/purchase/trial-panel.jsx'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectIsSignInExpired, selectIsUnlocked, selectTrialDaysLeft } from '#app/store/account-slice.js'

export function PurchasePage () {
  const { purchase } = useServices()
  const goBack = useGoBack()
  const daysLeft = useSelector(selectTrialDaysLeft)
  const isUnlocked = useSelector(selectIsUnlocked)
  const product = useQuery({ queryKey: ['product'], queryFn: purchase.getProduct, enabled: !isUnlocked })
  // One mutation runs either action, so that the page shows only the latest result.
  const attempt = useMutation({ mutationFn: action => action() })

  return (
    <Page
      title='Unlock'
      exit='close'
      footer={isUnlocked ? <Button variant='primary' label='Done' onPress={goBack} /> : <PurchaseButtons product={product} attempt={attempt} />}
    >
      <TrialPanel daysLeft={daysLeft} isUnlocked={isUnlocked} />
      <SignInExpiredNotice />
      {isUnlocked
        ? <Banner tone='success' title='Thank you' message='Record and import as much as you like. Sign in with the same e-mail on a new phone and it is unlocked too.' />
        : <PurchaseStatus status={attempt.data} error={attempt.isIdle ? product.error : attempt.error} />}
      <Section title={isUnlocked ? 'Unlocked' : 'One payment unlocks'}>
        <ListRow icon={CircleDot} title='Recording' subtitle='As long and as often as you like' />
        <ListRow icon={Download} title='Importing' subtitle='Audio and video from your phone' />
      </Section>
      <Section title='Always yours'>
        <ListRow icon={Library} title='Everything you have made' subtitle='Play, edit, master and publish' />
      </Section>
    </Page>
  )
}

function PurchaseButtons ({ product, attempt }) {
  const { purchase } = useServices()
  // The server could not confirm a payment made without a valid sign-in.
  const isDisabled = useSelector(selectIsSignInExpired) || attempt.isPending
  const createActionProps = action => ({ isDisabled, isBusy: attempt.isPending && attempt.variables === action, onPress: () => attempt.mutate(action) })

  function reloadPrice () {
    attempt.reset()
    product.refetch()
  }

  return (
    <>
      {product.data
        ? <Button variant='primary' label={`Unlock for ${product.data.price}`} {...createActionProps(purchase.buy)} />
        : <Button variant='primary' label={product.isFetching ? 'Getting the price' : 'Try again'} isBusy={product.isFetching} isDisabled={attempt.isPending} onPress={reloadPrice} />}
      <Button label='Restore purchase' {...createActionProps(purchase.restore)} />
    </>
  )
}
