import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cloud from 'lucide-react-native/icons/cloud'
import MonitorPlay from 'lucide-react-native/icons/monitor-play'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { formatCount } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectActiveJobs } from '#app/store/publishing-slice.js'
import { ConnectButton } from './connect-button.jsx'
import { describeTarget } from './describe-target.js'

const ICON_BY_SERVICE = { mixPlatform: AudioLines, videoPlatform: MonitorPlay, driveA: Cloud, driveB: Cloud }

export function ConnectionRow ({ target }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const disconnectProps = { onPress: () => setIsConfirming(true) }
  const disconnectLabel = `Disconnect ${target.name}`

  return (
    <ListRow icon={ICON_BY_SERVICE[target.id]} title={target.name} {...describeTarget(target)}>
      {target.state === 'connected' && <Button isCompact label='Disconnect' accessibilityLabel={disconnectLabel} {...disconnectProps} />}
      {target.state !== 'connected' && target.service && <ConnectButton target={target} />}
      {target.state === 'expired' && <IconButton icon={Unlink} iconSize={18} tone='muted' label={disconnectLabel} {...disconnectProps} />}
      {isConfirming && <DisconnectSheet target={target} onClose={() => setIsConfirming(false)} />}
    </ListRow>
  )
}

function DisconnectSheet ({ target, onClose }) {
  const { connections, notices } = useServices()
  const jobCount = useSelector(selectActiveJobs).filter(job => job.service === target.id).length
  const disconnect = useAction(async () => {
    const { isRevoked } = await connections.disconnect(target.id)
    if (!isRevoked) notices.emit({ tone: 'info', message: `Disconnected on this phone. ${target.name} could not be reached, so remove Boothtape in its settings too.` })
  }, { onSuccess: onClose })

  return (
    <ConfirmSheet
      title={`Disconnect ${target.name}?`}
      message={`${jobCount > 0 ? `This stops ${formatCount(jobCount, 'upload')}. ` : ''}What you have published stays there.`}
      confirmLabel='Disconnect'
      isBusy={disconnect.isPending}
      onConfirm={disconnect.run}
      onClose={onClose}
    />
  )
}
