import { useObservable } from '#app/hooks/use-observable.js'
import { PanelSection, PanelSelect } from '#dev/panel/controls.jsx'
import { STREAM_KEY, getRtmpUrl } from './rtmp-address.js'
import { LIVE_FAULTS } from './scripted-live-output.js'
import { PUBLISHER_FAULTS } from './scripted-publisher.js'

const createOptions = names => names.map(value => ({ value, label: value.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`) }))

export function PublishingPanelSection ({ devices: { publisherScript, liveOutputScript, ports } }) {
  const publisherFault = useObservable(publisherScript.fault)
  const liveFault = useObservable(liveOutputScript.fault)

  return (
    <PanelSection title='Outside services'>
      <PanelSelect label='Publishing fault' value={publisherFault} options={createOptions(Object.keys(PUBLISHER_FAULTS))} onChange={publisherScript.fault.set} />
      <PanelSelect label='Stream fault' value={liveFault} options={createOptions(LIVE_FAULTS)} onChange={liveOutputScript.fault.set} />
      <p>To paste: {getRtmpUrl(ports.rtmp)} with the key {STREAM_KEY}</p>
    </PanelSection>
  )
}
