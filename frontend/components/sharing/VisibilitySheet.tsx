import {VISIBILITIES} from '@moonwake/contracts/dream';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import OptionRow from '@/components/common/OptionRow';
import Sheet from '@/components/common/Sheet';
import {VISIBILITY_OPTIONS} from '@/constants/sharing';
import {useVisibilityForm} from '@/hooks/sharing/useVisibilityForm';
import type {DreamRecord} from '@/sync/record/types';

import HiddenDreamNotice from './HiddenDreamNotice';
import SharingSummary from './SharingSummary';
import VisibilityProblemNotice from './VisibilityProblemNotice';

type Props = {record: DreamRecord; onDismiss: () => void};

export default function VisibilitySheet({
  record,
  onDismiss,
}: Props): ReactElement {
  const form = useVisibilityForm(record, onDismiss);
  return (
    <Sheet title="Who can see this?" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label="Visibility">
        {VISIBILITIES.map(visibility => (
          <OptionRow
            key={visibility}
            label={VISIBILITY_OPTIONS[visibility].label}
            description={VISIBILITY_OPTIONS[visibility].description}
            isSelected={visibility === form.selection}
            onPress={() => form.selectVisibility(visibility)}
          />
        ))}
      </View>
      <VisibilityProblemNotice
        record={record}
        outcome={form.outcome}
        error={form.error}
        isSubmitting={form.isSubmitting}
      />
      <Button
        label={
          form.selection && form.hasChoice
            ? VISIBILITY_OPTIONS[form.selection].actionLabel
            : 'Done'
        }
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <HiddenDreamNotice record={record} />
      <SharingSummary />
    </Sheet>
  );
}
