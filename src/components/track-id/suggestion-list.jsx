import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { getSuggestionKey } from '#app/track-id/suggestions.js'

const HIGH_CONFIDENCE = 0.8
// Below this width, in points at the default text size, a time column would leave too little room for the title.
const MIN_COLUMN_LAYOUT_WIDTH = 350

export function SuggestionList ({ sessionId, suggestions }) {
  const { trackId } = useServices()
  const acceptAll = useAction(() => trackId.acceptSuggestions(sessionId, suggestions))

  return (
    <Section title={`Suggestions ${suggestions.length}`} action={{ label: 'Accept all', onPress: acceptAll.run }}>
      {suggestions.map(suggestion => <SuggestionRow key={getSuggestionKey(suggestion)} sessionId={sessionId} suggestion={suggestion} />)}
    </Section>
  )
}

function SuggestionRow ({ sessionId, suggestion }) {
  const { trackId, player } = useServices()
  const { width, fontScale } = useWindowDimensions()
  const { atMs, artist, title, confidence, untimedTrackId } = suggestion
  const accept = useAction(() => trackId.acceptSuggestions(sessionId, [suggestion]))
  const reject = useAction(() => trackId.rejectSuggestions(sessionId, [suggestion]))
  const listen = useAction(() => player.playAsset(getOriginalAsset({ id: sessionId }), { atMs }))

  const isStacked = width / fontScale < MIN_COLUMN_LAYOUT_WIDTH
  const time = formatDuration(atMs)
  const percent = `${Math.round(confidence * 100)}%`
  const confidenceText = <Text variant='caption' tone={confidence >= HIGH_CONFIDENCE ? 'success' : 'warning'}>{percent}</Text>
  const detail = [artist, untimedTrackId && 'Sets the time of your row'].filter(Boolean).join(' · ')

  return (
    <ListRow
      label={`Listen from ${time}: ${[title, detail].filter(Boolean).join(', ')}, ${percent} sure`}
      leading={!isStacked && <View style={styles.timeColumn}><Text variant='caption'>{time}</Text>{confidenceText}</View>}
      title={title}
      titleLineCount={3}
      subtitle={isStacked ? <>{detail && `${detail}\n`}{time} · {confidenceText}</> : detail}
      onPress={listen.run}
    >
      <IconButton variant='outline' icon={X} label={`Reject ${title}`} onPress={reject.run} />
      <IconButton variant='selected' icon={Check} label={`Accept ${title}`} onPress={accept.run} />
    </ListRow>
  )
}

const styles = StyleSheet.create({
  timeColumn: { minWidth: 56 }
})
