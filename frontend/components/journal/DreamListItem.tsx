import {memo, useEffect, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type {DreamRecord} from '@/sync/record/types';
import {openEditor} from '@/utils/navigation';

import DreamCard from './DreamCard';
import {openRecord} from './openRecord';
import SwipeAction from './SwipeAction';

type Props = {
  record: DreamRecord;
  searchTerms?: string[];
  onDelete: (recordId: string) => void;
};

/** A card with swipe actions. Dream Detail offers the same actions as buttons. */
function DreamListItem({record, searchTerms, onDelete}: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // The list reuses this component for other records.
  useEffect(() => swipeableRef.current?.close(), [record.id]);

  function handlePress(): void {
    // While the actions are open, a tap only closes them.
    if (!isOpen) {
      openRecord(record);
    }
  }

  function handleAction(performAction: (recordId: string) => void): void {
    swipeableRef.current?.close();
    performAction(record.id);
  }

  return (
    <View className="pb-2.5">
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={{overflow: 'visible'}}
        onSwipeableOpenStartDrag={() => setIsOpen(true)}
        onSwipeableClose={() => setIsOpen(false)}
        renderRightActions={() => (
          <View aria-hidden={!isOpen} className="flex-row">
            <SwipeAction
              label="Edit"
              icon="create-outline"
              onPress={() => handleAction(openEditor)}
            />
            <SwipeAction
              label="Delete"
              icon="trash-outline"
              isDestructive
              onPress={() => handleAction(onDelete)}
            />
          </View>
        )}
      >
        <DreamCard
          record={record}
          searchTerms={searchTerms}
          onPress={handlePress}
        />
      </Swipeable>
    </View>
  );
}

export default memo(DreamListItem);
