import { CommonActions } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Disc3 from 'lucide-react-native/icons/disc-3'
import HandHelping from 'lucide-react-native/icons/hand-helping'
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard'
import ListMusic from 'lucide-react-native/icons/list-music'
import LogIn from 'lucide-react-native/icons/log-in'
import LogOut from 'lucide-react-native/icons/log-out'
import MapIcon from 'lucide-react-native/icons/map'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import Settings from 'lucide-react-native/icons/settings'
import Store from 'lucide-react-native/icons/store'
import X from 'lucide-react-native/icons/x'
import { Fragment, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Role, User } from '@domain/account'
import { askToSignOut } from '@app/account/sign-out'
import { describeAccount } from '@app/account/wording'
import { useAccount } from '@app/api/current-account'
import { isSame } from '@app/lib/changes'
import { SlideIn } from '@app/platform/SlideIn'
import { IconButton } from '@app/ui/kit/Button'
import { mayLeave } from '@app/ui/kit/leave-guard'
import { Logo } from '@app/ui/kit/Logo'
import { Overlay, Scrim } from '@app/ui/kit/Overlay'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { closeSideMenu, homeOf, navigationRef, useSideMenuOpen, type Routes } from '@app/ui/routes'
import { themed, useColors } from '@app/ui/theme'
import { MOTION_MS, RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { useLastVenue } from '@app/venues/last-venue'

type Destination = [label: string, icon: LucideIcon, route: keyof Routes]

const SETTINGS: Destination = ['Settings', Settings, 'Settings']
const SUBSCRIPTION: Destination = ['Subscription', CreditCard, 'Subscription']
const FOR_PATRONS: Destination[] = [
  ['Map', MapIcon, 'Map'],
  ['My Requests', ListMusic, 'MyRequests'],
]
const FOR_HOSTS: Destination[] = [
  ['Dashboard', LayoutDashboard, 'Dashboard'],
  ['Calendar', CalendarDays, 'Calendar'],
  ['Venues', Store, 'Venues'],
  ['Songbooks', BookOpen, 'Songbook'],
  ['OpenKJ', Disc3, 'Openkj'],
]

const TONIGHTS_BOOK: Destination = ['Choose a song', MicVocal, 'SongbookBrowser']

const FOR_HELPERS: Record<Role, Destination> = {
  patron: ['Dashboard', LayoutDashboard, 'Helping'],
  host: ['Helping', HandHelping, 'Helping'],
}

/** Running nights, singing, and the account. */
function groupsFor(user: User | null, isAtVenue: boolean): Destination[][] {
  if (!user) return [[['Sign in', LogIn, 'Welcome'], SETTINGS]]
  const isHost = user.role === 'host'
  return [
    [...(isHost ? FOR_HOSTS : []), ...(user.helpsAt ? [FOR_HELPERS[user.role]] : [])],
    [...(isAtVenue ? [TONIGHTS_BOOK] : []), ...FOR_PATRONS],
    [...(isHost ? [SUBSCRIPTION] : []), SETTINGS],
  ].filter(group => group.length > 0)
}

export function SideMenu(): ReactElement | null {
  // Read while the menu is closed, so that no item arrives under a finger.
  const venueId = useLastVenue()?.id
  return useSideMenuOpen() ? <OpenMenu venueId={venueId} /> : null
}

function OpenMenu({ venueId }: { venueId?: string }): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const user = useAccount(account => account.user)
  const current = navigationRef.getCurrentRoute()?.name

  function go(name: keyof Routes): void {
    closeSideMenu()
    if (name === current) return
    // Back from any of these leads home, so the stack never piles up.
    const home = homeOf(user)
    const state = navigationRef.getRootState()!
    const stack = state.routes
    // A patron who came by a venue's code keeps that songbook as home, or would have to scan again.
    const scanned = home === 'Map' && stack[0]?.name === 'SongbookBrowser' ? stack[0] : undefined
    const kept = scanned ?? stack.find(route => route.name === home)
    const under = { name: kept?.name ?? home, key: kept?.key, params: kept?.params }
    const params = name === 'SongbookBrowser' ? { venueId } : undefined
    const isUnder = name === under.name && (!params || isSame(params, under.params))
    const routes = isUnder ? [under] : [under, { name, params }]
    // As a change to the same state, a browser's history follows it. A new one would replace it.
    navigationRef.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }))
  }

  return (
    <Overlay label="Menu" onClose={closeSideMenu}>
      <Scrim onPress={closeSideMenu} />
      <SlideIn
        width={SIZE.menu}
        durationMs={MOTION_MS}
        style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView contentContainerStyle={styles.items}>
          <Row style={styles.who}>
            <Logo size={SIZE.target} />
            <Column gap="hair" grow>
              <Text kind="heading" numberOfLines={2}>
                {user?.displayName ?? 'Karaoke Request'}
              </Text>
              <Text kind="detail" color="dim" numberOfLines={1}>
                {user ? describeAccount(user) : 'Not signed in'}
              </Text>
            </Column>
            <IconButton label="Close menu" icon={X} look="bare" onPress={closeSideMenu} />
          </Row>
          {groupsFor(user, venueId !== undefined).map((group, index) => (
            <Fragment key={index}>
              {index > 0 && <View style={styles.rule} />}
              {group.map(([label, icon, route]) => (
                <MenuItem
                  key={route}
                  label={label}
                  icon={icon}
                  current={route === current}
                  onPress={() => go(route)}
                />
              ))}
            </Fragment>
          ))}
          <Column grow />
          {user && (
            <MenuItem
              label="Sign out"
              icon={LogOut}
              onPress={async () => {
                closeSideMenu()
                if (await mayLeave()) await askToSignOut(user)
              }}
            />
          )}
        </ScrollView>
      </SlideIn>
    </Overlay>
  )
}

interface ItemProps {
  label: string
  icon: LucideIcon
  current?: boolean
  onPress(): void
}

function MenuItem({ label, icon: Icon, current, onPress }: ItemProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      <Icon size={SIZE.icon} color={current ? colors.accentText : colors.dim} />
      <Text kind="heading" color={current ? 'accentText' : 'text'}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    maxWidth: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderBottomLeftRadius: RADIUS.sheet,
    backgroundColor: colors.panel,
  },
  items: { flexGrow: 1, gap: SPACE.hair, padding: SPACE.md },
  who: { paddingLeft: SPACE.sm, paddingBottom: SPACE.lg },
  rule: {
    height: 1,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    backgroundColor: colors.hairline,
  },
  item: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
  },
  current: { backgroundColor: colors.accentTint },
}))
