// What a browser gets in place of react-native-svg, whose web build is large and wraps every shape
// in touch handling. A browser has these elements already. The icon library draws through them too.
import { createElement, type ReactElement, type SVGProps } from 'react'

export const Svg = ({
  testID,
  ...svg
}: SVGProps<SVGSVGElement> & { testID?: string }): ReactElement =>
  createElement('svg', { ...svg, 'data-testid': testID })

export default Svg

export const Circle = 'circle'
export const ClipPath = 'clipPath'
export const Defs = 'defs'
export const Ellipse = 'ellipse'
export const G = 'g'
export const Line = 'line'
export const LinearGradient = 'linearGradient'
export const Path = 'path'
export const Polygon = 'polygon'
export const Polyline = 'polyline'
export const RadialGradient = 'radialGradient'
export const Rect = 'rect'
export const Stop = 'stop'
