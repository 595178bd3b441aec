import type { ComponentProps, ReactElement } from 'react'
import { Column } from '@app/ui/kit/Stack'
import { DarkText } from '@app/ui/kit/Text'
import { SPACE, STAGE } from '@app/ui/tokens'

export const PADDING = 2 * SPACE.gutter

interface TextProps extends ComponentProps<typeof DarkText> {
  size: keyof typeof STAGE.text
}

/** One line, unless told otherwise: a TV cannot be scrolled. */
export function StageText({ size, style, ...text }: TextProps): ReactElement {
  const fontSize = STAGE.text[size]
  return (
    <DarkText
      numberOfLines={1}
      allowFontScaling={false}
      {...text}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.25) }, style]}
    />
  )
}

export function StageMessage({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column grow gap="gutter" style={{ justifyContent: 'center' }}>
      <StageText size="title" kind="title" centered>
        {title}
      </StageText>
      <StageText size="body" color="dim" centered numberOfLines={2}>
        {message}
      </StageText>
    </Column>
  )
}
