import { Figure } from '#app/components/common/figure.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { Text } from '#app/components/common/text.jsx'
import { isRowIncluded } from '#app/tracklist/align-entries.js'

export function ImportSummary ({ parsedTracklist: { formatName, hasClockTimes }, rows }) {
  const includedRows = rows.filter(isRowIncluded)

  return (
    <Panel>
      <Text variant='heading' tone='accent' hasGlow>{formatName}</Text>
      <Row isSpread canWrap gap='lg'>
        <Figure label='Tracks' value={includedRows.length} />
        <Figure label='Need a time' value={includedRows.filter(({ atMs }) => atMs === null).length} />
        <Figure label='Left out' value={rows.length - includedRows.length} />
      </Row>
      {hasClockTimes && <Text variant='caption'>Times count from the first track. Tap a track to line the list up with your recording.</Text>}
    </Panel>
  )
}
