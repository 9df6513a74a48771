import type {Dream} from '@moonwake/contracts/dream';

import type {DreamRow} from '../../db/tables/dreams';

export function serializeDream(dream: DreamRow): Dream {
  return {
    ...dream,
    createdAt: dream.createdAt.toISOString(),
    updatedAt: dream.updatedAt.toISOString(),
  };
}
