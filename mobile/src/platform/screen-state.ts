/** Whether the screen will stay on. A browser may refuse outright, or until the page is tapped. */
export type ScreenState = 'asking' | 'keptOn' | 'needsTap' | 'refused'
