import { ClipMakerPage } from './pages/clip-maker-page.jsx'
import { ConnectionsPage } from './pages/connections-page.jsx'
import { DeleteAccountPage } from './pages/delete-account-page.jsx'
import { EditorPage } from './pages/editor-page.jsx'
import { ExportPage } from './pages/export-page.jsx'
import { GuidePage } from './pages/guide-page.jsx'
import { GuidesPage } from './pages/guides-page.jsx'
import { LibraryPage } from './pages/library-page.jsx'
import { LicencesPage } from './pages/licences-page.jsx'
import { LiveSetupPage } from './pages/live-setup-page.jsx'
import { MasteringPage } from './pages/mastering-page.jsx'
import { MyTracksPage } from './pages/my-tracks-page.jsx'
import { PlayerPage } from './pages/player-page.jsx'
import { PrivacyPage } from './pages/privacy-page.jsx'
import { PublishPage } from './pages/publish-page.jsx'
import { PurchasePage } from './pages/purchase-page.jsx'
import { RecordSetupPage } from './pages/record-setup-page.jsx'
import { RecordingPage } from './pages/recording-page.jsx'
import { RoutingCheckPage } from './pages/routing-check-page.jsx'
import { SessionPage } from './pages/session-page.jsx'
import { SettingsPage } from './pages/settings-page.jsx'
import { StoragePage } from './pages/storage-page.jsx'
import { TracklistImportPage } from './pages/tracklist-import-page.jsx'
import { TracklistPage } from './pages/tracklist-page.jsx'
import { paths } from './paths.js'

/** `isTab` shows the mini player and the tabs. `isDark` always uses the dark theme. A `:sessionId` page gets `session` as a prop. */
export const ROUTES = [
  { path: paths.library, page: LibraryPage, isTab: true },
  { path: paths.record, page: RecordSetupPage, isTab: true },
  { path: paths.settings, page: SettingsPage, isTab: true },
  { path: paths.routingCheck, page: RoutingCheckPage },
  { path: paths.liveSetup, page: LiveSetupPage },
  { path: paths.recording, page: RecordingPage, isDark: true },
  { path: paths.player, page: PlayerPage, isDark: true },
  { path: paths.purchase, page: PurchasePage },
  { path: paths.guides, page: GuidesPage },
  { path: '/guides/:modelId', page: GuidePage },
  { path: '/sessions/:sessionId', page: SessionPage },
  { path: '/sessions/:sessionId/tracklist', page: TracklistPage },
  { path: '/sessions/:sessionId/tracklist/import', page: TracklistImportPage },
  { path: '/sessions/:sessionId/edit', page: EditorPage, isDark: true },
  { path: '/sessions/:sessionId/master', page: MasteringPage },
  { path: '/sessions/:sessionId/clip', page: ClipMakerPage },
  { path: '/sessions/:sessionId/export', page: ExportPage },
  { path: '/sessions/:sessionId/publish', page: PublishPage },
  { path: paths.connections, page: ConnectionsPage },
  { path: paths.myTracks, page: MyTracksPage },
  { path: paths.storage, page: StoragePage },
  { path: paths.privacy, page: PrivacyPage },
  { path: paths.licences, page: LicencesPage },
  { path: paths.deleteAccount, page: DeleteAccountPage }
]
