import { formatDateTime } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { ChoiceRow } from '#app/components/common/choice-row.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { QueryPlaceholder } from '#app/components/common/query-placeholder.jsx'
import { Section } from '#app/components/common/section.jsx'
import { ConnectButton } from '#app/components/publishing/connect-button.jsx'
import { describeTarget } from '#app/components/publishing/describe-target.js'

export function EventPicker ({ destination }) {
  const { services, target, eventsQuery, event: chosenEvent, setEventId, setSource } = destination

  if (!services.isKnown) return <QueryPlaceholder query={services.query} subject='the services' rowCount={1} />
  if (!target) {
    const action = { label: 'Use a stream key', onPress: () => setSource('pasted') }
    return <Banner title='No video platform is set up' message='A stream key works with any platform.' action={action} />
  }
  if (target.state !== 'connected') {
    return <Section title='Account'><ListRow title={target.name} {...describeTarget(target)}><ConnectButton target={target} /></ListRow></Section>
  }
  if (!eventsQuery.data) return <QueryPlaceholder query={eventsQuery} subject='your events' rowCount={1} />

  return (
    <Section title={target.name} action={{ label: 'Refresh', isDisabled: eventsQuery.isFetching, onPress: eventsQuery.refetch }}>
      {eventsQuery.data.length === 0 && <ListRow title='No events yet' subtitle={`Create a live event on ${target.name}, then refresh.`} />}
      {eventsQuery.data.map(event => (
        <ChoiceRow
          key={event.id}
          role='radio'
          title={event.title}
          subtitle={event.startsAt ? formatDateTime(Date.parse(event.startsAt)) : 'Any time'}
          isChecked={event === chosenEvent}
          onPress={() => setEventId(event.id)}
        />
      ))}
    </Section>
  )
}
