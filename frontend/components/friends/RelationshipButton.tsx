import type {PublicUser} from '@moonwake/contracts/friends';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import {RELATIONSHIPS_QUERY_KEY} from '@/hooks/friends/useRelationships';
import {
  useAccessChange,
  type SendRequest,
} from '@/hooks/sharing/useAccessChange';
import {formatDisplayName} from '@/utils/formatPost';

type Props = {label: string; user: PublicUser; sendRequest: SendRequest};

export default function RelationshipButton({
  label,
  user,
  sendRequest,
}: Props): ReactElement {
  const {isPending, mutate} = useAccessChange(RELATIONSHIPS_QUERY_KEY);
  return (
    <Touchable
      aria-label={`${label} ${formatDisplayName(user)}`}
      aria-busy={isPending}
      disabled={isPending}
      className="min-h-11 justify-center"
      onPress={() => mutate(sendRequest)}
    >
      <View
        className={`rounded-full bg-inverseSurface px-4 py-2 ${isPending ? 'opacity-60' : 'opacity-100'}`}
      >
        <Text
          variant="small"
          weight="bold"
          color="inverseOnSurface"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
