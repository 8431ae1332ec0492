import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'
import { Badge } from '#app/components/common/badge.jsx'
import { Banner } from '#app/components/common/banner.jsx'
import { ButtonRow } from '#app/components/common/button-row.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Panel } from '#app/components/common/panel.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { Row } from '#app/components/common/stack.jsx'
import { ConnectionDiagram } from '#app/components/guides/connection-diagram.jsx'
import { NumberedStep } from '#app/components/guides/numbered-step.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { listConnections, needsInterfaceOn } from '#app/guides/mixer-guide.js'
import { findMixerModel } from '#app/guides/mixer-models.js'
import { useAction } from '#app/hooks/use-action.js'
import { useOpenRecordPage } from '#app/hooks/use-open-record-page.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { formatChannelPair } from '#app/recording/device-settings.js'
import { selectSettings } from '#app/store/settings-slice.js'

const CONNECTION_LABELS = { usb: 'Direct USB', interface: 'With an interface' }

export function GuidePage () {
  const model = findMixerModel(useParams().modelId)
  return model ? <Guide model={model} /> : <Navigate replace to={paths.guides} />
}

function Guide ({ model }) {
  const { platform } = useServices()
  const [connectionIndex, setConnectionIndex] = useState(0)
  const connections = listConnections(model, platform)
  const { kind, steps } = connections[connectionIndex]
  const needsInterface = needsInterfaceOn(model, platform)
  const mixPair = formatChannelPair(model.mixFirstChannel ?? 0)

  return (
    <Page title={model.name} footer={<ModelButtons model={model} />}>
      <Panel>
        <Row canWrap>
          <Badge label={needsInterface ? 'Needs an interface' : 'Should work over USB'} tone={needsInterface ? 'warning' : 'success'} />
          {model.tested && <Badge label='Reference model' />}
        </Row>
        <ConnectionDiagram kind={kind} portLabel={`MIX ON ${mixPair}`} />
      </Panel>
      {needsInterface && !model.needsInterface && (
        <Banner tone='warning' message={`Android records only USB channels 1/2, and this mixer sends the mix on ${mixPair}. Use its RECORD output instead.`} />
      )}
      {connections.length > 1 && (
        <SegmentedControl
          label='Connection'
          options={connections.map((connection, index) => ({ value: index, label: CONNECTION_LABELS[connection.kind] }))}
          value={connectionIndex}
          onChange={setConnectionIndex}
        />
      )}
      <Section title='Connect'>
        {steps.map(({ topic, text }, index) => <NumberedStep key={topic} number={index + 1} title={topic} text={text} />)}
        <NumberedStep number={steps.length + 1} title='Test' text='Open Record, play a track and make a test recording. The meters must fall when you close the faders.' />
      </Section>
      <Banner title='Good to know' message={model.caveat} />
    </Page>
  )
}

function ModelButtons ({ model }) {
  const { settings } = useServices()
  const openRecordPage = useOpenRecordPage()
  const isChosen = useSelector(state => selectSettings(state).mixerModelId === model.id)
  const toggleChoice = useAction(() => settings.update({ mixerModelId: isChosen ? null : model.id }))

  if (!isChosen) return <Button variant='primary' label='This is my mixer' onPress={toggleChoice.run} />
  return (
    <ButtonRow>
      <Button aria-selected variant='selected' icon={Check} label='Your mixer' onPress={toggleChoice.run} />
      <Button variant='primary' label='Open Record' onPress={openRecordPage} />
    </ButtonRow>
  )
}
