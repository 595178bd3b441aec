export const KB = 1024
export const MB = KB * KB

/** "256 kB" or "32 MB". */
export const describeSize = (bytes: number): string =>
  bytes < MB ? `${Math.floor(bytes / KB)} kB` : `${Math.floor(bytes / MB)} MB`
