import Link from 'lucide-react-native/icons/link'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { convertFramesToMs } from '#app/audio/format.js'
import { formatDateTime, formatDuration } from '#app/common/format.js'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { findContinuation } from '#app/editing/joined-sessions.js'
import { MAX_TIMELINE_MS, createJoinedTimeline, createTimeline } from '#app/editing/timeline.js'
import { selectFinishedSessions } from '#app/store/library-slice.js'
import { RangeEditor } from './range-editor.jsx'
import { TransportRow } from './transport-row.jsx'
import { useTimelinePlayback } from './use-timeline-playback.js'

const MAX_LISTED_SESSION_COUNT = 20
const CROSSFADE_CHOICES_MS = [0, 500, 2000, 5000, 10000]
const DEFAULT_CROSSFADE_MS = 2000
const PRE_ROLL_MS = 4000
const MIN_REMAINING_MS = 1000

/** Asks for a source Session, then for its range and the crossfade. `onJoin` gets the Operation that appends it to `timeline`. */
export function JoinSheet ({ session, timeline, onJoin, onClose }) {
  const [source, setSource] = useState(null)
  if (MAX_TIMELINE_MS - convertFramesToMs(timeline.frameCount) < MIN_REMAINING_MS) {
    return <Sheet title='Join' onClose={onClose}><Text tone='muted'>An edit can be up to 24 hours long. Cut or trim this one before you add more.</Text></Sheet>
  }

  return (
    <Sheet title={source ? `Join “${source.title}”` : 'Join'} isDismissable={!source} onClose={onClose}>
      {source
        ? <JoinForm source={source} timeline={timeline} onJoin={onJoin} onBack={() => setSource(null)} />
        : <SourceList session={session} timeline={timeline} onChoose={setSource} />}
    </Sheet>
  )
}

function SourceList ({ session, timeline, onChoose }) {
  const [query, setQuery] = useState('')
  const sessions = useSelector(selectFinishedSessions).filter(({ durationMs }) => durationMs > 0)
  // A set that was interrupted twice continues after the part that was joined last.
  const lastSession = sessions.find(({ id }) => id === timeline.parts.at(-1).sessionId) ?? session
  const continuation = findContinuation({ sessions, session: lastSession })
  const matches = [...new Set([continuation, session, ...sessions])].filter(source => source?.title.toLowerCase().includes(query.trim().toLowerCase()))

  function describeSource (source) {
    if (source === continuation) return 'Continues this set'
    return source === session ? 'This session' : formatDateTime(source.createdAt)
  }

  return (
    <>
      <Text tone='muted'>Add audio to the end of this edit. Its marks and tracks come along.</Text>
      {sessions.length > MAX_LISTED_SESSION_COUNT && <TextField label='Search sessions' value={query} onChangeText={setQuery} />}
      <View>
        {matches.slice(0, MAX_LISTED_SESSION_COUNT).map(source => (
          <ListRow
            key={source.id}
            hasChevron
            title={source.title}
            titleLineCount={2}
            subtitle={`${describeSource(source)} · ${formatDuration(source.durationMs)}`}
            subtitleTone={source === continuation ? 'accent' : 'muted'}
            onPress={() => onChoose(source)}
          />
        ))}
        {matches.length === 0 && <ListRow title='No session has that title' subtitle='Try fewer letters.' />}
      </View>
    </>
  )
}

function JoinForm ({ source, timeline, onJoin, onBack }) {
  const durationMs = convertFramesToMs(timeline.frameCount)
  const maxLengthMs = MAX_TIMELINE_MS - durationMs
  const [range, setRange] = useState({ startMs: 0, endMs: Math.min(source.durationMs, maxLengthMs) })
  const [chosenCrossfadeMs, setChosenCrossfadeMs] = useState(DEFAULT_CROSSFADE_MS)
  const maxCrossfadeMs = Math.min(durationMs, range.endMs - range.startMs) - 1
  const crossfadeMs = Math.max(0, ...CROSSFADE_CHOICES_MS.filter(choiceMs => choiceMs <= Math.min(chosenCrossfadeMs, maxCrossfadeMs)))

  const sourceTimeline = useMemo(() => createTimeline(source), [source])
  const operation = useMemo(() => ({ type: 'join', sourceSessionId: source.id, ...range, durationMs: crossfadeMs }), [source, range, crossfadeMs])
  const joinedTimeline = useMemo(() => createJoinedTimeline({ timeline, join: operation, sourceSession: source }), [timeline, operation, source])
  const offsetMs = range.startMs + crossfadeMs - durationMs
  const playback = useTimelinePlayback({ timeline: joinedTimeline, offsetMs })

  return (
    <>
      <RangeEditor timeline={sourceTimeline} marks={source.marks} selection={range} maxLengthMs={maxLengthMs} playback={playback} height={112} onSelect={setRange} />
      <Column>
        <Text variant='label'>Crossfade</Text>
        <SegmentedControl
          label='Crossfade'
          options={CROSSFADE_CHOICES_MS.map(value => ({ value, label: value === 0 ? 'None' : `${value / 1000} s`, isDisabled: value > maxCrossfadeMs }))}
          value={crossfadeMs}
          onChange={setChosenCrossfadeMs}
        />
      </Column>
      <TransportRow
        playback={playback}
        subject='the join'
        caption={`Hear the join.\nNew length: ${formatDuration(convertFramesToMs(joinedTimeline.frameCount))}`}
        onToggle={() => playback.togglePlayback(range.startMs - PRE_ROLL_MS)}
      />
      <ButtonRow>
        <Button label='Back' onPress={onBack} />
        <Button variant='primary' icon={Link} label='Add to edit' onPress={() => onJoin(operation)} />
      </ButtonRow>
    </>
  )
}
