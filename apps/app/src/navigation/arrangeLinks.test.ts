import type { RoleHolder, UserType } from '@relief/domain/accounts/roles';
import { expect, test } from 'vitest';

import { arrangeLinks } from './arrangeLinks';

const screens = [
  { name: 'Map', link: { tab: 'everyone', side: true } },
  { name: 'List', link: { tab: 'everyone' } },
  { name: 'Supplies', access: ['aid', 'coordinator'], link: { tab: ['aid'], side: true } },
  { name: 'Admin', access: ['admin'], link: { side: true } },
  { name: 'MyPosts', access: 'signed_in', link: {} },
  { name: 'Profile', access: 'signed_in' },
];

function arrange(userType: UserType | null, isWide: boolean, flags: Partial<RoleHolder> = {}) {
  const user = userType && { userType, approved: true, admin: false, ...flags };
  const { bar, menu } = arrangeLinks(screens as never, user, isWide);
  return { bar: bar.map(({ name }) => name), menu: menu.map(({ name }) => name) };
}

test('a viewer is offered only public screens', () => {
  expect(arrange(null, false)).toEqual({ bar: ['Map', 'List'], menu: [] });
});

test('a screen is a tab for the role that lives in it, and in the menu for others', () => {
  expect(arrange('aid', false)).toEqual({ bar: ['Map', 'List', 'Supplies'], menu: ['MyPosts'] });
  expect(arrange('coordinator', false).menu).toEqual(['Supplies', 'MyPosts']);
});

test('a pending account is still offered the screens of its role', () => {
  expect(arrange('aid', false, { approved: false }).bar).toContain('Supplies');
});

test('on a wide screen, the menu takes whatever the side bar does not', () => {
  expect(arrange('citizen', true, { admin: true })).toEqual({
    bar: ['Map', 'Admin'],
    menu: ['List', 'MyPosts'],
  });
});
