import Clock from 'lucide-react-native/icons/clock'
import { getUserMessage } from '#app/common/errors.js'
import { Banner } from '#app/components/common/banner.jsx'

const BANNER_BY_STATUS = {
  cancelled: { title: 'Cancelled', message: 'You have not been charged.' },
  pending: { tone: 'warning', icon: Clock, title: 'Waiting for payment', message: 'Boothtape unlocks by itself when the store confirms it. You can leave this page.' },
  nothingToRestore: { title: 'Nothing to restore', message: 'This store account has not bought the unlock. Check that the phone uses the account you bought it with.' }
}

const BANNER_BY_ERROR_CODE = {
  unconfirmed: { tone: 'warning', icon: Clock, title: 'Almost there' },
  storeUnreachable: { title: 'Store unreachable' },
  productUnavailable: { title: 'Not available' },
  notAllowed: { title: 'Not available' }
}

/** The result of the last Unlock or Restore: its `status`, or the `error` that it failed with. */
export function PurchaseStatus ({ status, error }) {
  if (error) return <Banner tone='error' title='Not unlocked' {...BANNER_BY_ERROR_CODE[error.code]} message={getUserMessage(error)} />
  return status in BANNER_BY_STATUS ? <Banner {...BANNER_BY_STATUS[status]} /> : null
}
