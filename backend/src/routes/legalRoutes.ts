import type {Dependencies} from '../dependencies';
import {createPrivacyPolicy} from '../services/legal/privacyPolicy';
import {renderLegalPage} from '../services/legal/renderLegalPage';
import {createTerms} from '../services/legal/terms';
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
