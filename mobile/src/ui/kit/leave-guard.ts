import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect } from 'react'
import { holdPage } from '@app/platform/hold-page'
import { nextTask } from '@app/platform/next-task'
import { confirm } from './Dialog'

type Question = Omit<Parameters<typeof confirm>[0], 'destructive'>

const DISCARD: Question = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
}

/** One for each screen that has something unsaved. */
const questions: Question[] = []

export const hasUnsaved = (): boolean => questions.length > 0

/** True at once when nothing is unsaved. Ask it before anything that ends every screen. */
export async function mayLeave(): Promise<boolean> {
  if (!hasUnsaved()) return true
  return confirm({ ...questions[questions.length - 1], destructive: true })
}

/** While `unsaved`, going back, using the menu or closing the tab asks first. */
export function useLeaveGuard(unsaved: boolean, question = DISCARD): void {
  const navigation = useNavigation()
  usePreventRemove(unsaved, async ({ data }) => {
    // A sheet that saves, closes and moves on in one go has not let go of its guard yet.
    await nextTask()
    if (await mayLeave()) navigation.dispatch(data.action)
  })
  useEffect(() => {
    if (!unsaved) return
    const letGo = holdPage()
    questions.push(question)
    return () => {
      letGo()
      questions.splice(questions.indexOf(question), 1)
    }
  }, [unsaved, question])
}
