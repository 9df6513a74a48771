import {useState, type ReactElement} from 'react';

import ChipButton from '@/components/common/ChipButton';
import type {DreamRecord} from '@/sync/record/types';

import {getVisibilityChip} from './visibilityChip';
import VisibilitySheet from './VisibilitySheet';

type Props = {record: DreamRecord};

export default function VisibilityButton({record}: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chip = getVisibilityChip(record);
  return (
    <>
      <ChipButton
        {...chip}
        accessibilityLabel={`Visibility, ${chip.label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VisibilitySheet
          record={record}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
