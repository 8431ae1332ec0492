import { paths } from '#app/paths.js'

const MARKS = [{ id: 'a', atMs: 68000, method: 'tap', note: 'Hands in the air' }, { id: 'b', atMs: 131000, method: 'gesture', note: null }]

async function typeEdge (phone, label, text) {
  await phone.page.getByRole('button', { name: new RegExp(`^${label} \\d`) }).click()
  await phone.page.getByRole('textbox', { name: 'Time', exact: true }).fill(text)
  await phone.pressButton('Save')
}

const waitForWaveform = phone => phone.page.getByText('Reading the waveform…').waitFor({ state: 'hidden' })

export async function showEditor ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 270000, marks: MARKS, state: 'interrupted' })
  await phone.addSession({ audioMs: 90000, seed: 2, title: 'Basement closing set, the second half after the power cut (Подвал)', createdAt: session.createdAt + 300000 })
  await phone.navigate(paths.editor(session.id))
  await waitForWaveform(phone)
  await capture('editor-start')

  await typeEdge(phone, 'Start', '0:44')
  await phone.page.getByRole('button', { name: /^End \d/ }).click()
  await phone.page.getByRole('textbox', { name: 'Time', exact: true }).fill('9:99')
  await phone.pressButton('Save')
  await capture('editor-typed-time')
  await phone.page.getByRole('textbox', { name: 'Time', exact: true }).fill('1:14')
  await phone.pressButton('Save')
  await phone.pressButton('Zoom to selection')
  await capture('editor-selection')

  await phone.pressButton('Cut')
  await phone.pressButton('Play edit')
  await capture('editor-cut')

  await phone.pressButton('Join')
  await capture('editor-join-source')
  await phone.page.getByText('Continues this set').click()
  await waitForWaveform(phone)
  await capture('editor-join-range')
  await phone.pressButton('Add to edit')
  await phone.pressButton('Fade out')
  await capture('editor-fade')

  await phone.pressButton('Close')
  await capture('editor-exit')
  await phone.page.getByText('Keep for later').click()

  const joins = Array(79).fill({ type: 'join', startMs: 0, endMs: 270000, durationMs: 2000 })
  await phone.evaluate(({ services }, { sessionId, joins }) => services.editor.applyOperations({ sessionId }, joins), { sessionId: session.id, joins })
  await phone.navigate(paths.editor(session.id))
  await typeEdge(phone, 'Start', '5:41:15.2')
  await typeEdge(phone, 'End', '5:41:17.7')
  await phone.pressButton('Zoom to selection')
  await capture('editor-six-hours')

  await phone.navigate(paths.editor(session.id, 'deleted'))
  await capture('editor-deleted')
}

export async function showClips ({ phone, capture }) {
  await phone.signIn()
  const session = await phone.addSession({ audioMs: 270000, marks: MARKS })
  await phone.navigate(paths.clipMaker(session.id, MARKS[0].atMs))
  await waitForWaveform(phone)
  await capture('clip-maker')

  await phone.pressButton('Change moment')
  await capture('clip-moments')
  await phone.page.getByText('Drop', { exact: true }).first().click()
  await phone.page.getByRole('radio', { name: '15 s' }).click()
  await phone.page.getByRole('radio', { name: 'Video' }).click()
  await phone.page.getByRole('switch', { name: 'Vertical 9:16' }).click()
  await phone.page.getByRole('textbox', { name: 'Title' }).fill('The one where the whole room sang along')
  await phone.pressButton('Save clip')
  await capture('clip-rendering')

  await phone.page.getByText(/^Making video clip/).waitFor({ state: 'hidden', timeout: 240000 })
  await phone.evaluate(async ({ services: { editor } }, sessionId) => {
    await editor.applyOperations({ sessionId }, [{ type: 'cut', startMs: 0, endMs: 30000 }])
    await editor.saveEdit({ sessionId })
  }, session.id)
  await phone.navigate(paths.session(session.id))
  await phone.page.getByRole('button', { name: /^Clip Drop at/ }).nth(1).click()
  await phone.page.getByRole('button', { name: /is in Clips$/ }).waitFor()
  await phone.page.getByRole('button', { name: /^Play Drop at/ }).last().scrollIntoViewIfNeeded()
  await capture('clip-sections')
  await phone.pressButton('More for Edit 1')
  await capture('edit-actions')

  const shortSession = await phone.addSession({ audioMs: 3000 })
  await phone.navigate(paths.session(shortSession.id))
  await phone.page.getByText('No drops or peaks stand out').scrollIntoViewIfNeeded()
  await capture('clip-sections-empty')
  await phone.pressButton('New clip')
  await capture('clip-too-short')
}
