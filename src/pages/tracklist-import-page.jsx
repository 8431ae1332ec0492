import { useState } from 'react'
import { useLocation } from 'react-router-native'
import { PasteStep } from '#app/components/tracklist/paste-step.jsx'
import { PreviewStep } from '#app/components/tracklist/preview-step.jsx'

/** Opens at the preview when the navigation state holds the `parsedTracklist` of a file. */
export function TracklistImportPage ({ session }) {
  const fileTracklist = useLocation().state?.parsedTracklist
  const [text, setText] = useState('')
  const [parsedTracklist, setParsedTracklist] = useState(null)

  if (fileTracklist) return <PreviewStep session={session} parsedTracklist={fileTracklist} />
  if (parsedTracklist) return <PreviewStep session={session} parsedTracklist={parsedTracklist} onExit={() => setParsedTracklist(null)} />
  return <PasteStep text={text} onChangeText={setText} onParsed={setParsedTracklist} />
}
