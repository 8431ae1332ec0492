import { FlashList } from '@shopify/flash-list'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useCallback, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { formatCount } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { TaskPanels } from '#app/components/common/progress-panel.jsx'
import { Column } from '#app/components/common/stack.jsx'
import { TextField } from '#app/components/common/text-field.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { EmptyLibrary } from '#app/components/library/empty-library.jsx'
import { SessionRow } from '#app/components/library/session-row.jsx'
import { ImportButton } from '#app/components/media/import-button.jsx'
import { useObservable } from '#app/hooks/use-observable.js'
import { useServices } from '#app/hooks/use-services.js'
import { searchSessions } from '#app/library/search.js'
import { paths } from '#app/paths.js'
import { selectFinishedSessions, selectUnreadableCount } from '#app/store/library-slice.js'
import { PAGE_MARGIN, SPACE } from '#app/styles/tokens.js'

// About one row beyond each edge. Every drawn row is rendered again at each letter of a search.
const DRAW_DISTANCE = 100

const getSessionId = session => session.id

export function LibraryPage () {
  const sessions = useSelector(selectFinishedSessions)
  const isEmpty = sessions.length === 0

  return (
    <Page title='Library' exit='none' actions={<ImportButton />} isScrollable={isEmpty} contentStyle={!isEmpty && styles.listPage}>
      {isEmpty ? <><LibraryStatus /><EmptyLibrary /></> : <SessionList sessions={sessions} />}
    </Page>
  )
}

function LibraryStatus () {
  const unreadableCount = useSelector(selectUnreadableCount)
  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          tone='warning'
          title={`Details of ${formatCount(unreadableCount, 'session')} could not be read`}
          message='They are kept as they are, and their audio is listed here as recovered. Updating Boothtape may bring the details back.'
        />
      )}
      <TaskPanels />
    </>
  )
}

function SessionList ({ sessions }) {
  const navigate = useNavigate()
  const { libraryView } = useServices()
  const list = useRef(null)
  const query = useObservable(libraryView, view => view.query)
  const [initialIndex] = useState(libraryView.get().firstVisibleIndex)
  const matches = useMemo(() => searchSessions(sessions, query), [sessions, query])
  const openSession = useCallback(session => navigate(paths.session(session.id)), [navigate])
  const renderRow = useCallback(({ item }) => <SessionRow session={item} query={query} onOpen={openSession} />, [query, openSession])

  function setQuery (nextQuery) {
    libraryView.set({ query: nextQuery, firstVisibleIndex: 0 })
    list.current.scrollToTop()
  }

  return (
    <>
      <TextField
        isLabelHidden
        label='Search sets and tracks'
        placeholder='Search sets and tracks'
        icon={Search}
        inputMode='search'
        autoCorrect={false}
        autoCapitalize='none'
        value={query}
        onChangeText={setQuery}
        style={styles.inset}
      >
        {query !== '' && <IconButton icon={X} label='Clear search' onPress={() => setQuery('')} />}
      </TextField>
      <FlashList
        ref={list}
        data={matches}
        initialScrollIndex={initialIndex > 0 && initialIndex < matches.length ? initialIndex : undefined}
        onScroll={() => libraryView.set({ query, firstVisibleIndex: list.current.getFirstVisibleIndex() })}
        renderItem={renderRow}
        keyExtractor={getSessionId}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<Column style={[styles.inset, styles.status]}><LibraryStatus /></Column>}
        ListEmptyComponent={
          <EmptyState title='Nothing found' message={`No set, artist or track matches "${query.trim()}".`}>
            <Button label='Show all sessions' onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  listPage: { paddingHorizontal: 0, gap: 0 },
  inset: { marginHorizontal: PAGE_MARGIN },
  status: { paddingTop: SPACE.sm }
})
