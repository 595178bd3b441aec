import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { holdPage } from '../../platform/hold-page'
import { confirm } from './Dialog'

let unsavedScreens = 0

/** True at once when nothing is unsaved. Ask it before anything that ends every screen. */
export async function mayLeave(): Promise<boolean> {
  if (unsavedScreens === 0) return true
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  })
}

/** While `unsaved`, going back, using the menu or closing the tab asks first. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation()
  usePreventRemove(unsaved, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action)
  })
  useEffect(() => {
    if (!unsaved) return
    const letGo = holdPage()
    unsavedScreens += 1
    return () => {
      letGo()
      unsavedScreens -= 1
    }
  }, [unsaved])
}
