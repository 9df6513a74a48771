import {fireEvent, screen} from '@testing-library/react-native';

import {network} from './renderApp';

/** Quicker than a query by role on a large tree. */
export async function pressLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

export async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeTruthy();
}

/** Replaces the response of a route whose data every Jest worker shares. */
export function stubResponse(routePrefix: string, body: unknown) {
  network.setFaults(
    route =>
      route.startsWith(routePrefix) && {
        status: 200,
        body: JSON.stringify(body),
      },
  );
}
