import WifiOff from 'lucide-react-native/icons/wifi-off'
import { Banner } from './banner.jsx'

export function OfflineBanner ({ message }) {
  return <Banner tone='warning' icon={WifiOff} title='Needs internet' message={message} />
}
