import { useObservable } from '#app/hooks/use-observable.js'
import { PanelSection, PanelSelect, PanelSwitch } from '#dev/panel/controls.jsx'

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked yet' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' }
]

export function MediaPanelSection ({ devices: { camera } }) {
  const { permission, isBroken, isInBackground, damagesFiles } = useObservable(camera.state)

  return (
    <PanelSection title='Camera'>
      <PanelSelect label='Camera permission' value={permission} options={PERMISSION_OPTIONS} onChange={camera.setPermission} />
      <PanelSwitch label='Camera error' value={isBroken} onChange={camera.setBroken} />
      <PanelSwitch label='App in the background' value={isInBackground} onChange={camera.setInBackground} />
      <PanelSwitch label='Write a damaged video' value={damagesFiles} onChange={camera.setDamagesFiles} />
    </PanelSection>
  )
}
