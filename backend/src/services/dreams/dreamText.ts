import type {DreamRow} from '../../db/tables/dreams';

export type DreamText = Pick<DreamRow, 'title' | 'body'>;

export function joinDreamText({title, body}: DreamText): string {
  return title ? `${title}. ${body}` : body;
}
