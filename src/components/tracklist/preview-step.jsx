import { useState } from 'react'
import { formatCount, formatDuration } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { TextPromptSheet } from '#app/components/common/text-prompt-sheet.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { alignEntries, isRowIncluded, readShiftInput } from '#app/tracklist/align-entries.js'
import { getTrackTitle } from '#app/tracklist/format-tracklist.js'
import { ImportSummary } from './import-summary.jsx'
import { TIME_INPUT_PROPS } from './time-input-props.js'
import { TrackRow } from './track-row.jsx'

const MAX_SKIPPED_LINE_COUNT = 10
const NOTES_BY_STATUS = { pastEnd: 'Past the end, needs a time', outside: 'Outside the recording, left out', repeat: 'Repeat, left out' }

function describeSkippedLines (lines) {
  const hiddenCount = lines.length - MAX_SKIPPED_LINE_COUNT
  return [...lines.slice(0, MAX_SKIPPED_LINE_COUNT), ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : [])].join('\n')
}

/** Shows what a ParsedTracklist would add, lets the user shift its times, and applies it. */
export function PreviewStep ({ session, parsedTracklist, onExit }) {
  const { tracklists } = useServices()
  const goBack = useGoBack()
  const [shiftMs, setShiftMs] = useState(0)
  const [anchorIndex, setAnchorIndex] = useState(null)
  const [shouldReplace, setShouldReplace] = useState(false)
  const [existingCount] = useState(session.tracks.length)

  const { entries, skippedLines } = parsedTracklist
  const { durationMs } = session
  const rows = alignEntries({ parsedTracklist, shiftMs, durationMs })
  const includedRows = rows.filter(isRowIncluded)
  const applying = useAction(() => tracklists.importTracks(session.id, { rows: includedRows, shouldReplace }), { onSuccess: goBack })
  const firstTimedIndex = entries.findIndex(({ atMs }, index) => atMs !== null && isRowIncluded(rows[index]))

  const modeOptions = [{ value: false, label: `Keep my ${existingCount}` }, { value: true, label: `Replace my ${existingCount}` }]
  const footer = (
    <>
      {existingCount > 0 && <SegmentedControl label='Existing tracks' options={modeOptions} value={shouldReplace} onChange={setShouldReplace} />}
      <Button variant='primary' label={`Add ${formatCount(includedRows.length, 'track')}`} isBusy={applying.isPending} onPress={applying.run} />
    </>
  )

  return (
    <Page title='Check the list' onExit={onExit} footer={footer}>
      <ImportSummary parsedTracklist={parsedTracklist} rows={rows} />
      {skippedLines.length > 0 && (
        <Banner tone='warning' title={`${formatCount(skippedLines.length, 'line')} not understood`} message={describeSkippedLines(skippedLines)} />
      )}
      <Section title='Tracks' action={firstTimedIndex !== -1 && { label: 'Shift times', onPress: () => setAnchorIndex(firstTimedIndex) }}>
        {rows.map((row, index) => (
          <TrackRow
            key={index}
            track={row}
            note={NOTES_BY_STATUS[row.status]}
            tone={isRowIncluded(row) ? undefined : 'muted'}
            onPress={entries[index].atMs === null ? undefined : () => setAnchorIndex(index)}
          />
        ))}
      </Section>
      {anchorIndex !== null && (
        <TextPromptSheet
          {...TIME_INPUT_PROPS}
          title={getTrackTitle(entries[anchorIndex])}
          label='Starts in the recording at'
          hint='Every other time moves with it.'
          initialText={formatDuration(rows[anchorIndex].atMs ?? 0)}
          onSave={async text => setShiftMs(readShiftInput({ text, anchorMs: entries[anchorIndex].atMs, durationMs }))}
          onClose={() => setAnchorIndex(null)}
        />
      )}
    </Page>
  )
}
