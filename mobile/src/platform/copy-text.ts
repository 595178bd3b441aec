/** What is copied here is for another computer, so a phone offers its share sheet, which can copy too. */
export { shareText as copyText } from './share-text'
