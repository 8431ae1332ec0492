import Scissors from 'lucide-react-native/icons/scissors'
import Share from 'lucide-react-native/icons/share'
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { useNavigate, useSearchParams } from 'react-router-native'
import { clampNumber } from '#app/common/numbers.js'
import { ClipFormatSection } from '#app/components/clips/clip-format-section.jsx'
import { MomentPicker, listMarkMoments } from '#app/components/clips/moment-picker.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ConfirmSheet } from '#app/components/common/confirm-sheet.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { RangeEditor } from '#app/components/editing/range-editor.jsx'
import { TransportRow } from '#app/components/editing/transport-row.jsx'
import { useTimelinePlayback } from '#app/components/editing/use-timeline-playback.js'
import { Page } from '#app/components/layout/page.jsx'
import { MAX_CLIP_MS, MIN_CLIP_MS, getClipOperations, getClipRange } from '#app/editing/clip-range.js'
import { CREATE_CLIP_TASK, getDefaultClipTitle } from '#app/editing/clips.js'
import { buildTimeline, createTimeline } from '#app/editing/timeline.js'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { MAX_TITLE_LENGTH } from '#app/library/session-record.js'
import { paths } from '#app/paths.js'

const LENGTH_CHOICES_S = [15, 30, 60, 90]

export function ClipMakerPage ({ session }) {
  const [searchParams] = useSearchParams()
  const goBack = useGoBack()
  const atMs = clampNumber(Number(searchParams.get('atMs')) || 0, 0, session.durationMs)
  const moment = listMarkMoments(session).find(mark => mark.atMs === atMs) ?? { atMs, source: 'mark', title: 'Play position' }
  if (session.durationMs >= MIN_CLIP_MS) return <ClipMaker key={atMs} session={session} initialMoment={moment} />

  return (
    <Page title='Clip'>
      <EmptyState icon={Scissors} title='Too short to clip' message='A clip needs at least 5 seconds of audio. You can export the whole session instead.'>
        <Button variant='primary' label='Back to session' onPress={goBack} />
      </EmptyState>
    </Page>
  )
}

function ClipMaker ({ session, initialMoment }) {
  const { clips, exporter, notices } = useServices()
  const navigate = useNavigate()
  const goBack = useGoBack()
  const { id: sessionId, frameCount, durationMs } = session
  const [moment, setMoment] = useState(initialMoment)
  const [range, setRange] = useState(() => getClipRange({ ...moment, durationMs }))
  const [format, setFormat] = useState({ kind: session.videoPath ? 'video' : 'audio', isVertical: false })
  const [title, setTitle] = useState('')
  const [isConfirmingExit, setIsConfirmingExit] = useState(false)
  const rangeEditor = useRef(null)
  const lengthMs = range.endMs - range.startMs
  const defaultTitle = moment.note || getDefaultClipTitle(range.startMs)

  const sessionTimeline = useMemo(() => createTimeline({ id: sessionId, frameCount }), [sessionId, frameCount])
  const clipTimeline = useMemo(
    () => buildTimeline({ sessions: { [sessionId]: { id: sessionId, frameCount } }, sessionId, ops: getClipOperations(range) }),
    [sessionId, frameCount, range]
  )
  const playback = useTimelinePlayback({ timeline: clipTimeline, offsetMs: range.startMs })
  const seekToClipStart = useEffectEvent(() => playback.seekTo(range.startMs))
  useEffect(() => { seekToClipStart() }, [range.startMs])

  function selectMoment (nextMoment, nextLengthMs) {
    const nextRange = getClipRange({ ...nextMoment, lengthMs: nextLengthMs, durationMs })
    setMoment(nextMoment)
    setRange(nextRange)
    rangeEditor.current.showRange(nextRange)
  }

  async function createClip () {
    const asset = await clips.createClip({ sessionId, ...range, ...format, title: title.trim() || defaultTitle, renderVideo: exporter.renderVideoClip })
    notices.emit({ tone: 'success', message: 'Your clip is saved with the session.' })
    return asset
  }
  const save = useAction(createClip, { onSuccess: goBack })
  const share = useAction(createClip, { onSuccess: asset => navigate(paths.export(asset), { replace: true }) })
  const isRendering = save.isPending || share.isPending

  const footer = isRendering
    ? <TaskPanels sessionId={sessionId} kinds={[CREATE_CLIP_TASK]} />
    : <ButtonRow><Button icon={Share} label='Share' onPress={share.run} /><Button variant='primary' label='Save clip' onPress={save.run} /></ButtonRow>

  return (
    <Page title='Clip' onExit={title.trim() && !isRendering ? () => setIsConfirmingExit(true) : goBack} footer={footer}>
      <MomentPicker session={session} moment={moment} onChange={nextMoment => selectMoment(nextMoment, lengthMs)} />
      <Panel>
        <RangeEditor
          ref={rangeEditor}
          timeline={sessionTimeline}
          marks={session.marks}
          selection={range}
          minLengthMs={MIN_CLIP_MS}
          maxLengthMs={MAX_CLIP_MS}
          playback={playback}
          height={112}
          onSelect={setRange}
        />
        <SegmentedControl
          label='Length'
          options={LENGTH_CHOICES_S.map(seconds => ({ value: seconds * 1000, label: `${seconds} s`, isDisabled: seconds * 1000 > durationMs }))}
          value={lengthMs}
          onChange={nextLengthMs => selectMoment(moment, nextLengthMs)}
        />
        <TransportRow playback={playback} subject='clip' caption='5 s to 3 min, with short fades.' />
      </Panel>
      <ClipFormatSection hasVideo={Boolean(session.videoPath)} format={format} onChange={setFormat} />
      <TextField label='Title' placeholder={defaultTitle} maxLength={MAX_TITLE_LENGTH} enterKeyHint='done' value={title} onChangeText={setTitle} />
      {isConfirmingExit && (
        <ConfirmSheet title='Leave without saving?' message='This clip has not been saved.' confirmLabel='Leave' cancelLabel='Stay' onConfirm={goBack} onClose={() => setIsConfirmingExit(false)} />
      )}
    </Page>
  )
}
