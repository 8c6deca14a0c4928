import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable } from 'react-native';

import { useDraftField } from '@/entities/trip';
import { Icon } from '@/shared/ui';

import { reorderStop } from '../../model/stopActions';

interface DragHandleProps {
  label: string;
  index: number;
  onDragStart: () => void;
}

export function DragHandle({ label, index, onDragStart }: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const stopCount = useDraftField('stops').length;
  const moves = [
    { name: 'moveUp', label: t('planner.stop.moveUp'), toIndex: index - 1 },
    { name: 'moveDown', label: t('planner.stop.moveDown'), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < stopCount);
  const isDisabled = moves.length === 0;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) reorderStop(index, move.toIndex);
  }

  return (
    <Pressable
      testID={`drag-handle-${index}`}
      role="button"
      aria-label={t('planner.stop.reorder', { place: label })}
      accessibilityActions={moves}
      onAccessibilityAction={handleAction}
      disabled={isDisabled}
      onPressIn={onDragStart}
      className="w-11 items-center justify-center self-stretch active:opacity-60"
    >
      <Icon
        name="drag-horizontal-variant"
        size={24}
        color={isDisabled ? 'textDisabled' : 'textSecondary'}
      />
    </Pressable>
  );
}
