import { useQueries } from '@tanstack/react-query'
import { useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { getAssetCues } from '#app/editing/asset-timeline.js'
import { useServices } from '#app/hooks/use-services.js'
import { isSameAsset, listAssets } from '#app/library/assets.js'
import { addTags, findLimitErrors } from '#app/publishing/publish-limits.js'
import { selectSessionsById } from '#app/store/library-slice.js'
import { publishDraftChanged, selectPublishDraft } from '#app/store/publishing-slice.js'
import { formatTracklistText, formatVideoChapters } from '#app/tracklist/format-tracklist.js'

const EMPTY_DRAFT = { description: '', tags: [], tagText: '', formatByService: {} }

function findDefaultAsset (assets, requestedAsset) {
  return assets.find(asset => isSameAsset(asset, requestedAsset)) ?? assets.filter(({ kind }) => kind === 'master').at(-1) ?? assets[0]
}

/** The state of the Publish form. `uploads` has one entry per chosen service: `{ service, format, sizeBytes, errors }`. */
export function usePublishForm ({ session, targets, requestedAsset }) {
  const { exporter } = useServices()
  const dispatch = useDispatch()
  const savedDraft = useSelector(state => selectPublishDraft(state, session.id))
  const [chosenAsset, setAsset] = useState(requestedAsset)
  const assets = listAssets(session)
  const asset = findDefaultAsset(assets, chosenAsset)

  const services = targets.filter(target => target.service && target.state === 'connected').map(target => target.service)
  const draft = { ...EMPTY_DRAFT, title: session.title, serviceIds: services.length === 1 ? [services[0].id] : [], ...savedDraft }
  const details = { title: draft.title.trim(), description: draft.description.trim(), tags: addTags(draft.tags, draft.tagText) }
  const changeDraft = changes => dispatch(publishDraftChanged({ sessionId: session.id, changes }))

  const choices = services.filter(({ id }) => draft.serviceIds.includes(id)).map(service => ({
    service,
    format: service.formats.find(format => format === draft.formatByService[service.id]) ?? service.formats[0]
  }))
  const estimates = useQueries({
    queries: [...new Set(choices.map(({ format }) => format))].map(format => ({
      queryKey: ['exportSize', asset.id, format],
      queryFn: async () => [format, await exporter.estimateSizeBytes({ asset, format })]
    }))
  })
  const sizeByFormat = Object.fromEntries(estimates.map(({ data }) => data).filter(Boolean))
  const uploads = choices.map(choice => {
    const upload = { ...choice, sizeBytes: sizeByFormat[choice.format] }
    return { ...upload, errors: findLimitErrors({ ...upload, durationMs: asset.durationMs, details }) }
  })

  const tracklist = useTracklistText({ asset, hasChapters: choices.some(({ service }) => service.hasChapters) })
  // After a change of file, the added tracklist has the previous file's times, so it is replaced.
  const addTracklist = () => changeDraft({
    addedTracklist: tracklist,
    description: [draft.description.replace(draft.addedTracklist ?? '', '').trim(), tracklist].filter(Boolean).join('\n\n')
  })

  return {
    assets,
    asset,
    setAsset,
    draft,
    changeDraft,
    details,
    uploads,
    getError: field => uploads.map(({ errors }) => errors[field]).find(Boolean),
    canAddTracklist: !draft.description.includes(tracklist),
    hasOutdatedTracklist: Boolean(draft.addedTracklist) && draft.addedTracklist !== tracklist && draft.description.includes(draft.addedTracklist),
    addTracklist
  }
}

function useTracklistText ({ asset: { sessionId, kind, id, durationMs }, hasChapters }) {
  const sessions = useSelector(selectSessionsById)
  return useMemo(() => {
    const { tracks } = getAssetCues({ sessions, asset: { sessionId, kind, id } })
    return (hasChapters && formatVideoChapters({ tracks, durationMs })) || formatTracklistText({ tracks })
  }, [sessions, sessionId, kind, id, durationMs, hasChapters])
}
