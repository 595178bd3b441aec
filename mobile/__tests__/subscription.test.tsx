import './support/phone'
import { QueryClientProvider } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { queryClient } from '@app/api/query-client'
import { createLocalSubscriptions } from '@app/plans/local-service'
import { PlanPanel } from '@app/plans/PlanPanel'
import { ToastHost } from '@app/ui/kit/Toast'

jest.setTimeout(60_000)

afterAll(() => queryClient.clear())

const see = text => screen.findByText(text, {}, { timeout: 20_000 })
const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }, { timeout: 20_000 }))

test('the screen follows the local service through every state and outcome', async () => {
  const service = createLocalSubscriptions(1)
  render(
    <QueryClientProvider client={queryClient}>
      <PlanPanel service={service} />
      <ToastHost />
    </QueryClientProvider>,
  )
  await see('Active')
  for (const [state, label] of [
    ['grace', 'Grace period'],
    ['expired', 'Expired'],
  ]) {
    service.setState(state)
    await press('Restore')
    await see(label)
  }

  service.interruptNext('cancelled')
  await press('Subscribe')
  await see('Your plan has not changed.')
  service.interruptNext(new Error('That did not go through.'))
  await press('Subscribe')
  await see('That did not go through.')
  expect(await service.getStatus()).toMatchObject({ state: 'expired', productId: 'trial' })

  await press('Subscribe')
  await see('Active')
  await press('Manage')
  await waitFor(() => expect(service.timesManaged).toBe(1))
})
