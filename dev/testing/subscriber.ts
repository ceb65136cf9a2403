import { renderApp, type TestApp } from './renderApp';
import type { TestOptions } from './testContext';

/** Renders the whole app at `url` for a user with a yearly plan. */
export function renderSubscriberApp(url: string, options: TestOptions = {}): Promise<TestApp> {
  return renderApp({
    ...options,
    url,
    configure(services) {
      services.billing.grantPlan('yearly');
      return options.configure?.(services);
    },
  });
}
