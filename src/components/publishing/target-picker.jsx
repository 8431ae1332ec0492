import { useNavigate } from 'react-router-native'
import { Button } from '#app/components/common/button.jsx'
import { ChoiceRow } from '#app/components/common/choice-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { paths } from '#app/paths.js'
import { ConnectButton } from './connect-button.jsx'
import { describeTarget } from './describe-target.js'

export function TargetPicker ({ targets, selectedIds, asset, onChange }) {
  const navigate = useNavigate()
  const toggleTarget = ({ id }) => onChange(selectedIds.includes(id) ? selectedIds.filter(selectedId => selectedId !== id) : [...selectedIds, id])

  return (
    <Section title='Where' action={{ label: 'Connections', onPress: () => navigate(paths.connections) }}>
      {targets.map(target => {
        const isConnected = target.state === 'connected'
        return (
          <ChoiceRow
            key={target.id}
            role='checkbox'
            title={target.name}
            {...describeTarget(target)}
            isChecked={selectedIds.includes(target.id)}
            onPress={target.service && isConnected ? () => toggleTarget(target) : undefined}
          >
            {target.service && !isConnected && <ConnectButton target={target} onConnected={() => toggleTarget(target)} />}
            {!target.service && <Button isCompact label='Share' accessibilityLabel={`Share to ${target.name}`} onPress={() => navigate(paths.export(asset))} />}
          </ChoiceRow>
        )
      })}
    </Section>
  )
}
