import { View } from 'react-native'
import { formatDuration } from '#app/common/format.js'
import { ChoiceRow } from '#app/components/common/choice-row.jsx'
import { isSameAsset } from '#app/library/assets.js'

/** One choice among `assets`, as `listAssets` returns them. */
export function AssetChoices ({ assets, value, onChange }) {
  return (
    <View role='radiogroup' aria-label='Version'>
      {assets.map(asset => (
        <ChoiceRow
          key={asset.id}
          role='radio'
          title={asset.title}
          subtitle={formatDuration(asset.durationMs)}
          isChecked={isSameAsset(asset, value)}
          onPress={() => onChange(asset)}
        />
      ))}
    </View>
  )
}
