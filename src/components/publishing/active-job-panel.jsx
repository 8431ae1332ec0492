import { useSelector } from 'react-redux'
import { Button } from '#app/components/common/button.jsx'
import { ProgressPanel } from '#app/components/common/progress-panel.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { selectWaitReason } from '#app/publishing/wait-reason.js'
import { selectJobActivity, selectTarget } from '#app/store/publishing-slice.js'
import { SPACE } from '#app/styles/tokens.js'
import { describeActiveJob, describeJobFile } from './describe-job.js'

export function ActiveJobPanel ({ job }) {
  const { publishQueue } = useServices()
  const serviceName = useSelector(state => selectTarget(state, job.service).name)
  const activity = useSelector(state => selectJobActivity(state, job.id))
  const waitReason = useSelector(state => selectWaitReason(state, job))
  const cancel = useAction(() => publishQueue.cancel(job))
  const allowMobileData = useAction(() => publishQueue.allowMobileData(job))
  const { label, progress, note } = describeActiveJob({ job, serviceName, activity, waitReason })

  return (
    <ProgressPanel label={label} progress={progress} onCancel={job.state === 'processing' ? undefined : cancel.run}>
      <Column gap='xs' style={{ marginTop: SPACE.sm }}>
        <Text variant='caption'>{describeJobFile(job)}</Text>
        {note && <Text variant='caption' tone='text'>{note}</Text>}
        {waitReason === 'metered' && <Button isCompact label='Use mobile data' onPress={allowMobileData.run} style={{ marginTop: SPACE.sm }} />}
      </Column>
    </ProgressPanel>
  )
}
