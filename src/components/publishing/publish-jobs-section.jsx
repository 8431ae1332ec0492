import { Section } from '#app/components/common/section.jsx'
import { isJobActive } from '#app/publishing/publish-job.js'
import { ActiveJobPanel } from './active-job-panel.jsx'
import { EndedJobRow } from './ended-job-row.jsx'

/** The Session's PublishJobs: the active ones in queue order, then the ended ones, newest first. */
export function PublishJobsSection ({ session }) {
  if (session.publishJobs.length === 0) return null
  const endedJobs = session.publishJobs.filter(job => !isJobActive(job)).reverse()

  return (
    <>
      {session.publishJobs.filter(isJobActive).map(job => <ActiveJobPanel key={job.id} job={job} />)}
      {endedJobs.length > 0 && (
        <Section title={`Uploads ${endedJobs.length}`}>
          {endedJobs.map(job => <EndedJobRow key={job.id} job={job} />)}
        </Section>
      )}
    </>
  )
}
