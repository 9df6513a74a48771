import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import type {PublicUser} from '@moonwake/contracts/friends';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import Avatar from '@/components/common/Avatar';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import {formatDisplayName} from '@/utils/formatPost';

/** `children` are the trailing controls. */
type Props = {user: PublicUser; status?: string; children: ReactNode};

export default function UserCard({
  user,
  status,
  children,
}: Props): ReactElement {
  const name = formatDisplayName(user);
  return (
    <Card className="mb-2 flex-row items-center gap-3 px-3 py-2.5">
      <Avatar name={name} size="large" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" color="onSurfaceVariant" numberOfLines={2}>
          {[status, COUNTRY_NAMES.get(user.country ?? '')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <View className="flex-row items-center">{children}</View>
    </Card>
  );
}
