import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import Icon, {type IconName} from '@/components/common/Icon';
import Notice from '@/components/common/Notice';
import Touchable from '@/components/common/Touchable';
import type {DreamEditor} from '@/hooks/editor/useDreamEditor';

/** A null `recordIcon` hides the record button. */
type Props = {
  editor: DreamEditor;
  recordIcon: IconName | null;
  onRecord: () => void;
};

export default function EditorFooter({
  editor,
  recordIcon,
  onRecord,
}: Props): ReactElement {
  return (
    <>
      {editor.hasStorageError && (
        <Notice
          title="Couldn’t save to this phone"
          message="Your dream is still here. Free up some space, then save again."
        />
      )}
      <View className="flex-row items-center gap-3">
        {recordIcon && (
          <Touchable
            aria-label="Start recording"
            className="h-[52px] w-[52px] items-center justify-center rounded-full border border-outlineVariant"
            onPress={onRecord}
          >
            <Icon name={recordIcon} size={22} />
          </Touchable>
        )}
        <View className="flex-1">
          <Button
            label="Save dream"
            isDisabled={!editor.hasContent}
            onPress={editor.saveDream}
          />
        </View>
      </View>
    </>
  );
}
