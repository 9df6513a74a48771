import type {Dream} from '@moonwake/contracts/dream';
import {getTableColumns} from 'drizzle-orm';

import {dreams, type DreamRow} from '../../db/tables/dreams';
import {selectDreamMedia} from '../media/selectDreamMedia';

/** The selection that yields a `DreamWithMedia`. */
export const DREAM_COLUMNS = {
  ...getTableColumns(dreams),
  media: selectDreamMedia(),
};

export type DreamWithMedia = DreamRow & Pick<Dream, 'media'>;

export function serializeDream(dream: DreamWithMedia): Dream {
  return {
    ...dream,
    createdAt: dream.createdAt.toISOString(),
    updatedAt: dream.updatedAt.toISOString(),
  };
}
