import notifee, { TriggerType } from 'react-native-notify-kit'
import { serverNow } from '@app/lib/clock'
import type { WaitNotice } from './alert-device'

const REMINDER = 'reminder'

/** iOS: the one thing that can light a locked screen without Apple's push service. */
export async function showWaitReminder(wait: WaitNotice | null): Promise<void> {
  await notifee.cancelNotification(REMINDER)
  if (!wait?.remindAt) return
  await notifee.createTriggerNotification(
    {
      id: REMINDER,
      title: 'It may be nearly your turn',
      body: `This is an estimate for ${wait.songTitle}. Open the app so that the host can reach you.`,
      ios: {
        sound: 'default',
        // An app that is in front knows better than an estimate.
        foregroundPresentationOptions: { banner: false, list: false, sound: false, badge: false },
      },
    },
    { type: TriggerType.TIMESTAMP, timestamp: Date.now() + wait.remindAt - serverNow() },
  )
}
