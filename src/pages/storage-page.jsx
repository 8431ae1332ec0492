import { useQuery } from '@tanstack/react-query'
import Trash from 'lucide-react-native/icons/trash-2'
import { useSelector } from 'react-redux'
import { formatBytes } from '#app/common/format.js'
import { Banner } from '#app/components/common/banner.jsx'
import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { SkeletonRows } from '#app/components/common/skeleton.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { StoragePanel } from '#app/components/settings/storage-panel.jsx'
import { useAction } from '#app/hooks/use-action.js'
import { useServices } from '#app/hooks/use-services.js'
import { isSameAsset } from '#app/library/assets.js'
import { measureStorageUsage } from '#app/library/storage-usage.js'
import { selectFinishedSessions } from '#app/store/library-slice.js'
import { selectPlayer } from '#app/store/player-slice.js'
import { selectTasks } from '#app/store/tasks-slice.js'

const MAX_ROW_COUNT = 50

export function StoragePage () {
  const { mediaStore, assetAudio, player, store } = useServices()
  const tasks = useSelector(selectTasks)
  const isInUse = asset => asset.isBeingPublished || tasks.some(task => task.sessionId === asset.sessionId)
  const { data: usage, isError, refetch } = useQuery({
    queryKey: ['storage-usage'],
    queryFn: () => measureStorageUsage({ sessions: selectFinishedSessions(store.getState()), mediaStore })
  })
  const removal = useAction(async assets => {
    try {
      // The player reads a Master from its rendered file.
      if (assets.some(asset => asset.kind === 'master' && isSameAsset(asset, selectPlayer(store.getState()).asset))) await player.stop()
      for (const asset of assets) await assetAudio.removeRenderedFiles(asset)
    } finally {
      await refetch()
    }
  })

  const removableAssets = usage?.renderedAssets.filter(asset => !isInUse(asset)) ?? []
  const removableBytes = removableAssets.reduce((totalBytes, asset) => totalBytes + asset.sizeBytes, 0)
  const footer = removableAssets.length > 0 && (
    <Button variant='primary' label={`Free up ${formatBytes(removableBytes)}`} isBusy={removal.isPending} onPress={() => removal.run(removableAssets)} />
  )

  return (
    <Page title='Storage' footer={footer}>
      {isError && <Banner tone='error' message='The files could not be measured.' action={{ label: 'Try again', onPress: refetch }} />}
      {!usage && !isError && <SkeletonRows />}
      {usage && (
        <>
          <StoragePanel usage={usage} />
          <Section title='Rendered files'>
            {usage.renderedAssets.slice(0, MAX_ROW_COUNT).map(asset => (
              <ListRow key={asset.id} title={asset.title} subtitle={`${asset.sessionTitle} · ${isInUse(asset) ? 'in use' : formatBytes(asset.sizeBytes)}`}>
                <IconButton icon={Trash} label={`Remove the file of ${asset.title}`} isDisabled={isInUse(asset)} onPress={() => removal.run([asset])} />
              </ListRow>
            ))}
            {usage.renderedAssets.length === 0 && <ListRow title='Nothing to remove' subtitle='To free more space, delete a session in Library.' />}
          </Section>
          <Text variant='caption'>A removed edit, master or clip stays in its session and is rendered again when you need it. Originals are never removed here.</Text>
        </>
      )}
    </Page>
  )
}
