// With the iOS 27 SDK only a view controller can set the status bar, and React Native's own
// component does nothing. This one has the same props, and hands them to the native stack.
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useEffect, useMemo } from 'react'
import { create } from 'zustand'

interface Look {
  barStyle?: 'light-content' | 'dark-content'
  hidden?: boolean
}

/** In the order of mounting, so the last is the one on top. */
const useLooks = create<{ looks: ReadonlyMap<symbol, Look> }>(() => ({ looks: new Map() }))

function setLook(owner: symbol, look: Look | null): void {
  const looks = new Map(useLooks.getState().looks)
  if (look) looks.set(owner, look)
  else looks.delete(owner)
  useLooks.setState({ looks })
}

export function StatusBar({ barStyle, hidden }: Look): null {
  const owner = useMemo(() => Symbol('status bar'), [])
  useEffect(() => setLook(owner, { barStyle, hidden }), [owner, barStyle, hidden])
  useEffect(() => () => setLook(owner, null), [owner])
  return null
}

export function useStatusBarOptions(): NativeStackNavigationOptions {
  const topFirst = [...useLooks(state => state.looks).values()].reverse()
  const barStyle = topFirst.find(look => look.barStyle)?.barStyle
  return {
    statusBarStyle: barStyle === 'light-content' ? 'light' : 'dark',
    statusBarHidden: topFirst.some(look => look.hidden),
  }
}
