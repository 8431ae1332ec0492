import Ban from 'lucide-react-native/icons/ban'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Share from 'lucide-react-native/icons/share'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Column, Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectTarget } from '#app/store/publishing-slice.js'
import { SPACE } from '#app/styles/tokens.js'
import { ConnectButton } from './connect-button.jsx'
import { describeJobFile } from './describe-job.js'

const APPEARANCE_BY_STATE = {
  done: { icon: CircleCheck, tone: 'success', prefix: 'Published to' },
  failed: { icon: CircleAlert, tone: 'accent', prefix: 'Failed:' },
  cancelled: { icon: Ban, tone: 'muted', prefix: 'Cancelled:' }
}

export function EndedJobRow ({ job }) {
  const { publishQueue } = useServices()
  const target = useSelector(state => selectTarget(state, job.service))
  const dismiss = useAction(() => publishQueue.dismiss(job))
  const { icon, tone, prefix } = APPEARANCE_BY_STATE[job.state]
  const isDone = job.state === 'done'

  return (
    <View>
      <ListRow leading={<Icon source={icon} tone={tone} />} title={`${prefix} ${target.name}`} subtitle={describeJobFile(job)}>
        {!isDone && <IconButton icon={X} iconSize={18} tone='muted' label={`Remove the upload to ${target.name} from the list`} onPress={dismiss.run} />}
      </ListRow>
      <Column style={{ paddingLeft: SPACE.xxl, paddingBottom: SPACE.md }}>
        {isDone ? <LinkActions url={job.remoteUrl} /> : <RetryActions job={job} target={target} />}
      </Column>
    </View>
  )
}

function LinkActions ({ url }) {
  const { openUrl, shareSheet } = useServices()
  const open = useAction(() => openUrl(url))
  const share = useAction(() => shareSheet.shareText(url))

  return (
    <>
      <Text selectable variant='caption' tone='text' numberOfLines={1}>{url.replace(/^https?:\/\//, '')}</Text>
      <Row canWrap>
        <Button isCompact icon={ExternalLink} label='Open' accessibilityLabel='Open link' onPress={open.run} />
        <Button isCompact icon={Share} label='Share link' onPress={share.run} />
      </Row>
    </>
  )
}

function RetryActions ({ job, target }) {
  const { publishQueue } = useServices()
  const retry = useAction(() => publishQueue.retry(job))

  return (
    <>
      {job.error && <Text variant='caption' tone='text'>{job.error}</Text>}
      <Row>
        {target.state === 'connected'
          ? <Button isCompact label='Retry' accessibilityLabel={`Retry the upload to ${target.name}`} onPress={retry.run} />
          : <ConnectButton target={target} onConnected={job.state === 'failed' ? retry.run : undefined} />}
      </Row>
    </>
  )
}
