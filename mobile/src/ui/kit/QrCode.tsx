import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'
import { FIXED } from '@app/ui/tokens'

/** The standard asks for four blank modules around the code. */
const QUIET_ZONE = 4

interface Props {
  text: string
  label: string
  size: number
}

export function QrCode({ text, label, size }: Props): ReactElement {
  const { modules, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_ZONE })
    const squares = code.data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    return { modules: code.size, path: squares.join('') }
  }, [text])
  return (
    <View role="img" accessible aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={2} fill={FIXED.paper} />
        <Path d={path} fill={FIXED.ink} />
      </Svg>
    </View>
  )
}
