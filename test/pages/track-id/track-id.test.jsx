// FlashList's own test setup gives rows a height. Without it every row is rendered.
import '@shopify/flash-list/jestSetup.js'
import { describe, expect, test } from '@jest/globals'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { paths } from '#app/paths.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { createFunctionError } from '#test/support/fake-functions.js'
import { renderApp } from '#test/support/render-app.jsx'
import { createMatch, createTrackList } from '#test/support/track-id/matches.js'

const MATCHES = [createMatch(), createMatch({ title: 'Undertow', startMs: 190000, confidence: 0.61 })]

const pressButton = async name => {
  const button = await screen.findByRole('button', { name })
  await act(async () => fireEvent.press(button))
}
const throwOutage = () => { throw createFunctionError('unavailable', 'The server is busy.') }
const countCalls = (app, name) => app.devices.functions.calls.filter(call => call.name === name).length

describe('Track ID', () => {
  /** A set of two excerpts. Each request takes the next of `handlers`; later ones match nothing. */
  async function openTrackId ({ handlers = [], isOnline = true, getPath = paths.trackId } = {}) {
    const app = await renderApp()
    const session = await app.addSession({ audioMs: 500, durationMs: 500000 })
    app.devices.functions.setHandler('identifyExcerpt', async () => ({ hasReferences: true, matches: [], ...await handlers.shift()?.() }))
    await act(async () => app.devices.network.setOnline(isOnline))
    await app.navigate(getPath(session.id))
    return { app, session, getTitles: () => app.services.library.getSession(session.id).tracks.map(track => track.title) }
  }

  const openSuggestions = () => openTrackId({ handlers: [() => ({ matches: MATCHES })] })

  test('the Tracklist page sends nothing until Find tracks is pressed', async () => {
    const { app } = await openTrackId({ getPath: paths.tracklist })
    expect(countCalls(app, 'identifyExcerpt')).toBe(0)

    await pressButton('Find tracks')

    await waitFor(() => expect(countCalls(app, 'identifyExcerpt')).toBe(2))
  })

  test('a suggestion shows its time and confidence', async () => {
    await openSuggestions()

    expect(await screen.findByRole('button', { name: 'Listen from 3:10: Undertow, Fifth Artist, 61% sure' })).toBeTruthy()
  })

  test('pressing a suggestion plays the set', async () => {
    const { app, session } = await openSuggestions()

    await pressButton(/^Listen from 0:00/)

    await waitFor(() => expect(selectPlayer(app.services.store.getState()).asset?.id).toBe(session.id))
  })

  test('only an accepted suggestion becomes a row', async () => {
    const { getTitles } = await openSuggestions()

    await pressButton('Reject Paper Moon')
    await pressButton('Accept Undertow')

    expect(getTitles()).toEqual(['Undertow'])
    expect(screen.queryByText(/^Suggestions/)).toBeNull()
  })

  test('Accept all adds every suggestion in time order', async () => {
    const { getTitles } = await openSuggestions()

    await pressButton('Accept all')

    expect(getTitles()).toEqual(['Paper Moon', 'Undertow'])
  })

  test('returning to a finished run does not repeat it', async () => {
    const { app, session } = await openSuggestions()
    await screen.findByRole('button', { name: 'Run again' })

    await app.navigate(paths.library)
    await app.navigate(paths.trackId(session.id))

    expect(countCalls(app, 'identifyExcerpt')).toBe(2)
  })

  test('Cancel pauses at the progress that was reached', async () => {
    await openTrackId({ handlers: [() => ({}), () => new Promise(() => {})] })
    await screen.findByText('Track ID · 50%')

    await pressButton('Cancel Track ID')

    expect(await screen.findByText('Track ID paused · 50%')).toBeTruthy()
  })

  test('a failure shows its cause, and Resume finishes the run', async () => {
    await openTrackId({ handlers: [() => ({}), throwOutage] })
    await screen.findByText('The server is busy.')

    await pressButton('Resume Track ID')

    expect(await screen.findByText(/^No tracks recognised/)).toBeTruthy()
  })

  test('offline, the panel shows Needs internet', async () => {
    await openTrackId({ isOnline: false })

    expect(screen.getByText('Needs internet')).toBeTruthy()
  })

  test('without references, the panel leads to My tracks', async () => {
    const { app } = await openTrackId({ handlers: [() => ({ hasReferences: false })] })

    await pressButton('Add tracks')

    expect(app.getPath()).toBe(paths.myTracks)
  })
})

describe('My tracks', () => {
  async function openMyTracks (listTracks) {
    const app = await renderApp()
    app.devices.functions.setHandler('listReferenceTracks', listTracks)
    await app.navigate(paths.myTracks)
    return app
  }

  async function addFile (app, description) {
    await app.devices.writeMediaFile('picked/dub.mp3', description)
    app.devices.mediaPicker.queueFiles('picked/dub.mp3')
    await pressButton('Add tracks')
  }

  test('an added track appears in the list', async () => {
    let trackCount = 0
    const app = await openMyTracks(() => createTrackList(trackCount))
    app.devices.functions.setHandler('addReferenceTrack', () => ({ isNew: ++trackCount === 1 }))
    await screen.findByText('Teach it your music')

    await addFile(app, { durationMs: 300000 })

    expect(await screen.findByText('Title 0')).toBeTruthy()
  })

  test('a refused file is named with its reason', async () => {
    const app = await openMyTracks(() => createTrackList(0))

    await addFile(app, { durationMs: 3600000 })

    expect(await screen.findByText('dub.mp3: This track is longer than 30 minutes.')).toBeTruthy()
  })

  test('the report of an interrupted batch can be dismissed', async () => {
    const app = await openMyTracks(() => createTrackList(0))
    app.devices.functions.setHandler('addReferenceTrack', throwOutage)
    await addFile(app, { durationMs: 300000 })
    await screen.findByText('1 track still to add')

    await pressButton('Dismiss')

    expect(screen.queryByText('1 track still to add')).toBeNull()
  })

  test('search finds one of 2,000 tracks', async () => {
    await openMyTracks(() => createTrackList(2000))

    fireEvent.changeText(await screen.findByLabelText('Search artists and titles'), 'TITLE 1999')

    expect(await screen.findByText('Title 1999')).toBeTruthy()
    expect(screen.queryByText('Title 0')).toBeNull()
  })

  test('a confirmed removal takes the track off the list', async () => {
    const app = await openMyTracks(() => createTrackList(2))
    app.devices.functions.setHandler('removeReferenceTrack', () => ({}))

    await pressButton('Remove Title 1')
    await pressButton('Remove')

    expect(await screen.findByText('1 of 5000 tracks')).toBeTruthy()
    expect(app.devices.functions.calls.at(-1).body).toEqual({ id: 'id1' })
  })

  test('a failed removal keeps the track', async () => {
    const app = await openMyTracks(() => createTrackList(2))
    app.devices.functions.setHandler('removeReferenceTrack', throwOutage)

    await pressButton('Remove Title 1')
    await pressButton('Remove')

    expect(await screen.findByText('The server is busy.')).toBeTruthy()
    expect(screen.getByText('2 of 5000 tracks', { includeHiddenElements: true })).toBeTruthy()
  })

  test('a failed load can be tried again', async () => {
    const app = await openMyTracks(throwOutage)
    await screen.findByText('Could not load your tracks')
    app.devices.functions.setHandler('listReferenceTracks', () => createTrackList(1))

    await pressButton('Try again')

    expect(await screen.findByText('Title 0')).toBeTruthy()
  })
})
