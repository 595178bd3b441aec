import { Platform } from 'react-native'
import { GZIP_HEADERS, type TextBody } from '@app/lib/text-body'

/**
 * React Native itself gzips a text body that has the header, off the JavaScript thread. Its iOS side
 * may miss the header, which XMLHttpRequest puts in lower case, so there the text goes as it is.
 */
export const compressText = async (text: string): Promise<TextBody> =>
  Platform.OS === 'android' ? { data: text, headers: GZIP_HEADERS } : { data: text }
