/** A browser remembers a script that it failed to fetch until the page is loaded again. */
export function restartPage(): void {
  location.reload()
}
