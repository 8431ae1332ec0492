import { useServices } from '#app/hooks/use-services.js'

/** Mounted once at the root, for a TitleRenderer that draws through a view. */
export function TitleCardHost () {
  const { TitleSnapshotView } = useServices()
  return TitleSnapshotView ? <TitleSnapshotView /> : null
}
