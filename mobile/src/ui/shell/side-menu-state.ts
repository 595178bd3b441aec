import { create } from 'zustand'

export const useSideMenuOpen = create<boolean>(() => false)

export const openSideMenu = (): void => useSideMenuOpen.setState(true)
export const closeSideMenu = (): void => useSideMenuOpen.setState(false)
