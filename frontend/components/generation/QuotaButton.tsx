import type {QuotaName} from '@moonwake/contracts/quotas';
import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';

import QuotaBadge from './QuotaBadge';

type Props = ComponentProps<typeof Button> & {quota: QuotaName};

/** A button beside the remaining count of the quota that it uses. */
export default function QuotaButton({
  quota,
  ...buttonProps
}: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <QuotaBadge quota={quota} />
      <View className="flex-1">
        <Button {...buttonProps} />
      </View>
    </View>
  );
}
