import { FlashList } from '@shopify/flash-list'
import Search from 'lucide-react-native/icons/search'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useCallback, useMemo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { formatCount, formatDuration } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { foldText, splitWords } from '#app/library/search.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'

const getTrackKey = track => track.id

/** The searchable list of reference tracks. `status` scrolls with it, above the first row. */
export function MyTrackList ({ tracks, maxTrackCount, catalogueTrackCount, status, isReadOnly, onRemove }) {
  const [searchText, setSearchText] = useState('')
  const foldedNames = useMemo(() => tracks.map(track => foldText(`${track.artist} ${track.title}`)), [tracks])
  const matches = useMemo(() => {
    const words = splitWords(searchText)
    return tracks.filter((track, index) => words.every(word => foldedNames[index].includes(word)))
  }, [tracks, foldedNames, searchText])

  const renderRow = useCallback(({ item: track }) => (
    <ListRow title={track.title} titleLineCount={2} subtitle={[track.artist, formatDuration(track.durationMs)].filter(Boolean).join(' · ')}>
      <IconButton icon={Trash} iconSize={18} tone='muted' label={`Remove ${track.title}`} isDisabled={isReadOnly} onPress={() => onRemove(track)} />
    </ListRow>
  ), [isReadOnly, onRemove])

  const header = (
    <Column gap='md' style={styles.header}>
      {status}
      <Text variant='label'>
        {tracks.length} of {formatCount(maxTrackCount, 'track')}{catalogueTrackCount > 0 && ` · ${catalogueTrackCount} in catalogue`}
      </Text>
    </Column>
  )

  return (
    <>
      <TextField
        isLabelHidden
        label='Search artists and titles'
        placeholder='Search artists and titles'
        icon={Search}
        inputMode='search'
        autoCorrect={false}
        autoCapitalize='none'
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      >
        {searchText !== '' && <IconButton icon={X} label='Clear search' onPress={() => setSearchText('')} />}
      </TextField>
      <FlashList
        data={matches}
        renderItem={renderRow}
        keyExtractor={getTrackKey}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState title='Nothing found' message={`No artist or title matches "${searchText.trim()}".`}>
            <Button label='Show all tracks' onPress={() => setSearchText('')} />
          </EmptyState>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_MARGIN },
  list: { paddingHorizontal: PAGE_MARGIN },
  header: { paddingTop: SPACE.md, paddingBottom: SPACE.sm }
})
