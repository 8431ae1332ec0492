import { useNavigate } from 'react-router-native'
import { formatDuration } from '#app/common/format.js'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { AssetRow } from '#app/components/session/asset-row.jsx'
import { useAssetPlayback } from '#app/components/session/use-asset-playback.js'
import { getOriginalAsset } from '#app/library/assets.js'
import { paths } from '#app/paths.js'

export function ClipsSection ({ session }) {
  const navigate = useNavigate()
  const { positionMs } = useAssetPlayback(getOriginalAsset(session))
  const openClipMaker = () => navigate(paths.clipMaker(session.id, positionMs.get() || (session.marks[0]?.atMs ?? 0)))

  return (
    <Section title={`Clips ${session.clips.length}`} action={{ label: 'New clip', onPress: openClipMaker }}>
      {session.clips.map(clip => (
        <AssetRow key={clip.id} asset={{ sessionId: session.id, kind: 'clip', id: clip.id }} title={clip.title} subtitle={describeClip(clip)} subject={`clip ${clip.title}`} />
      ))}
      {session.clips.length === 0 && <ListRow title='No clips' subtitle='Tap Clip beside a mark or a highlight.' />}
    </Section>
  )
}

function describeClip ({ durationMs, kind, isVertical }) {
  const format = kind === 'video' ? 'Video' : 'Audio'
  return `${formatDuration(durationMs)} · ${format}${isVertical ? ' 9:16' : ''}`
}
