import { useState } from 'react'
import { formatDuration } from '#app/common/format.js'
import { useObservable } from '#app/hooks/use-observable.js'
import { PanelButton, PanelSection, PanelSwitch } from '#dev/panel/controls.jsx'

export function PlayerPanelSection ({ devices: { audioOutput, nowPlaying, carDisplay } }) {
  return (
    <>
      <OutputSection audioOutput={audioOutput} />
      <PanelSection title='Lock screen'><RemoteControls device={nowPlaying} /></PanelSection>
      <CarSection carDisplay={carDisplay} />
    </>
  )
}

function OutputSection ({ audioOutput }) {
  const [canForceSpeaker, setCanForceSpeaker] = useState(true)

  function changeCanForceSpeaker (canForce) {
    setCanForceSpeaker(canForce)
    audioOutput.setCanForceSpeaker(canForce)
  }

  return (
    <PanelSection title='Sound output'>
      <PanelSwitch label='Speaker can be forced with a mixer plugged in' value={canForceSpeaker} onChange={changeCanForceSpeaker} />
      <PanelButton label='Pull out headphones' onPress={audioOutput.removeHeadphones} />
    </PanelSection>
  )
}

/** `device` is a fake NowPlaying or CarDisplay. */
function RemoteControls ({ device }) {
  const info = useObservable(device.info)
  if (!info) return <p>Nothing playing</p>

  const renderButton = (label, command) => <PanelButton label={label} onPress={() => device.sendCommand(command)} />
  return (
    <>
      <p><strong>{info.title}</strong><br />{[info.artist, info.album].filter(Boolean).join(' · ')}</p>
      <p>{info.isPlaying ? 'Playing from' : 'Paused at'} {formatDuration(info.positionMs)} of {formatDuration(info.durationMs)}</p>
      {info.hasTracks ? renderButton('Previous', { type: 'previousTrack' }) : renderButton('-15 s', { type: 'skip', offsetMs: -15000 })}
      {info.isPlaying ? renderButton('Pause', { type: 'pause' }) : renderButton('Play', { type: 'play' })}
      {info.hasTracks ? renderButton('Next', { type: 'nextTrack' }) : renderButton('+15 s', { type: 'skip', offsetMs: 15000 })}
    </>
  )
}

function CarSection ({ carDisplay }) {
  const { sessions } = useObservable(carDisplay.browseList)
  const message = useObservable(carDisplay.message)
  const [openSessionId, setOpenSessionId] = useState(null)
  const openSession = sessions.find(({ id }) => id === openSessionId)

  function chooseItem (item) {
    if (item.items) setOpenSessionId(item.id)
    else carDisplay.sendCommand({ type: 'selectItem', itemId: item.id })
  }

  return (
    <PanelSection title='Car display'>
      <RemoteControls device={carDisplay} />
      {message && <p role='alert'>{message} <PanelButton label='OK' onPress={() => carDisplay.showMessage(null)} /></p>}
      <p>{openSession ? <PanelButton label={`‹ ${openSession.title}`} onPress={() => setOpenSessionId(null)} /> : `Sessions: ${sessions.length}`}</p>
      {(openSession?.items ?? sessions).map(item => (
        <p key={item.id}><PanelButton label={item.title} onPress={() => chooseItem(item)} /> {item.detail}</p>
      ))}
    </PanelSection>
  )
}
