import { useEffect } from 'react'
import { useSelector } from 'react-redux'
import { Navigate, useNavigate } from 'react-router-native'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { NumberedStep } from '#app/components/guides/numbered-step.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { BlockerBanner } from '#app/components/recording/blocker-banner.jsx'
import { InputPanel } from '#app/components/recording/input-panel.jsx'
import { useHeldInput } from '#app/components/recording/use-held-input.js'
import { useAction } from '#app/hooks/use-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { formatChannelPair, listFirstChannels } from '#app/recording/device-settings.js'
import { selectStartBlocker } from '#app/recording/start-blocker.js'
import { selectInput, selectIsRecording, selectRoutingStep } from '#app/store/recording-slice.js'

const STEPS = [
  { name: 'play-track', title: 'Play a track', text: 'Raise its fader. If the meters stay dark, this pair does not carry it.' },
  { name: 'close-faders', title: 'Close every fader', text: 'Leave the track playing, then tap the button below.' },
  { name: 'measuring', title: 'Wait two seconds', text: 'Your mix goes silent. A raw deck plays on.' }
]
const INPUT_BLOCKERS = ['no-permission', 'input-unavailable', 'no-device', 'wrong-format']

export function RoutingCheckPage () {
  return useSelector(selectIsRecording) ? <Navigate replace to={paths.recording} /> : <RoutingCheck />
}

function RoutingCheck () {
  const { routingCheck } = useServices()
  const { device, firstChannel } = useSelector(selectInput)
  const step = useSelector(selectRoutingStep)
  const blocker = useSelector(selectStartBlocker)
  const selectPair = useAction(routingCheck.selectChannelPair)
  const pairOptions = listFirstChannels(device).map(value => ({ value, label: formatChannelPair(value) }))
  const stepIndex = STEPS.findIndex(({ name }) => name === step)
  useHeldInput()
  useEffect(() => routingCheck.begin(), [routingCheck])

  return (
    <Page title='Routing check' footer={<StepButton step={step} />}>
      <InputPanel />
      {INPUT_BLOCKERS.includes(blocker) && <BlockerBanner blocker={blocker} />}
      {stepIndex === -1 && <Result hasPassed={step === 'passed'} pair={formatChannelPair(firstChannel)} hasOtherPairs={pairOptions.length > 1} />}
      {pairOptions.length > 1 && (
        <Section isPadded title='USB channels'>
          <SegmentedControl label='USB channels' options={pairOptions} value={firstChannel} onChange={selectPair.run} />
        </Section>
      )}
      {stepIndex !== -1 && (
        <Section title='Is this your mix?'>
          {STEPS.map(({ name, title, text }, index) => (
            <NumberedStep key={name} number={index + 1} title={title} text={text} progress={getProgress(index, stepIndex)} />
          ))}
        </Section>
      )}
    </Page>
  )
}

function getProgress (index, currentIndex) {
  if (index === currentIndex) return 'current'
  return index < currentIndex ? 'done' : 'waiting'
}

function Result ({ hasPassed, pair, hasOtherPairs }) {
  const navigate = useNavigate()
  if (hasPassed) return <Banner tone='success' title={`Channels ${pair} carry your mix`} message='The signal fell with the faders. You can raise them again.' />

  const advice = hasOtherPairs
    ? 'Raise the fader again and choose another pair.'
    : 'This phone records only channels 1/2. Send the mix there, or use the RECORD output and an interface.'
  return (
    <Banner
      tone='error'
      title={`Channels ${pair} are not your mix`}
      message={`The signal stayed up with the faders closed, so this is probably one deck. ${advice}`}
      action={{ label: 'Mixer guides', onPress: () => navigate(paths.guides) }}
    />
  )
}

function StepButton ({ step }) {
  const { routingCheck } = useServices()
  const goBack = useGoBack()
  if (step === 'passed') return <Button variant='primary' label='Done' onPress={goBack} />
  if (step === 'failed') return <Button label='Check again' onPress={routingCheck.restart} />
  return <Button variant='primary' label='The faders are closed' isDisabled={step === 'play-track'} isBusy={step === 'measuring'} onPress={routingCheck.confirmFadersClosed} />
}
