import { useState } from 'react'
import { formatDuration } from '#app/common/format.js'
import { ActionSheet } from '#app/components/common/action-sheet.jsx'
import { Button } from '#app/components/common/button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { HIGHLIGHT_LABELS, useHighlights } from './use-highlights.js'

const MAX_HIGHLIGHT_COUNT = 20

/** The Marks of a Session as moments: `{ atMs, source, title, note }`. */
export function listMarkMoments (session) {
  return session.marks.map(({ atMs, note }, index) => ({ atMs, source: 'mark', title: note || `Mark ${index + 1}`, note }))
}

/** Shows the `moment` that a Clip is made around, and offers the Session's other Marks and best Highlights. */
export function MomentPicker ({ session, moment, onChange }) {
  const { data: highlights = [] } = useHighlights(session)
  const [isOpen, setIsOpen] = useState(false)
  const highlightMoments = highlights.slice(0, MAX_HIGHLIGHT_COUNT).map(({ atMs, kind }) => ({ atMs, source: 'highlight', title: HIGHLIGHT_LABELS[kind] }))
  const actions = [...listMarkMoments(session), ...highlightMoments]
    .sort((first, second) => first.atMs - second.atMs)
    .map(option => ({
      title: option.title,
      titleLineCount: 2,
      subtitle: `${formatDuration(option.atMs)} · ${option.source === 'mark' ? 'Mark' : 'Highlight'}`,
      tone: option.atMs === moment.atMs ? 'accent' : undefined,
      onPress: () => onChange(option)
    }))

  return (
    <Section title='Moment'>
      <ListRow title={moment.title} titleLineCount={2} subtitle={formatDuration(moment.atMs)}>
        {actions.length > 0 && <Button isCompact label='Change' accessibilityLabel='Change moment' onPress={() => setIsOpen(true)} />}
      </ListRow>
      {isOpen && <ActionSheet title='Marks and highlights' actions={actions} onClose={() => setIsOpen(false)} />}
    </Section>
  )
}
