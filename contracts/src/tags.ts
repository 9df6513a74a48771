import {collapseWhitespace} from './text';

export function normalizeTag(tag: string): string {
  return collapseWhitespace(tag.replace(/^[\s#＃]+/, ''))
    .toLowerCase()
    .normalize('NFC');
}

export function normalizeTags(tags: string[]): string[] {
  return [...new Set(tags.map(normalizeTag))].filter(tag => tag !== '');
}
