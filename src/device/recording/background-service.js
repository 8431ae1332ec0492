/**
 * Keeps a recording running while the phone is locked. On Android the notification starts the library's foreground
 * service. iOS needs only the `audio` background mode. The library's patch removes the notification's Pause action,
 * which would cut a hole in the set with one touch of the lock screen.
 */
export function createBackgroundService ({ audioApi: { RecordingNotificationManager }, platform }) {
  return {
    async start ({ title }) {
      if (platform === 'android') await RecordingNotificationManager.show({ title: 'Recording', contentText: title, usesChronometer: true })
    },
    async stop () {
      if (platform === 'android') await RecordingNotificationManager.hide()
    }
  }
}
