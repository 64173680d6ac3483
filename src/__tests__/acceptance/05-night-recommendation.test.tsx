import { createOnboardedServices, createPremiumServices, renderApp } from '../support/app';
import { checkIn, getRecommendationTitle } from '../support/daily';

it.each([
  ['free', createOnboardedServices],
  ['premium', createPremiumServices],
])('recommends the sleep breath to a mobilized %s user at 22:00', async (_tier, createServices) => {
  jest.setSystemTime(new Date(2027, 2, 10, 22));
  await renderApp({ services: await createServices() });

  await checkIn('In flow');

  expect(getRecommendationTitle()).toBe('Sleep breath');
});
