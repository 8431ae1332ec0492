import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'
import { formatBytes } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { ProgressPanel, TaskPanels } from '#app/components/common/progress-panel.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { formatLevel } from '#app/components/mastering/format-level.js'
import { InputError } from '#app/components/mastering/input-error.jsx'
import { LoudnessPanel, LoudnessPanelSkeleton } from '#app/components/mastering/loudness-panel.jsx'
import { Prediction, TargetWarning } from '#app/components/mastering/prediction.jsx'
import { CeilingSection, TargetSection } from '#app/components/mastering/settings-sections.jsx'
import { useMasteringInput } from '#app/components/mastering/use-mastering-input.js'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { ASSET_KIND_LABELS } from '#app/library/assets.js'
import { planMaster } from '#app/mastering/master-plan.js'
import { CEILING_DB, TARGET_LUFS } from '#app/mastering/master-settings.js'
import { RENDER_MASTER_TASK } from '#app/mastering/mastering.js'
import { selectTask } from '#app/store/tasks-slice.js'

export function MasteringPage ({ session }) {
  const sessionId = session.id
  const { mastering, notices } = useServices()
  const goBack = useGoBack()
  const [searchParams] = useSearchParams()
  const [editId, setEditId] = useState(searchParams.get('editId'))
  const [targetLufs, setTargetLufs] = useState(TARGET_LUFS.initial)
  const [ceilingDb, setCeilingDb] = useState(CEILING_DB.initial)
  const { input, response, error, progress, retry } = useMasteringInput({ sessionId, editId })
  const plan = useMemo(() => response && planMaster({ response, targetLufs, ceilingDb }), [response, targetLufs, ceilingDb])
  const isRendering = useSelector(state => Boolean(selectTask(state, { kind: RENDER_MASTER_TASK, sessionId })))

  const render = useAction(async () => {
    const { title, measuredLufs } = await mastering.createMaster({ sessionId, editId, targetLufs, ceilingDb })
    notices.emit({ tone: 'success', message: `${title} is ready at ${formatLevel(measuredLufs)} LUFS.` })
  }, { onSuccess: goBack })

  const sourceLabel = ASSET_KIND_LABELS[editId ? 'edit' : 'original']
  const sourceOptions = [{ id: null, title: ASSET_KIND_LABELS.original }, ...session.edits]
    .map(({ id, title }) => ({ value: id, label: title, isDisabled: isRendering }))
  const footer = isRendering
    ? <TaskPanels sessionId={sessionId} kinds={[RENDER_MASTER_TASK]} />
    : !error && <Button variant='primary' label='Render master' isDisabled={!plan} onPress={render.run} />

  return (
    <Page title='Master' footer={footer}>
      {sourceOptions.length > 1 && <SegmentedControl label='Source' options={sourceOptions} value={editId} onChange={setEditId} />}
      {error && <InputError error={error} onRetry={retry} />}
      {!error && !input && progress !== null && (
        <ProgressPanel label={editId ? 'Preparing the edit' : 'Measuring loudness'} progress={progress} onCancel={goBack} />
      )}
      {!error && !input && <LoudnessPanelSkeleton />}
      {!error && input && (
        <>
          <LoudnessPanel key={input.audioPath} input={input} plan={plan} targetLufs={targetLufs} sourceLabel={sourceLabel} />
          <TargetSection targetLufs={targetLufs} gainDb={plan?.gainDb} isDisabled={isRendering} onChange={setTargetLufs}>
            <Prediction plan={plan} progress={progress} />
            {plan && <TargetWarning plan={plan} isDisabled={isRendering} onChooseTarget={setTargetLufs} />}
          </TargetSection>
          <CeilingSection ceilingDb={ceilingDb} isDisabled={isRendering} onChange={setCeilingDb} />
          <Text variant='caption'>
            Makes a new {formatBytes(input.analysis.summary.sizeBytes)} file. The {sourceLabel.toLowerCase()} stays as it is.
          </Text>
        </>
      )}
    </Page>
  )
}
