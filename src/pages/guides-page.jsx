import Cable from 'lucide-react-native/icons/cable'
import Usb from 'lucide-react-native/icons/usb'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { needsInterfaceOn } from '#app/guides/mixer-guide.js'
import { OTHER_MIXER, XONE_MODELS } from '#app/guides/mixer-models.js'
import { useServices } from '#app/hooks/use-services.js'
import { paths } from '#app/paths.js'
import { selectSettings } from '#app/store/settings-slice.js'

export function GuidesPage () {
  return (
    <Page title='Mixer guides'>
      <Text variant='caption'>Choose your mixer to see which cable, port and setting get the whole mix into your phone.</Text>
      <Section title='Allen & Heath'>
        {XONE_MODELS.map(model => <ModelRow key={model.id} model={model} />)}
      </Section>
      <Section title='Other gear'>
        <ModelRow model={OTHER_MIXER} />
      </Section>
    </Page>
  )
}

function ModelRow ({ model }) {
  const navigate = useNavigate()
  const needsInterface = needsInterfaceOn(model, useServices().platform)
  const isChosen = useSelector(state => selectSettings(state).mixerModelId === model.id)
  const subtitle = [isChosen && 'Your mixer', needsInterface ? 'Needs an interface' : 'Direct USB', model.tested && 'Reference model']

  return (
    <ListRow
      hasChevron
      icon={needsInterface ? Cable : Usb}
      title={model.name}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      tone={isChosen ? 'accent' : undefined}
      onPress={() => navigate(paths.guide(model.id))}
    />
  )
}
