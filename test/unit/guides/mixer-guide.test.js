import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listConnections, needsInterfaceOn } from '#app/guides/mixer-guide.js'
import { OTHER_MIXER, XONE_MODELS, findMixerModel } from '#app/guides/mixer-models.js'

const MIXER_MODELS = [...XONE_MODELS, OTHER_MIXER]
const listIds = isMatch => MIXER_MODELS.filter(isMatch).map(model => model.id)

test('eight Xone models and one general entry have a guide', () => {
  assert.deepEqual(MIXER_MODELS.map(model => model.name), [
    'Xone:24C', 'Xone:96', 'Xone:PX5', 'Xone:43C', 'Xone:23C', 'Xone:92', 'Xone:43', 'Xone:23', 'Another mixer or interface'
  ])
})

test('only the Xone:24C is tested', () => {
  assert.deepEqual(listIds(model => model.tested), ['xone-24c'])
})

test('on iOS three models connect directly', () => {
  assert.deepEqual(listIds(model => !needsInterfaceOn(model, 'ios')), ['xone-24c', 'xone-96', 'xone-px5', 'other'])
})

test('on Android only a mix on channels 1/2 connects directly', () => {
  assert.deepEqual(listIds(model => !needsInterfaceOn(model, 'android')), ['xone-24c', 'other'])
})

test('the Android guide of the Xone:96 uses only the record output', () => {
  assert.deepEqual(listConnections(findMixerModel('xone-96'), 'android').map(connection => connection.kind), ['interface'])
})

test('every connection has cable, port and routing steps', () => {
  const connections = ['ios', 'android'].flatMap(platform => MIXER_MODELS.flatMap(model => listConnections(model, platform)))
  for (const { steps } of connections) assert.deepEqual(steps.map(step => step.topic), ['Cable', 'Port', 'Routing'])
})
