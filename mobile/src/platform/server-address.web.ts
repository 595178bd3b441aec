const { pathname } = new URL(import.meta.url)

/** What comes before the server's own paths, such as "/karaoke". Empty at a site's root. */
export const SUB_PATH: string = pathname.slice(0, pathname.lastIndexOf('/app/'))

/** A page talks only to the server that sent it. */
export const DEFAULT_SERVER_URL: string = location.origin + SUB_PATH
export const CAN_CHANGE_SERVER: boolean = false

/** The address of one of the browser app's own files. */
export const appFile = (name: string): string => `${SUB_PATH}/app/${name}`
