import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'
import { firstWhere } from '@domain/arrays'
import { DRAW_AHEAD, NEAR_AN_END, TOP_ROW_AT, type LongListProps } from './long-list-props'

/** Draws only the rows that are in view. */
export function LongList<Row>(props: LongListProps<Row>): ReactElement {
  const { rows, subject, renderRow, onTopRow } = props
  const list = useRef<FlashListRef<Row>>(null)
  const renderItem = useCallback(({ item }: { item: Row }) => renderRow(item), [renderRow])
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [subject])

  function followScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const top = nativeEvent.contentOffset.y + TOP_ROW_AT
    const below = firstWhere(0, rows.length, row => (list.current?.getLayout(row)?.y ?? 0) > top)
    if (below > 0) onTopRow?.(rows[below - 1])
  }

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={props.keyOf}
      getItemType={props.typeOf}
      renderItem={renderItem}
      ListEmptyComponent={props.empty}
      ListFooterComponent={props.ending}
      onStartReached={props.onNearStart}
      onStartReachedThreshold={NEAR_AN_END}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={NEAR_AN_END}
      onScroll={onTopRow && followScroll}
      drawDistance={DRAW_AHEAD}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={props.showsScrollBar}
      nestedScrollEnabled
      contentContainerStyle={props.contentStyle}
    />
  )
}
