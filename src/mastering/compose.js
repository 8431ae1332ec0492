import { createMastering } from './mastering.js'

export function composeMastering ({ library, mediaStore, temporaryFiles, tasks, clock, analyses, editor }) {
  return { mastering: createMastering({ library, mediaStore, temporaryFiles, tasks, clock, analyses, editor }) }
}
