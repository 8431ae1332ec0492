/** Problems that are shown while the recording continues. */
export const ALERTS = {
  stalled: { title: 'No audio arriving', advice: 'Check the USB cable.' },
  silent: { title: 'The input is silent', advice: 'Check the faders and the cable.' },
  clipping: { title: 'Clipping', advice: 'Turn the level down.' },
  'dropped-frames': { title: 'Audio dropped out', advice: 'A moment is missing. Check the cable.' },
  'slow-storage': { title: 'Saving is falling behind', advice: 'Close other apps and free up space.' },
  'low-space': { title: 'Under 30 minutes of space', advice: 'The set is saved before space runs out.' }
}

/** The values of a Session's `endReason`, except 'stopped'. */
export const END_REASONS = {
  unplugged: { title: 'The mixer was unplugged', advice: 'Plug it back in, then continue.' },
  'format-changed': { title: 'The input format changed', advice: 'Set the mixer back to 48 kHz stereo, then continue.' },
  'phone-call': { title: 'A call took over the audio', advice: 'End the call, then continue.' },
  'input-failed': { title: 'The phone stopped the input', advice: 'Plug the mixer in again, then continue.' },
  'write-failed': { title: 'The phone could not keep saving', advice: 'Free up some space, then continue.' },
  'storage-full': { title: 'The phone ran out of space', advice: 'Free up some space, then continue.' },
  'app-closed': { title: 'The app was closed', advice: 'Check that the mixer is plugged in, then continue.' }
}
