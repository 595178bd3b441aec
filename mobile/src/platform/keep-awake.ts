export { useKeepAwake } from '@sayem314/react-native-keep-awake'

export const CAN_KEEP_AWAKE: boolean = true
