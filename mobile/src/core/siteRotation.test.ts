import { suggestSite } from './siteRotation';

const EVERY_SITE_USED = { abd_l: 6, abd_r: 5, thigh_l: 4, thigh_r: 3, arm_l: 1, arm_r: 2 };

it('suggests the first never-used site in enum order', () => {
  expect(suggestSite({ abd_l: 2, thigh_l: 1 }, [])).toBe('abd_r');
});

it('suggests the least recently used site once every site is used', () => {
  expect(suggestSite(EVERY_SITE_USED, [])).toBe('arm_l');
});

it('never suggests an excluded site', () => {
  expect(suggestSite(EVERY_SITE_USED, ['arm_l', 'arm_r'])).toBe('thigh_r');
});
