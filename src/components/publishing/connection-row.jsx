import AudioLines from 'lucide-react-native/icons/audio-lines'
import Cloud from 'lucide-react-native/icons/cloud'
import MonitorPlay from 'lucide-react-native/icons/monitor-play'
import { useState } from 'react'
import { View, useWindowDimensions } from 'react-native'
import { useSelector } from 'react-redux'
import { formatCount } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectActiveJobs } from '#app/store/publishing-slice.js'
import { createThemedStyles } from '#app/styles/theme.js'
import { SPACE } from '#app/styles/tokens.js'
import { ConnectButton } from './connect-button.jsx'
import { describeTarget } from './describe-target.js'

const ICON_BY_SERVICE = { mixPlatform: AudioLines, videoPlatform: MonitorPlay, driveA: Cloud, driveB: Cloud }
const MAX_INLINE_FONT_SCALE = 1.3

export function ConnectionRow ({ target }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const canConnect = Boolean(target.service) && target.state !== 'connected'
  const canDisconnect = target.state !== 'disconnected'
  // Two buttons, or large text, leave no room for the name beside them.
  const areButtonsBelow = (canConnect && canDisconnect) || fontScale > MAX_INLINE_FONT_SCALE

  // The layout changes by style alone: remounting ConnectButton would cancel its sign-in.
  return (
    <View style={!areButtonsBelow && styles.inlineRow}>
      <View style={!areButtonsBelow && styles.inlineText}>
        <ListRow icon={ICON_BY_SERVICE[target.id]} title={target.name} {...describeTarget(target)} />
      </View>
      <Row canWrap={areButtonsBelow} style={areButtonsBelow ? styles.buttonsBelow : styles.inlineButtons}>
        {canConnect && <ConnectButton target={target} />}
        {canDisconnect && <Button isCompact label='Disconnect' accessibilityLabel={`Disconnect ${target.name}`} onPress={() => setIsConfirming(true)} />}
      </Row>
      {isConfirming && <DisconnectSheet target={target} onClose={() => setIsConfirming(false)} />}
    </View>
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

const useStyles = createThemedStyles(colors => ({
  inlineRow: { flexDirection: 'row' },
  inlineText: { flex: 1 },
  inlineButtons: { paddingLeft: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  buttonsBelow: { paddingLeft: SPACE.xxl, paddingBottom: SPACE.md }
}))
