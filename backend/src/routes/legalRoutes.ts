import type {Dependencies} from '../dependencies';
import {
  createPrivacyPolicy,
  createTerms,
} from '../services/legal/legalDocuments';
import {renderLegalPage} from '../services/legal/renderLegalPage';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

export function registerLegalRoutes(app: App, {config}: Dependencies): void {
  const documentsByPath = {
    '/legal/terms': createTerms(config),
    '/legal/privacy': createPrivacyPolicy(config),
  };
  for (const [path, document] of Object.entries(documentsByPath)) {
    app.get(
      path,
      {schema: {...PUBLIC_ROUTE, summary: `Read the ${document.title}`}},
      (_request, reply) =>
        reply.type('text/html; charset=utf-8').send(renderLegalPage(document)),
    );
  }
}
