import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { createWavWriter } from '#app/audio/wav-file.js'
import { paths } from '#app/paths.js'
import { describeLength } from '#app/recording/recorded-session.js'
import { renderApp } from '#test/support/render-app.jsx'

/** What launch recovery leaves before it restores the waveform: a repaired WAV and no analysis file. */
async function addRecoveredSession ({ services: { library, mediaStore, clock } }, frameCount) {
  const { id, audioPath } = library.allocateSession()
  const writer = createWavWriter({ mediaStore, path: audioPath })
  await writer.append(new Uint8Array(frameCount * 6).map((_, index) => index * 37))
  await writer.finish()
  const marks = [{ id: 'mark', atMs: 0, method: 'tap', note: '' }]
  const fields = { id, audioPath, marks, title: 'Friday set', createdAt: clock.getTimeMs(), source: 'recorded', state: 'interrupted', endReason: 'app-closed' }
  await act(() => library.addSession({ ...fields, ...describeLength(frameCount) }))
  return id
}

test.each([0, 14_400])('every page opens for a recovered Session of %i frames without a waveform', async frameCount => {
  const logError = jest.spyOn(console, 'error')
  const app = await renderApp()
  const sessionId = await addRecoveredSession(app, frameCount)
  const asset = { sessionId, kind: 'original', id: sessionId }

  for (const [path, expectedText] of [
    [paths.library, 'Interrupted'],
    [paths.session(sessionId), 'No drops or peaks stand out'],
    [paths.editor(sessionId), /Nothing to edit|Save edit/],
    [paths.mastering(sessionId), 'Too short to master'],
    [paths.clipMaker(sessionId, 0), 'Too short to clip'],
    [paths.tracklist(sessionId), 'No tracks yet'],
    [paths.export(asset), frameCount === 0 ? 'Nothing to export' : 'Share'],
    [paths.publish(sessionId), 'Choose where to publish.']
  ]) {
    await app.navigate(path)
    await app.advanceClock(500)
    await screen.findByText(expectedText)
    expect({ path, errors: logError.mock.calls, invalidNumbers: screen.queryAllByText(/NaN|Infinity/) }).toEqual({ path, errors: [], invalidNumbers: [] })
  }
})
