import Scissors from 'lucide-react-native/icons/scissors'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useNavigate } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { Section } from '#app/components/common/section.jsx'
import { findAssetRecord, listAssets } from '#app/library/assets.js'
import { paths } from '#app/paths.js'
import { AssetRow } from './asset-row.jsx'

/** The Edits and Masters of a Session. */
export function VersionsSection ({ session }) {
  const navigate = useNavigate()
  const assets = listAssets(session).filter(asset => asset.kind === 'edit' || asset.kind === 'master')
  if (assets.length === 0) return null

  const listEditActions = editId => [
    { icon: SlidersHorizontal, title: 'Master', onPress: () => navigate(paths.mastering(session.id, editId)) },
    { icon: Scissors, title: 'Edit again', subtitle: 'Saves as a new edit', onPress: () => navigate(paths.editor(session.id, editId)) }
  ]

  return (
    <Section title={`Edits and masters ${assets.length}`}>
      {assets.map(asset => (
        <AssetRow
          key={asset.id}
          asset={asset}
          title={asset.title}
          subtitle={describeVersion(findAssetRecord(session, asset))}
          actions={asset.kind === 'edit' ? listEditActions(asset.id) : []}
        />
      ))}
    </Section>
  )
}

function describeVersion ({ durationMs, measuredLufs, truePeakDb }) {
  const loudnessFacts = Number.isFinite(measuredLufs) ? [`${measuredLufs.toFixed(1)} LUFS`, `${truePeakDb.toFixed(1)} dBTP`] : []
  return [formatDuration(durationMs), ...loudnessFacts].join(' · ')
}
