import { useState } from 'react'
import Layers from 'lucide-react-native/icons/layers'
import { Button } from '#app/components/common/button.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { ASSET_KIND_LABELS, isSameAsset, listAssets } from '#app/library/assets.js'
import { AssetChoices } from './asset-choices.jsx'
import { getVersionTitle } from './version-title.js'

/** Names the loaded version, and offers the Session's other Edits and Masters. */
export function VersionButton ({ session, asset }) {
  const { player } = useServices()
  const [isOpen, setIsOpen] = useState(false)
  const switching = useAction(player.switchAsset)
  const label = asset.kind === 'clip' ? ASSET_KIND_LABELS.clip : getVersionTitle(session, asset)
  const versions = listAssets(session).filter(version => version.kind !== 'clip' || isSameAsset(version, asset))
  if (versions.length === 1) return <Text variant='label'>{label}</Text>

  function chooseVersion (version) {
    setIsOpen(false)
    if (!isSameAsset(version, asset)) switching.run(version)
  }

  return (
    <>
      <Button isCompact icon={Layers} label={label} accessibilityLabel={`Version: ${label}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title='Version' onClose={() => setIsOpen(false)}>
          <AssetChoices assets={versions} value={asset} onChange={chooseVersion} />
        </Sheet>
      )}
    </>
  )
}
