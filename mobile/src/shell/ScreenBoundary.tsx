import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, type ReactNode } from 'react'
import { log } from '@app/lib/log'
import { restartPage } from '@app/platform/restart-page'
import { Button } from '@app/ui/kit/Button'
import { EmptyState } from '@app/ui/kit/States'
import { navigationRef } from '@app/ui/routes'

/** Keeps one broken screen, or one that a browser could not fetch, from blanking the app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  componentDidCatch(error: Error): void {
    log(`A screen failed: ${error.message}`)
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return (
      <EmptyState
        icon={CircleAlert}
        title="This screen could not be shown"
        message="Check your connection and try again. Your requests are safe."
      >
        <Button label="Try again" onPress={() => this.setState({ failed: false }, restartPage)} />
        {navigationRef.canGoBack() && (
          <Button label="Go back" look="bare" onPress={() => navigationRef.goBack()} />
        )}
      </EmptyState>
    )
  }
}
