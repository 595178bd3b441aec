const PAGE_TITLE = document.title
const shown = { call: null as string | null, count: 0 }

/** A call replaces the tab's title, and a count goes before it. */
export function showInTitle(parts: Partial<typeof shown>): void {
  const { call, count } = Object.assign(shown, parts)
  if (call !== null) document.title = `🎤 ${call}`
  else document.title = count > 0 ? `(${count}) ${PAGE_TITLE}` : PAGE_TITLE
}
