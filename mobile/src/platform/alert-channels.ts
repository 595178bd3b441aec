import notifee, { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit'
import { VIBRATIONS } from './alert-device'

/** Android fixes a channel's sound and importance when it is made, so a change needs a new id. */
export const CHANNELS = { call: 'up-next', note: 'notes', wait: 'place-in-queue' }

/** Android's patterns start with a pause, which the library wants to be above zero. */
export const afterPause = (pattern: number[]): number[] => [1, ...pattern]

/** The library reads a title or a body as HTML on Android. */
export const asHtml = (text: string): string => text.replace(/&/g, '&amp;').replace(/</g, '&lt;')

export const ON_ANDROID = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
  visibility: AndroidVisibility.PUBLIC,
}

export const createChannels = (): Promise<void> =>
  notifee.createChannels([
    {
      id: CHANNELS.call,
      name: "You're up next",
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: afterPause(VIBRATIONS.call),
    },
    {
      id: CHANNELS.note,
      name: 'Top of the queue, and messages from the host',
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
      vibrationPattern: afterPause(VIBRATIONS.message),
    },
    {
      id: CHANNELS.wait,
      name: 'Your place in the queue',
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
  ])
